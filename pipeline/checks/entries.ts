import { LANGUAGES, TARGET_LANGUAGES } from '@/dictionary/languages';
import { splitList } from '@/dictionary/word';
import { findInSentence } from '@/latvian/find-in-sentence';
import { needsRespelling, respellingFits } from '@/latvian/ipa';
import { clean, wordsOf } from '@/latvian/text';
import type { Report } from '../faults';
import type { Lexeme, LexiconSense } from '../lexicon/entries';
import { textFault } from './text';

const MOST_WORDS_PER_DEFINITION = 3;
const MOST_EQUIVALENTS = 4;
const CASE = '(?:nom|gen|dat|acc|ins|loc|inf)\\.';
const GOVERNMENT = new RegExp(`^(?:(?:\\p{L}+ )+\\+ ${CASE}|${CASE}(?: \\+)?)$`, 'u');

function* lexemeFaults({ lemma, pos, paradigm, gender, respelling }: Lexeme) {
  if (pos === 'noun' && !gender && !['noun-g', 'phrase', 'abbr'].includes(paradigm)) yield 'gender is empty';
  // An abbreviation's respelling is how it is read aloud.
  if (!respelling && (paradigm === 'abbr' || needsRespelling(lemma))) yield 'respelling is empty';
  if (respelling && paradigm !== 'abbr' && !respellingFits(lemma, respelling))
    yield `respelling "${respelling}" does not fit the lemma`;
}

/** A phrase has no table, so each of its words is sought by its first letters. */
function holdsWord(sentence: string, lexeme: Lexeme): boolean {
  if (lexeme.paradigm !== 'phrase') return findInSentence(sentence, lexeme) !== undefined;
  const words = wordsOf(clean(sentence));
  return wordsOf(clean(lexeme.lemma)).every((part) =>
    words.some((word) => word.startsWith(part.slice(0, Math.floor(part.length / 2)))),
  );
}

function* senseFaults(lexeme: Lexeme, { equivalents, definition, example, government }: LexiconSense) {
  for (const language of LANGUAGES) {
    for (const [prefix, texts] of [
      ['', equivalents],
      ['def_', definition],
      ['ex_', example],
    ] as const) {
      const fault = texts && textFault(texts[language], language);
      if (fault) yield `${prefix}${language} ${fault}`;
    }
    if (splitList(equivalents[language]).map(clean).includes(clean(definition[language])))
      yield `def_${language} only repeats its word`;
  }
  for (const language of TARGET_LANGUAGES) {
    if (splitList(equivalents[language]).length > MOST_EQUIVALENTS)
      yield `${language} has more than ${MOST_EQUIVALENTS} equivalents`;
  }
  const length = definition.lv.split(' ').length;
  if (length < 3 || length > 14) yield `def_lv must have 3 to 14 words, not ${length}`;
  if (example?.lv && !holdsWord(example.lv, lexeme)) yield `ex_lv lacks a form of its word: ${example.lv}`;
  if (lexeme.paradigm === 'prep' && government.length === 0) yield 'government is empty for a preposition';
  for (const pattern of government)
    if (!GOVERNMENT.test(pattern))
      yield `government "${pattern}" is not like "dat.", "no + gen." or "gen. +"`;
}

export function checkEntries(lexemes: Lexeme[], report: Report): void {
  for (const lexeme of lexemes) {
    for (const fault of lexemeFaults(lexeme)) report(lexeme, `${lexeme.lemma}: ${fault}`);
    for (const sense of lexeme.senses)
      for (const fault of senseFaults(lexeme, sense)) report(sense, `${lexeme.lemma}: ${fault}`);
  }
  const senses = lexemes.flatMap((lexeme) => lexeme.senses);
  for (const language of LANGUAGES) {
    for (const [text, sharing] of Map.groupBy(senses, (sense) => sense.definition[language])) {
      if (!text || sharing.length <= MOST_WORDS_PER_DEFINITION) continue;
      for (const sense of sharing)
        report(sense, `${sense.equivalents.lv}: def_${language} is shared by ${sharing.length} words`);
    }
  }
}
