import { LANGUAGES, type Texts } from '@/dictionary/languages';
import { splitList } from '@/dictionary/word';
import type { Report } from '../pipeline/faults';
import type { Lexeme } from '../pipeline/lexicon/entries';
import type { Translator } from '../pipeline/translator';
import { readTable } from '../pipeline/tsv';

/**
 * Answers from stored pairs: the lexicon's own columns, commonest word first, and then any files
 * with the columns lv, en, ru, uk and lt.
 */
export function createFileTranslator(lexemes: Lexeme[], pairFiles: string[], report: Report): Translator {
  const bySense = new Map<string, Texts[]>();
  for (const { id, senses } of lexemes) {
    for (const { key, equivalents, definition, example } of senses) {
      bySense.set(`${id}.${key}`, example ? [equivalents, definition, example] : [equivalents, definition]);
    }
  }
  const pairs = pairFiles.flatMap((file) => readTable(file, LANGUAGES, report));
  const byText = Map.groupBy([...[...bySense.values()].flat(), ...pairs], ({ lv }) => lv);
  const lemmas = new Set(lexemes.map(({ lemma }) => lemma));

  return {
    translate(text, source, target, sense) {
      if (source !== 'lv') return '';
      if (sense) return bySense.get(sense)?.find(({ lv }) => lv === text)?.[target] ?? '';
      const stored = byText.get(text)?.[0]?.[target] ?? '';
      return lemmas.has(text) ? (splitList(stored)[0] ?? '') : stored;
    },
  };
}
