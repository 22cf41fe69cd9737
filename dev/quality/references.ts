import { spellingsOf, withoutLeadingWord } from '@/dictionary/equivalents';
import { TARGET_LANGUAGES } from '@/dictionary/languages';
import { splitList, translationOf, type Word } from '@/dictionary/word';
import { formsOf } from '@/latvian/inflection/engine';
import { readTable } from '../../pipeline/tsv';
import { logSkipped } from '../command';
import { Measure } from './measure';

type Headwords = Map<string, Word[]>;

const inOrder = (tags: string) => tags.split('.').sort().join('.');

/** A cell counts if a headword with its lemma and stems has it, whatever paradigm we gave that word. */
export function measureTables(headwords: Headwords, file: string): Measure[] {
  const measure = new Measure('table cells that share a form with the reference');
  const rows = readTable(file, ['lemma', 'paradigm', 'stems', 'tags', 'forms'], logSkipped);
  for (const own of Map.groupBy(rows, ({ lemma, stems }) => `${lemma} ${stems}`).values()) {
    const { lemma = '', stems = '', paradigm } = own[0] ?? {};
    const words = headwords.get(lemma)?.filter((word) => (word.stems ?? '') === stems) ?? [];
    const cells = Map.groupBy(words.flatMap(formsOf), ({ tags }) => inOrder(tags));
    for (const [tags, homonyms] of Map.groupBy(own, (row) => inOrder(row.tags))) {
      const ours = cells.get(tags)?.map(({ form }) => form);
      const theirs = homonyms.flatMap(({ forms }) => forms.split(';'));
      if (ours)
        measure.count(
          ours.some((form) => theirs.includes(form)),
          `${lemma}: ${words[0]?.paradigm} ${ours.join()} against ${paradigm} ${theirs.join()}`,
        );
    }
  }
  return [measure];
}

const equivalents = (list: string) =>
  splitList(list)
    .flatMap(spellingsOf)
    .map((text) => withoutLeadingWord(text).replaceAll('ё', 'е'));

export function measureTranslations(headwords: Headwords, file: string): Measure[] {
  const byLemma = Map.groupBy(
    readTable(file, ['lemma', ...TARGET_LANGUAGES], logSkipped),
    ({ lemma }) => lemma,
  );
  return TARGET_LANGUAGES.map((language) => {
    const measure = new Measure(`shared words with an equivalent in common: ${language}`);
    for (const [lemma, rows] of byLemma) {
      const theirs = rows.flatMap((row) => equivalents(row[language]));
      const ours = headwords
        .get(lemma)
        ?.flatMap((word) =>
          word.translations.flatMap((_, sense) => equivalents(translationOf(word, language, sense))),
        );
      if (ours && theirs.length > 0)
        measure.count(
          ours.some((text) => theirs.includes(text)),
          `${lemma}: ${ours.join(', ')} against ${theirs.join(', ')}`,
        );
    }
    return measure;
  });
}

/** A transcription's e and o sounds, free of tone marks and of differences in notation. */
function openVowels(ipa: string): string {
  const plain = ipa
    .normalize('NFD')
    .replace(/[\p{M}\s]/gu, '')
    .replaceAll('ɛ', 'e')
    .replaceAll('ɔ', 'o')
    .replace(/[uw][oəa]/g, 'uo');
  return (plain.replace(/i[eæə]/g, '').match(/uo|oː?|[eæ]/g) ?? []).join(' ');
}

export function measurePronunciations(headwords: Headwords, file: string): Measure[] {
  const measure = new Measure('shared words with e or o whose vowels agree');
  for (const [lemma, rows] of Map.groupBy(readTable(file, ['word', 'ipa'], logSkipped), ({ word }) => word)) {
    const ours = headwords.get(lemma)?.map(({ ipa }) => openVowels(ipa));
    const theirs = rows.map(({ ipa }) => openVowels(ipa));
    if (ours?.some(Boolean))
      measure.count(
        ours.some((vowels) => theirs.includes(vowels)),
        `${lemma}: ${ours.join(', ')} against ${theirs.join(', ')}`,
      );
  }
  return [measure];
}
