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

/** Having degrees does not make an adverb another word. */
const family = (paradigm: string) => paradigm.replace('adverb-2', 'adverb');

function narrow(lexeme: Lexeme, candidates: Candidate[]): Candidate[] {
  const alike = candidates.filter(
    ({ form }) => form.paradigm && family(form.paradigm) === family(lexeme.paradigm),
  );
  const sameStems = alike.filter(({ form }) => stemsAgree(lexeme.stems, form.stems));
  return (
    [sameStems, alike].find((list) => list.length > 0) ?? candidates.filter(({ form }) => !form.paradigm)
  );
}

export function matchTezaurs(lexemes: Lexeme[], source: SourceEntry[]): Map<Lexeme, TezaursMatch> {
  const candidatesOf = candidateFinder(source);
  const found = lexemes.map((lexeme) => ({ lexeme, candidates: narrow(lexeme, candidatesOf(lexeme)) }));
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
