import { readFileSync } from 'node:fs';
import type { Dictionary } from '@/dictionary/dictionary';
import { glossWords } from '@/dictionary/reader/gloss';
import type { Match } from '@/dictionary/search/match';
import { clean, fold } from '@/latvian/text';
import { Measure } from './measure';

const MASCULINE: Record<string, string> = { tā: 'tas', šī: 'šis', pati: 'pats' };

/** The treebank gives a feminine pronoun a feminine lemma, which counts as the masculine. */
function acceptedLemmas(lemma: string, tag: string): string[] {
  if (!tag.startsWith('p') || lemma === 'viņa') return [lemma];
  return [lemma, MASCULINE[lemma] ?? lemma.replace(/a$/, lemma.endsWith('kura') ? 'š' : 's')];
}

/** Each sentence with its running words: no punctuation, digits, names, abbreviations or foreign words. */
function readSentences(file: string) {
  return readFileSync(file, 'utf8')
    .split(/\r?\n\r?\n/)
    .map((block) => {
      const text = /^# text = (.*)$/m.exec(block)?.[1] ?? '';
      let offset = 0;
      const words = [...block.matchAll(/^\d+\t(.*)$/gm)].flatMap(([, row = '']) => {
        const [form = '', lemma = '', pos = '', tag = '', features = ''] = row.split('\t');
        const start = text.indexOf(form, offset);
        offset = Math.max(offset, start + form.length);
        const skipped =
          /^(?:PUNCT|SYM|PROPN|X)$/.test(pos) ||
          /\d/.test(form) ||
          /^[xy]/.test(tag) ||
          /Abbr=Yes|Foreign=Yes/.test(features);
        return skipped ? [] : { form, start, lemmas: acceptedLemmas(clean(lemma), tag) };
      });
      return { text, words };
    });
}

export async function measureTreebank(dictionary: Dictionary, file: string): Promise<Measure[]> {
  const typed = new Measure('running words with their lemma in the first three rows');
  const folded = new Measure(
    'running words typed without diacritics, with their lemma in the first five rows',
  );
  const covered = new Measure('running words with an entry or an explanation');
  const first = new Measure("running words whose first reading in the reader is the treebank's");
  const rowsFor = async (query: string, limit: number) =>
    (await dictionary.search(query, { language: 'en', limit })).results;

  for (const { text, words } of readSentences(file)) {
    const glosses = await glossWords(dictionary, text);
    for (const { form, start, lemmas } of words) {
      const holdsLemma = (rows: Match[]) => rows.some(({ word }) => lemmas.includes(clean(word.lemma)));
      const name = `${form.toLowerCase()} (${lemmas[0]})`;
      const { readings = [], explanation } =
        glosses.find(({ token }) => token.start <= start && start < token.end) ?? {};
      typed.count(holdsLemma(await rowsFor(form, 3)), name);
      folded.count(holdsLemma(await rowsFor(fold(clean(form)), 5)), name);
      covered.count(readings.length > 0 || explanation !== undefined, name);
      first.count(
        holdsLemma(readings.slice(0, 1)),
        `${name} read as ${readings[0]?.word.lemma ?? 'nothing'}`,
      );
    }
  }
  return [typed, folded, covered, first];
}
