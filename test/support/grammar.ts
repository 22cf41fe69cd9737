const POS = {
  noun: 'noun',
  adj: 'adj',
  adjdef: 'adj',
  part: 'adj',
  verb: 'verb',
  adverb: 'adv',
  pron: 'pron',
};

/** Reads "pirkt verb-1 stems=pirk;pērk;pirk" or "durvis noun-6a lacks=singular". */
export function grammar(text) {
  const [lemma, paradigm, ...fields] = text.split(' ');
  return {
    lemma: lemma.replace('_', ' '),
    paradigm,
    pos: POS[paradigm.split('-')[0]] ?? 'num',
    ...Object.fromEntries(fields.map((field) => field.split('='))),
  };
}
