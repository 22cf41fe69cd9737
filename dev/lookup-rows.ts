import type { Explanation } from '@/dictionary/derivation/explain';
import type { Dictionary } from '@/dictionary/dictionary';
import { byLanguage, TARGET_LANGUAGES, type TargetLanguage } from '@/dictionary/languages';
import type { Match } from '@/dictionary/search/match';
import { splitList, translationOf } from '@/dictionary/word';
import { formsOf } from '@/latvian/inflection/engine';

/** The rows of `lookup --json`, whose fields are a public interface. */
export async function toRows(
  dictionary: Dictionary,
  matches: Match[],
  options: { lang: TargetLanguage; full: boolean; forms: boolean },
) {
  const entries = options.full ? await dictionary.entries(matches.map(({ word }) => word.id)) : [];
  return matches.map(({ word, match, forms = [], via, completion }, index) => ({
    id: word.id,
    lemma: word.lemma,
    pos: word.pos,
    rank: word.rank,
    match,
    tags: [...new Set(forms.map(({ tags }) => tags).filter(Boolean))],
    translation: translationOf(word, options.lang, via?.sense),
    matched: via?.text ?? completion?.form,
    language: via?.language,
    paradigm: word.paradigm,
    stems: word.stems ?? undefined,
    ipa: options.full ? word.ipa : undefined,
    senses: entries[index]?.senses.map(({ definition, example, labels, government }, sense) => ({
      definitions: definition,
      translations: byLanguage(TARGET_LANGUAGES, (language) =>
        splitList(translationOf(word, language, sense)),
      ),
      examples: example ? [example] : [],
      labels,
      government,
    })),
    tezaurs: entries[index]?.tezaurs,
    related: entries[index]?.related.map(({ lemma }) => lemma),
    forms: options.forms ? formsOf(word).map(({ form, tags }) => ({ form, tags })) : undefined,
  }));
}

export function describeRow(row: Awaited<ReturnType<typeof toRows>>[number]): string {
  const why = [row.match, ...row.tags, row.language, row.matched].filter(Boolean).join(' ');
  return [
    `${row.lemma}${row.ipa ? ` [${row.ipa}]` : ''}  ${row.translation || '—'}  (${row.pos}${row.rank ? ` #${row.rank}` : ''}, ${why})`,
    ...(row.senses ?? []).flatMap(({ translations, definitions, examples }, index) => [
      `  ${index + 1}. ${Object.values(translations)
        .map((list) => list.join('; '))
        .join(' | ')}`,
      ...[definitions, ...examples].map((texts) => `     ${Object.values(texts).join(' | ')}`),
    ]),
    ...(row.tezaurs ?? []).flatMap(({ homonym, senses }) =>
      senses.map(({ number, definition }) => `  Tēzaurs ${homonym}: ${number}. ${definition.lv}`),
    ),
    ...(row.forms ?? []).map(({ form, tags }) => `  ${form}\t${tags}`),
  ].join('\n');
}

export const describeExplanation = ({ lemma, prefixes, parts, suffix }: Explanation): string =>
  `${lemma} = ${[...prefixes.map(({ text }) => `${text}-`), ...parts.map((part) => part.lemma), ...(suffix ? [`-${suffix.text} (${suffix.kind})`] : [])].join(' + ')}`;
