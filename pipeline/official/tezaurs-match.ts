import type { Lexeme } from '../lexicon/entries';
import type { SourceEntry, SourceForm } from './tezaurs-entry';

export interface TezaursMatch {
  /** More than one where Tēzaurs's homonyms cannot be told apart. */
  entries: SourceEntry[];
  /** Only from a sure match. */
  respelling?: string;
}

export interface Candidate {
  entry: SourceEntry;
  form: SourceForm;
}

/** Makes a function that lists Tēzaurs's forms with a word's lemma and, if they state one, its part of speech. */
export function candidateFinder(entries: SourceEntry[]) {
  const byLemma = Map.groupBy(
    entries.flatMap((entry) => entry.forms.map((form) => ({ entry, form }))),
    ({ form }) => form.lemma,
  );
  return ({ lemma, pos }: Pick<Lexeme, 'lemma' | 'pos'>): Candidate[] =>
    (byLemma.get(lemma) ?? []).filter(({ form }) => (form.pos ?? pos) === pos);
}

/** Whether each of the three stems has an alternative in common. */
export function stemsAgree(ours?: string | null, theirs?: string | null): boolean {
  if (!ours || !theirs) return true;
  const own = ours.split(';');
  return theirs
    .split(';')
    .every((stems, place) => stems.split(',').some((stem) => own[place]?.split(',').includes(stem)));
}

/** Removes the suffix that encodes consonant alternation or gradability: noun-2b to noun-2, adverb-2 to adverb. */
function getInflectionClass(paradigm: string): string {
  return paradigm.replace(/(\d[mf]?)[ab]/, '$1').replace('adverb-2', 'adverb');
}

/** Returns the `candidates` that pass the strictest grammar comparison that any of them passes. */
function selectClosestCandidates(lexeme: Lexeme, candidates: Candidate[]): Candidate[] {
  const inflectionClass = getInflectionClass(lexeme.paradigm);
  const sameClass = candidates.filter(
    ({ form }) => getInflectionClass(form.paradigm ?? '') === inflectionClass,
  );
  const sameParadigm = sameClass.filter(({ form }) => form.paradigm === lexeme.paradigm);
  const sameStems = sameParadigm.filter(({ form }) => stemsAgree(lexeme.stems, form.stems));
  const withoutParadigm = candidates.filter(({ form }) => !form.paradigm);
  return [sameStems, sameParadigm, sameClass].find((matches) => matches.length > 0) ?? withoutParadigm;
}

export function matchTezaurs(lexemes: Lexeme[], source: SourceEntry[]): Map<Lexeme, TezaursMatch> {
  const candidatesOf = candidateFinder(source);
  const found = lexemes.map((lexeme) => ({
    lexeme,
    candidates: selectClosestCandidates(lexeme, candidatesOf(lexeme)),
  }));
  const claims = Map.groupBy(
    found.flatMap(({ candidates }) => candidates),
    ({ form }) => form,
  );
  return new Map(
    found.map(({ lexeme, candidates }) => {
      const entries = [...new Set(candidates.map(({ entry }) => entry))];
      // Sure means one to one: two of our homonyms may both fit one entry.
      const sure = entries.length === 1 && candidates.every(({ form }) => claims.get(form)?.length === 1);
      const respelling = sure ? candidates.find(({ form }) => form.respelling)?.form.respelling : undefined;
      return [lexeme, { entries: entries.filter(({ senses }) => senses.length > 0), respelling }];
    }),
  );
}
