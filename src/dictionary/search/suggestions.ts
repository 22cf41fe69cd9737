import { distance } from 'fastest-levenshtein';
import { fold } from '@/latvian/text';
import type { Bundle } from '../bundle';
import type { Language } from '../languages';

const MAX_DISTANCE = 2;

/** One bit for each letter. The Latin and the Cyrillic alphabet each fit 32 bits almost without clashes. */
function letterSet(text: string, start = 0, end = text.length): number {
  let bits = 0;
  for (let at = start; at < end; at++) bits |= 1 << text.charCodeAt(at);
  return bits;
}

/** Words of one length, run together so that thousands of them are two strings and no objects. */
interface Shelf {
  length: number;
  words: string;
  folded: string;
  letters: Int32Array;
}

async function loadShelf(bundle: Bundle, language: Language, length: number): Promise<Shelf> {
  const words = await bundle.vocabulary(language, length);
  const folded = fold(words.toLowerCase());
  const letters = new Int32Array(words.length / length).map((_, at) =>
    letterSet(folded, at * length, (at + 1) * length),
  );
  return { length, words, folded, letters };
}

export interface Suggestion {
  text: string;
  /** The edit distance, less a little when the slip is a likely one and the word is common. */
  cost: number;
}

function nearOnShelf({ length, words, folded, letters }: Shelf, query: string): Suggestion[] {
  const wanted = letterSet(query);
  const near: Suggestion[] = [];
  for (let at = 0; at < letters.length; at++) {
    // Two edits bring in at most two letters and take out at most two. x & (x - 1) clears one bit.
    const has = letters[at] ?? 0;
    let extra = has & ~wanted;
    extra &= extra - 1;
    if (extra & (extra - 1)) continue;
    let missing = wanted & ~has;
    missing &= missing - 1;
    if (missing & (missing - 1)) continue;
    const start = at * length;
    const edits = distance(query, folded.slice(start, start + length));
    if (edits > MAX_DISTANCE) continue;
    const swapped = edits === 2 && has === wanted && length === query.length;
    near.push({
      text: words.slice(start, start + length),
      cost: (swapped ? 1 : edits) - 0.9 * (1 - at / letters.length),
    });
  }
  return near;
}

/** Makes a function that finds the words within two edits of folded text, likeliest first. */
export function createSuggester(bundle: Bundle) {
  const shelves = new Map<string, Shelf>();
  async function shelf(language: Language, length: number) {
    const loaded = shelves.get(language + length) ?? (await loadShelf(bundle, language, length));
    shelves.set(language + length, loaded);
    return loaded;
  }
  return async (folded: string, languages: Language[]): Promise<Suggestion[]> => {
    const lengths = [0, -1, 1, -2, 2].map((change) => folded.length + change).filter((length) => length > 1);
    const loaded = await Promise.all(
      languages.flatMap((language) => lengths.map((length) => shelf(language, length))),
    );
    return loaded.flatMap((each) => nearOnShelf(each, folded)).sort((a, b) => a.cost - b.cost);
  };
}
