import type { Bundle } from '@/dictionary/bundle';
import { spellingsOf } from '@/dictionary/equivalents';
import { TARGET_LANGUAGES, type TargetLanguage } from '@/dictionary/languages';
import { matchLatvian } from '@/dictionary/search/latvian-words';
import { splitList, translationOf, type Word } from '@/dictionary/word';
import { clean, fold, wordsOf } from '@/latvian/text';
import type { Grade } from './leitner';

export type Verdict = 'right' | 'diacritics' | 'synonym' | 'wrong';

export const PROPOSED_GRADE: Record<Verdict, Grade> = {
  right: 'good',
  synonym: 'good',
  diacritics: 'hard',
  wrong: 'again',
};

const comparable = (text: string) => wordsOf(clean(text)).join(' ');

/** Judges an answer against every accepted spelling. Case and punctuation do not count. */
export function judgeSpelling(answer: string, accepted: string[]): Verdict {
  const [typed, spellings] = [comparable(answer), accepted.map(comparable)];
  if (spellings.includes(typed)) return 'right';
  return spellings.map(fold).includes(fold(typed)) ? 'diacritics' : 'wrong';
}

const equivalents = (word: Word, language: TargetLanguage, sense: number) =>
  splitList(translationOf(word, language, sense)).flatMap(spellingsOf);

/** A synonym shares a translation in a second language too: pavasaris and atspere share only "spring". */
function isSynonym(other: Word, word: Word, sense: number, asked: TargetLanguage): boolean {
  return other.translations.some((_, otherSense) => {
    const shared = TARGET_LANGUAGES.filter((language) =>
      equivalents(other, language, otherSense).some((text) =>
        equivalents(word, language, sense).includes(text),
      ),
    );
    return shared.includes(asked) && shared.length > 1;
  });
}

export async function judgeWord(
  bundle: Bundle,
  answer: string,
  word: Word,
  sense: number,
  language: TargetLanguage,
): Promise<Verdict> {
  const verdict = judgeSpelling(answer, [word.lemma]);
  if (verdict !== 'wrong') return verdict;
  const [matches = []] = await matchLatvian(bundle, [clean(answer)]);
  return matches.some((found) => found.match === 'lemma' && isSynonym(found.word, word, sense, language))
    ? 'synonym'
    : 'wrong';
}
