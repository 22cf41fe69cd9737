import { LANGUAGES, TARGET_LANGUAGES, byLanguage } from '@/dictionary/languages';
import type { StoredSense } from '@/dictionary/schema';
import type { TezaursEntry, Word } from '@/dictionary/word';
import { toIpa } from '@/latvian/ipa';
import type { Lexeme } from '../lexicon/entries';
import type { Lexicon } from '../lexicon/lexicon';
import type { TezaursMatch } from '../official/tezaurs-match';
import type { Translator } from '../translator';

export interface BundleWord extends Word {
  senses: StoredSense[];
  tezaurs: TezaursEntry[];
}

/** Takes the Latvian from the lexicon and from Tēzaurs, and every other language from the translator. */
export function toBundleWords(
  { lexemes, ranked }: Lexicon,
  translator: Translator,
  matches: Map<Lexeme, TezaursMatch>,
): BundleWord[] {
  const translations = (text: string, sense?: string) =>
    TARGET_LANGUAGES.map((target) => translator.translate(text, 'lv', target, sense));
  const inAllLanguages = (text: string, sense?: string) => [text, ...translations(text, sense)];

  return lexemes.map((lexeme, index) => {
    const { id, lemma, pos, paradigm, gender, stems, lacks, senses } = lexeme;
    const match = matches.get(lexeme);
    return {
      id,
      lemma,
      pos,
      paradigm,
      gender,
      stems,
      lacks,
      n: index + 1,
      rank: index < ranked ? index + 1 : null,
      ipa: toIpa(match?.respelling || lexeme.respelling || lemma),
      translations: senses.map(({ key }) => translations(lemma, `${id}.${key}`)),
      senses: senses.map(({ key, definition, example, labels, government }) => {
        const sense: StoredSense = [
          inAllLanguages(definition.lv, `${id}.${key}`),
          example?.lv ? inAllLanguages(example.lv, `${id}.${key}`) : [],
          labels,
          government,
        ];
        while (sense.at(-1)?.length === 0) sense.pop();
        return sense;
      }),
      tezaurs: (match?.entries ?? []).map(({ homonym, senses: own }) => ({
        homonym,
        senses: own.map((sense) => {
          const texts = inAllLanguages(sense.definition);
          return { ...sense, definition: byLanguage(LANGUAGES, (_, place) => texts[place] ?? '') };
        }),
      })),
    };
  });
}
