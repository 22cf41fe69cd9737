import { globSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { LANGUAGES, type Language } from '@/dictionary/languages';
import { formsOf } from '@/latvian/inflection/engine';
import { describeFault } from '../pipeline/faults';
import { readEntries, type Lexeme } from '../pipeline/lexicon/entries';
import { logSkipped, runCommand } from './command';
import { hunspell } from './hunspell';
import { LEXICON } from './settings';

const rejectedOf = (language: Language, words: string[]) =>
  new Set(hunspell('-L', language, new Set(words)).split('\n'));

function checkText(lexemes: Lexeme[], language: Language) {
  const senses = lexemes
    .flatMap((lexeme) => lexeme.senses)
    .map((sense) => {
      const text = [sense.equivalents, sense.definition, sense.example]
        .map((texts) => texts?.[language])
        .join(' ');
      return { sense, words: text.replaceAll('’', "'").match(/\p{L}+(?:'\p{L}+)*/gu) ?? [] };
    });
  const rejected = rejectedOf(
    language,
    senses.flatMap(({ words }) => words),
  );
  for (const { sense, words } of senses) {
    const flagged = new Set(words.filter((word) => rejected.has(word)));
    if (flagged.size > 0)
      console.log(describeFault(sense, `${sense.equivalents.lv}: ${language} ${[...flagged].join(' ')}`));
  }
}

/** The cells that tell paradigms and stems apart. The rest of a table follows from them. */
const TELLING = /^(?:(?:gen|dat)\.(?:sg|pl)|ind\.(?:prs|pst|fut)\.\d.*|(?:in)?def\.f\.nom\.sg|imp\.2\.pl)$/;

/** A known lemma with unknown forms usually has the wrong paradigm. */
function checkTables(lexemes: Lexeme[]) {
  const tables = lexemes.map((lexeme) => ({
    lexeme,
    forms: formsOf(lexeme)
      .filter(({ tags }) => TELLING.test(tags))
      .map(({ form }) => form),
  }));
  const rejected = rejectedOf(
    'lv',
    tables.flatMap(({ lexeme, forms }) => [lexeme.lemma, ...forms]),
  );
  for (const { lexeme, forms } of tables) {
    const flagged = new Set(forms.filter((form) => rejected.has(form)));
    if (flagged.size > 0 && !rejected.has(lexeme.lemma))
      console.log(
        describeFault(lexeme, `${lexeme.lemma}: ${lexeme.paradigm} gives ${[...flagged].join(' ')}`),
      );
  }
}

runCommand(() => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'tables-only': { type: 'boolean' } },
  });
  const lexemes = readEntries(
    positionals.length > 0 ? positionals : globSync(`${LEXICON}/entries/*.tsv`).sort(),
    logSkipped,
  );
  if (!values['tables-only']) for (const language of LANGUAGES) checkText(lexemes, language);
  checkTables(lexemes);
});
