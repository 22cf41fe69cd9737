/** A Translator that answers from canned pairs: `{ māja: { en: 'house' } }`. */
export const fakeTranslator = (pairs) => ({
  translate: (text, _source, target) => pairs[text]?.[target] ?? '',
});
