import type { Grammar } from './grammar';
import { readingsOf, type Form } from './inflection/engine';
import { clean, fold, WORD, wordsOf } from './text';

export interface Occurrence {
  start: number;
  end: number;
  forms: Form[];
}

/** Where a sentence first uses the word, in any form. */
export function findInSentence(sentence: string, word: Grammar): Occurrence | undefined {
  const tokens = [...sentence.matchAll(WORD)];
  const span = wordsOf(word.lemma).length;
  for (const [place, { index: start }] of tokens.entries()) {
    const last = tokens[place + span - 1];
    if (!last) break;
    const end = last.index + last[0].length;
    const typed = clean(sentence.slice(start, end));
    const forms = readingsOf(word, fold(typed)).filter(({ form }) => form.toLowerCase() === typed);
    if (forms.length > 0 || typed === clean(word.lemma)) return { start, end, forms };
  }
  return undefined;
}
