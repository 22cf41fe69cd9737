import type { Dictionary } from '@/dictionary/dictionary';
import type { Word } from '@/dictionary/word';
import { seededPicker } from '../seeded-picker';
import { Measure } from './measure';

const SAMPLE = 2000;

/** Words that sound Latvian: each letter follows the two before it as it does in some headword. */
function* madeUpWords(words: Word[]): Generator<string> {
  const pick = seededPicker(1);
  const triples = words.flatMap(({ lemma }) =>
    /^\p{Ll}+$/u.test(lemma) ? Array.from(`${lemma}$`, (_, at) => `^^${lemma}$`.slice(at, at + 3)) : [],
  );
  const following = Map.groupBy(triples, (triple) => triple.slice(0, 2));
  for (;;) {
    let text = '^^';
    while (!text.endsWith('$')) text += pick(following.get(text.slice(-2)) ?? []).slice(2);
    if (text.length >= 9 && text.length <= 17) yield text.slice(2, -1);
  }
}

export async function measureMadeUpWords(dictionary: Dictionary, words: Word[]): Promise<Measure> {
  const measure = new Measure('made-up words of 6 to 14 letters that get no explanation');
  for (const text of madeUpWords(words)) {
    const { results, explanation } = await dictionary.search(text, {
      language: 'en',
      direction: 'lvToX',
      limit: 1,
    });
    if (!results[0]?.forms) measure.count(!explanation, text);
    if (measure.total === SAMPLE) break;
  }
  return measure;
}
