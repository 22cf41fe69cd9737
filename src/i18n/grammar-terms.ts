import type { Word } from '@/dictionary/word';
import { CASES, hasTags } from '@/latvian/grammar';
import { formsOf, type Form } from '@/latvian/inflection/engine';
import type { Grid } from '@/latvian/inflection/pages';
import type { Translate } from './i18n';

/** Each kind of form that has a name of its own, the more particular first. */
const VERB_FORMS = [
  'ptcp.prs.act',
  'ptcp.prs.pass',
  'ptcp.pst.act',
  'ptcp.pst.pass',
  'deb.pst',
  'deb.fut',
  'deb.cond',
  'deb.rel',
  'deb',
  'ind.prs.perf',
  'ind.pst.perf',
  'ind.fut.perf',
  'ind.prs',
  'ind.pst',
  'ind.fut',
  'rel.prs.perf',
  'rel.fut.perf',
  'rel.prs',
  'rel.fut',
  'rel',
  'cond.perf',
  'cond',
  'imp',
  'inf',
  'semi',
  'conv',
  'conv2',
] as const;

export const PRONOUNS: Record<string, string> = {
  '1.sg': 'es',
  '2.sg': 'tu',
  '3': 'viņš, viņi',
  '1.pl': 'mēs',
  '2.pl': 'jūs',
};

const having = <const T extends string>(tags: string, names: readonly T[]) =>
  names.filter((name) => hasTags(tags, name));

/** Tags in words. Several cases may share one reading: "dative / instrumental plural". */
function describeTags(t: Translate, tags: string): string {
  const [verbForm] = having(tags, VERB_FORMS);
  const [person] = having(tags, ['1', '2', '3']);
  const [number = 'none'] = having(tags, ['sg', 'pl']);
  const cases = having(tags, CASES)
    .map((name) => t(`tag.${name}`))
    .join(' / ');
  return [
    ...having(tags, ['neg', ...(verbForm ? [verbForm] : []), 'cmp', 'sup', 'def', 'm', 'f']).map((name) =>
      t(`tag.${name}`),
    ),
    person && t('reading.person', { person, number }),
    cases && t('reading.case', { cases, number }),
    !person && !cases && number !== 'none' && t(`tag.${number}`),
  ]
    .filter(Boolean)
    .join(', ');
}

/** Returns the row or column header for `tags`. Empty `tags` denote the unmarked tense or degree. */
export function describeGridHeader(t: Translate, { title }: Grid, tags: string): string {
  if (tags === '') return t(title ? 'tag.ind.prs' : 'facet.degree.plain');
  const caseName = CASES.find((name) => name === tags);
  if (caseName) return t(`tag.${caseName}`);
  if (tags === 'perf') return t('table.perfect');
  return PRONOUNS[tags] ?? describeTags(t, /^(?:prs|pst|fut)/.test(tags) ? `ind.${tags}` : tags);
}

/** What an exercise asks for. It names the person by pronoun ("es, past"), and leaves nothing implied. */
export function describeTask(t: Translate, tags: string): string {
  const [, others = tags, person = ''] = /^(.*)\.(\d.*)$/.exec(tags) ?? [];
  return [PRONOUNS[person], hasTags(tags, 'indef') && t('tag.indef'), describeTags(t, others)]
    .filter(Boolean)
    .join(', ');
}

const CASE_TAG = new RegExp(`\\b(?:${CASES.join('|')})\\b`);

/** Every reading of a form: "genitive singular; nominative / accusative plural of māja". */
export function describeForms(t: Translate, forms: Form[], lemma: string): string {
  const byOtherTags = new Map<string, string>();
  for (const { tags } of forms) {
    const others = tags.replace(CASE_TAG, '');
    byOtherTags.set(others, `${byOtherTags.get(others) ?? ''}.${tags}`);
  }
  return t('reading.of', {
    lemma,
    readings: [...byOtherTags.values()].map((tags) => describeTags(t, tags)).join('; '),
  });
}

/** What every reading adds to the meaning, so that nemaksāt does not read as "to pay". */
export function describeForce(t: Translate, forms: Form[]): string | undefined {
  const force = (['neg.deb', 'deb', 'neg'] as const).find(
    (tags) => forms.length > 0 && forms.every((form) => hasTags(form.tags, tags)),
  );
  return force && t(`force.${force}`);
}

export const describeClass = (t: Translate, { pos, paradigm }: Word): string =>
  t(`pos.${paradigm === 'abbr' || paradigm === 'phrase' ? paradigm : pos}`);

/** One line of grammar: "noun · feminine · declension 4". */
export function describeGrammar(t: Translate, word: Word): string {
  const { paradigm, gender, lacks } = word;
  const [, kind, number = ''] = /^(noun|verb)-([1-6])(?!i)/.exec(paradigm) ?? [];
  return [
    describeClass(t, word),
    gender && t(`tag.${gender}`),
    kind && t(kind === 'noun' ? 'grammar.declension' : 'grammar.conjugation', { number }),
    paradigm === 'verb-1i' && t('grammar.irregular'),
    paradigm === 'noun-g' && t('grammar.genitiveOnly'),
    /-(?:0|infl)$/.test(paradigm) && t('grammar.indeclinable'),
    lacks && lacks !== 'degrees' && t(`lacks.${lacks}`),
  ]
    .filter(Boolean)
    .join('\u00a0· ');
}

/** "pērku, pērc, pērk; pirku", or nothing for a word that is no verb. */
export function principalParts(word: Word): string {
  if (word.pos !== 'verb') return '';
  const forms = formsOf(word);
  const cells = (...wanted: string[]) =>
    wanted.flatMap((tags) => forms.find((form) => form.tags === tags)?.form ?? []);
  const [past] = cells('ind.pst.1.sg', 'ind.pst.3');
  return past ? `${cells('ind.prs.1.sg', 'ind.prs.2.sg', 'ind.prs.3').join(', ')}; ${past}` : '';
}

/** "no + gen." of baidīties becomes "baidīties no + genitive". */
export function describeGovernment(t: Translate, lemma: string, pattern: string): string {
  const named = pattern.replace(/(\w+)\./, (_, name: (typeof CASES)[number] | 'inf') => t(`tag.${name}`));
  if (pattern.endsWith('+')) return `${named} ${lemma}`;
  return pattern.includes('+') ? `${lemma} ${named}` : `${lemma} + ${named}`;
}
