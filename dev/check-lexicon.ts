import { basename, dirname } from 'node:path';
import { parseArgs } from 'node:util';
import { checkEntries } from '../pipeline/checks/entries';
import { checkLexicon } from '../pipeline/checks/lexicon';
import { describeFault, type Report } from '../pipeline/faults';
import { readEntries } from '../pipeline/lexicon/entries';
import { readLexicon } from '../pipeline/lexicon/lexicon';
import { runCommand } from './command';
import { LEXICON } from './settings';

runCommand(() => {
  const files = parseArgs({ allowPositionals: true }).positionals;
  let faults = 0;
  const report: Report = (place, cause) => {
    faults++;
    console.log(describeFault(place, cause));
  };
  // A list of ids can only be checked against all the entries.
  const list = files.find((file) =>
    /^(?:ranks|decks|deck-words|rejected|reserve)\.tsv$/.test(basename(file)),
  );
  const lexicon =
    files.length === 0 || list ? readLexicon(list ? dirname(list) : LEXICON, report) : undefined;
  const lexemes = lexicon?.lexemes ?? readEntries(files, report);
  if (lexicon) checkLexicon(lexicon, report);
  else checkEntries(lexemes, report);

  console.log(
    `${lexemes.length} entries, ${lexemes.flatMap(({ senses }) => senses).length} senses, ${faults} faults`,
  );
  if (faults > 0) process.exitCode = 1;
});
