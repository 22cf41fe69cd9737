import { statSync } from 'node:fs';
import { LANGUAGES } from '@/dictionary/languages';
import type { Report } from '../faults';
import type { Lexicon } from '../lexicon/lexicon';
import { checkEntries } from './entries';
import { textFault } from './text';

const RANKS_WITH_EXAMPLES = 5000;
const DECK_SIZE = { min: 40, max: 120 };
const MAX_FILE_BYTES = 500_000;

export function checkLexicon({ lexemes, ranked, decks }: Lexicon, report: Report): void {
  checkEntries(lexemes, report);
  for (const { lemma, senses } of lexemes.slice(0, Math.min(ranked, RANKS_WITH_EXAMPLES))) {
    for (const sense of senses)
      if (!sense.example)
        report(sense, `${lemma}: each sense of the first ${RANKS_WITH_EXAMPLES} words needs an example`);
  }
  for (const deck of decks) {
    const { length } = deck.words;
    if (length < DECK_SIZE.min || length > DECK_SIZE.max)
      report(deck, `${deck.id} has ${length} words, not ${DECK_SIZE.min} to ${DECK_SIZE.max}`);
    for (const language of LANGUAGES) {
      const fault = textFault(deck.title[language], language);
      if (fault) report(deck, `${language} ${fault}`);
    }
  }
  for (const file of new Set(lexemes.map((lexeme) => lexeme.file))) {
    if (statSync(file).size >= MAX_FILE_BYTES)
      report({ file, line: 1 }, 'the file has reached 500 kB; split it');
  }
}
