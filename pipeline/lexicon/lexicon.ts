import { globSync } from 'node:fs';
import { join } from 'node:path';
import { byLanguage, LANGUAGES } from '@/dictionary/languages';
import type { ThemeDeck } from '@/dictionary/word';
import { InputError, type Place, type Report } from '../faults';
import { readTable, type Row } from '../tsv';
import { readEntries, type Lexeme } from './entries';

export interface Lexicon {
  /** Commonest first. The first `ranked` of them have a rank. */
  lexemes: Lexeme[];
  ranked: number;
  decks: (ThemeDeck & Place)[];
  /** Corpus lemmas, in lower case, that were judged not to be headwords. */
  rejected: Set<string>;
}

export function readLexicon(folder: string, report: Report): Lexicon {
  const table = <Column extends string>(name: string, ...columns: Column[]) => readTable(join(folder, `${name}.tsv`), columns, report);
  const all = readEntries(globSync(join(folder, 'entries', '*.tsv')).sort(), report);
  if (all.length === 0) throw new InputError(`${folder} holds no entries`);
  const byId = new Map(all.map((lexeme) => [String(lexeme.id), lexeme]));

  /** The lemma beside an id is for the reader, and catches a mistyped id. */
  function resolve<R extends Row<'id' | 'lemma'>>(rows: R[]): Map<Lexeme, R> {
    const found = new Map<Lexeme, R>();
    for (const row of rows) {
      const lexeme = byId.get(row.id);
      if (!lexeme) report(row, `no entry has the id "${row.id}"`);
      else if (found.has(lexeme)) report(row, `${row.lemma} is listed twice`);
      else found.set(lexeme, row);
      if (lexeme && lexeme.lemma !== row.lemma) report(row, `id ${row.id} is "${lexeme.lemma}", not "${row.lemma}"`);
    }
    return found;
  }

  const ranks = resolve(table('ranks', 'id', 'lemma'));
  const deckWords = Map.groupBy(table('deck-words', 'deck', 'id', 'lemma', 'sense'), (row) => row.deck);
  const decks = table('decks', 'deck', ...LANGUAGES).map(({ file, line, deck, ...titles }) => {
    const words = [...resolve(deckWords.get(deck) ?? [])].flatMap(([lexeme, row]): ThemeDeck['words'] => {
      const sense = lexeme.senses.findIndex(({ key }) => key === row.sense);
      if (sense < 0) report(row, `${row.lemma} has no sense "${row.sense}"`);
      return sense < 0 ? [] : [[lexeme.id, sense]];
    });
    deckWords.delete(deck);
    return { file, line, id: deck, title: byLanguage(LANGUAGES, (language) => titles[language]), words };
  });
  for (const row of [...deckWords.values()].flat()) report(row, `there is no deck "${row.deck}"`);

  return {
    lexemes: [...ranks.keys(), ...all.filter((lexeme) => !ranks.has(lexeme))],
    ranked: ranks.size,
    decks,
    rejected: new Set(table('rejected', 'lemma').map((row) => row.lemma)),
  };
}
