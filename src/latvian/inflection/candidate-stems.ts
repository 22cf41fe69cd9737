import type { Grammar } from '../grammar';
import { indexOf } from './engine';
import { blocksOf } from './paradigms';

/** Every folded prefix and ending that a dictionary's words take. */
export interface Affixes {
  prefixes: string[];
  endings: string[];
}

export function affixesOf(words: Grammar[]): Affixes {
  const tables = new Set(words.flatMap((word) => blocksOf(word).map(([, table]) => table)));
  const entries = [...tables].flatMap(indexOf);
  return {
    prefixes: [...new Set(entries.map(([prefix]) => prefix))].sort(),
    endings: [...new Set(entries.flatMap(([, endings]) => [...endings.keys()]))].sort(),
  };
}

/** Runs inflection backwards: from folded text to the stems that are worth looking up. */
export function createStemmer({ prefixes, endings }: Affixes) {
  const whole = new Set(endings);
  const begun = new Set(
    endings.flatMap((ending) => Array.from(ending, (_, last) => ending.slice(0, last + 1))),
  );
  const unprefixed = (folded: string) =>
    prefixes
      .filter((prefix) => folded.length > prefix.length && folded.startsWith(prefix))
      .map((prefix) => folded.slice(prefix.length));
  const cutting = (tails: Set<string>) => (folded: string) => {
    const stems: string[] = [];
    for (const rest of unprefixed(folded)) {
      for (let cut = rest.length; cut > 0; cut--)
        if (tails.has(rest.slice(cut))) stems.push(rest.slice(0, cut));
    }
    return stems;
  };
  return { unprefixed, ofWholeForm: cutting(whole), ofBegunEnding: cutting(begun) };
}
