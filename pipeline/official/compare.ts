import type { Report } from '../faults';
import type { Lexicon } from '../lexicon/lexicon';
import { lexemeFinder, type FrequentWord } from './frequencies';
import type { SourceEntry, SourceForm } from './tezaurs-entry';
import { candidateFinder, stemsAgree } from './tezaurs-match';

/** Reports each paradigm, stem and gender that none of Tēzaurs's homonyms shares with us. */
export function reportDifferences({ lexemes }: Lexicon, source: SourceEntry[], report: Report): void {
  const candidatesOf = candidateFinder(source);
  for (const lexeme of lexemes) {
    for (const field of ['paradigm', 'stems', 'gender'] as const) {
      const ours = lexeme[field];
      const theirs = [...new Set(candidatesOf(lexeme).flatMap(({ form }) => form[field] ?? []))];
      const agrees = theirs.some((value) => (field === 'stems' ? stemsAgree(ours, value) : value === ours));
      if (ours && theirs.length > 0 && !agrees)
        report(lexeme, `${lexeme.lemma}: ${field} is ${ours}, but Tēzaurs has ${theirs.join(' or ')}`);
    }
  }
}

/** Frequent words that we neither have nor rejected, with what Tēzaurs knows of their grammar. */
export function draftMissingWords(
  { lexemes, rejected }: Lexicon,
  list: FrequentWord[],
  source: SourceEntry[],
): SourceForm[] {
  const ours = lexemeFinder(lexemes);
  const candidatesOf = candidateFinder(source);
  const missing = list.filter(
    (word) => !ours(word) && !rejected.has(word.lemma.toLowerCase()) && /^\p{L}/u.test(word.lemma),
  );
  const distinct = new Map(missing.map((word) => [`${word.lemma} ${word.pos}`, word]));
  return [...distinct.values()].map((word) => ({ ...candidatesOf(word)[0]?.form, ...word }));
}
