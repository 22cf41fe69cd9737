import { existsSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { stringify } from 'csv-stringify/sync';
import { describeFault, InputError } from '../pipeline/faults';
import { ENTRY_COLUMNS } from '../pipeline/lexicon/entries';
import { readLexicon } from '../pipeline/lexicon/lexicon';
import { draftMissingWords, reportDifferences } from '../pipeline/official/compare';
import { readFrequencies } from '../pipeline/official/frequencies';
import { readTezaurs } from '../pipeline/official/tezaurs-file';
import { logSkipped, runCommand, withProgress } from './command';
import { LEXICON, readSettings } from './settings';

runCommand(async () => {
  const path = { type: 'string' } as const;
  const { values } = parseArgs({ options: { tezaurs: path, frequencies: path, out: path } });
  const { tezaurs, frequencies, out = 'drafts.tsv' } = { ...readSettings(), ...values };
  if (!tezaurs && !frequencies)
    throw new InputError('Usage: npm run compare -- [--tezaurs FILE] [--frequencies FILE] [--out FILE]');
  if (frequencies && existsSync(out))
    throw new InputError(
      `${out} exists and may hold your edits. Delete it, or name another file with --out.`,
    );

  const lexicon = readLexicon(LEXICON, logSkipped);
  const list = frequencies ? readFrequencies(frequencies, logSkipped) : [];
  const lemmas = new Set([...lexicon.lexemes, ...list].map(({ lemma }) => lemma));
  const { entries } = tezaurs
    ? await withProgress((progress) =>
        readTezaurs(tezaurs, lemmas, logSkipped, (fraction) => progress('Reading Tēzaurs', fraction)),
      )
    : { entries: [] };

  let differenceCount = 0;
  reportDifferences(lexicon, entries, (location, cause) => {
    differenceCount++;
    console.log(describeFault(location, cause));
  });
  if (tezaurs) console.log(`Compared ${entries.length} Tēzaurs entries: ${differenceCount} differences`);
  if (!frequencies) return;
  const lastId = Math.max(...lexicon.lexemes.map(({ id }) => id));
  const drafts = draftMissingWords(lexicon, list, entries).map((draft, place) => ({
    ...draft,
    id: lastId + place + 1,
    sense: 1,
  }));
  writeFileSync(
    out,
    stringify(drafts, { columns: ENTRY_COLUMNS, header: true, delimiter: '\t', escape_formulas: true }),
  );
  console.log(`Wrote ${drafts.length} draft rows to ${out}`);
});
