import { stemmer as en } from '@orama/stemmers/english';
import { stemmer as lt } from '@orama/stemmers/lithuanian';
import { stemmer as ru } from '@orama/stemmers/russian';
import { stemmer as uk } from '@orama/stemmers/ukrainian';
import { fold } from '@/latvian/text';
import type { TargetLanguage } from '../languages';

const STEMMERS: Record<TargetLanguage, (word: string) => string> = { en, ru, uk, lt };

type Rewrites = Record<TargetLanguage, [RegExp, string][]>;

const CONSONANT = '[бвгґджзклмнпрстфхцчшщ]';
const SLAVIC_LEMMA: [RegExp, string][] = [
  // A stemmer takes the end of кровать or билет for a verb's, but leaves it in their other forms.
  [/[аяоеьй]?$/, ''],
  // A fleeting vowel drops out (квиток, квитки; день, дня), or comes in (окно, окон).
  [new RegExp(`(${CONSONANT})[оеі]([вклмнрстц])ь?$`), '$1$2'],
  [/([лн])е([кцв])ь?$/, '$1ь$2'],
  [new RegExp(`(${CONSONANT})([кн])[ао]$`), '$1о$2'],
  [new RegExp(`(${CONSONANT})ь?([клмнрц])[аяое]$`), '$1е$2'],
];

/** Further stems that a lemma's forms may have. */
const OF_LEMMA: Rewrites = {
  en: [],
  ru: SLAVIC_LEMMA,
  uk: [
    ...SLAVIC_LEMMA,
    // І opens to о or е before an ending (стіл, столи), and к, г soften before і (рука, руці).
    [new RegExp(`і(${CONSONANT}+)ь?$`), 'о$1'],
    [new RegExp(`і(${CONSONANT}+)ь?$`), 'е$1'],
    [/ка$/, 'ц'],
    [/га$/, 'з'],
    [/(?:[ую]ва|[аиія])ти(?:ся)?$/, ''],
  ],
  lt: [[/(?:[aiuy]s|[aė]|[yėo]?tis?)$/, '']],
};

/** Further stems that a typed form may have. */
const OF_FORM: Rewrites = {
  en: [
    [/ie[sdr]$|iest$/, 'y'],
    [/(.)\1(?:er|est)$/, '$1'],
    [/(?<=...)(?:er|est)$/, ''],
    [/(?<=...e)(?:r|st)$/, ''],
  ],
  ru: [[/(?:[ая](?:ми?|х)|[ое][вйм]|[аеиуыюя])$/, '']],
  uk: [
    [/(?:[ая](?:ми?|х)|[оеє](?:ві|[юм])|[ії]в|[аеиіїуюя])$/, ''],
    [/(?:[ую]ва|[аиія])(?:в|л[аио])(?:ся)?$|[ауюя](?:ю|ють|є|єш|ємо|єте)$/, ''],
  ],
  lt: [[/(?:i?uose|[oėey](?:je|se|mis|ms)|i?a(?:ms|is)|i?[aąeęįoųu])$/, '']],
};

function applyRewrites(word: string, rules: [RegExp, string][]): string[] {
  return rules
    .filter(([pattern]) => pattern.test(word))
    .map(([pattern, replacement]) => word.replace(pattern, replacement));
}

function stems(word: string, language: TargetLanguage, rewrites: Rewrites): string[] {
  const plain = word.replaceAll('ё', 'е');
  const rewritten = applyRewrites(plain, rewrites[language]);
  // The English stemmer changes even a lemma (happy, happi), so a recovered lemma must pass through it.
  const all = language === 'en' ? [plain, ...rewritten].map(en) : [STEMMERS[language](plain), ...rewritten];
  return [...new Set(all.map(fold))].filter((stem) => stem.length > 1);
}

export const stemsOfLemma = (lemma: string, language: TargetLanguage) => stems(lemma, language, OF_LEMMA);
export const stemsOfForm = (form: string, language: TargetLanguage) => stems(form, language, OF_FORM);

/** The Lithuanian stemmer also strips derivational suffixes, so its matches must satisfy the ending rules too. */
export function isPlausibleInflection(form: string, lemma: string, language: TargetLanguage): boolean {
  if (language !== 'lt') return true;
  const lemmaStems = applyRewrites(lemma, OF_LEMMA.lt).map(fold);
  return applyRewrites(form, OF_FORM.lt).some((stem) => lemmaStems.includes(fold(stem)));
}
