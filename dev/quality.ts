import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { InputError } from '../pipeline/faults';
import { runCommand } from './command';
import { makeBundleIfStale } from './make-bundle';
import { openInNode } from './node-dictionary';
import { measureMadeUpWords } from './quality/made-up-words';
import type { Measure } from './quality/measure';
import { measurePronunciations, measureTables, measureTranslations } from './quality/references';
import { measureTreebank } from './quality/treebank';

runCommand(async () => {
  const {
    values,
    positionals: [folder],
  } = parseArgs({ allowPositionals: true, options: { misses: { type: 'boolean' } } });
  if (!folder) throw new InputError('Usage: npm run quality -- FOLDER [--misses]');
  await makeBundleIfStale();
  const dictionary = await openInNode();
  const words = await dictionary.words(dictionary.catalogue.ids);
  const headwords = Map.groupBy(words, ({ lemma }) => lemma);

  const references: Record<string, (file: string) => Measure[] | Promise<Measure[]>> = {
    'treebank-dev.conllu': (file) => measureTreebank(dictionary, file),
    'inflection-tables.tsv': (file) => measureTables(headwords, file),
    'translations.tsv': (file) => measureTranslations(headwords, file),
    'pronunciations.tsv': (file) => measurePronunciations(headwords, file),
  };
  const present = Object.entries(references).filter(([name]) => existsSync(join(folder, name)));
  if (present.length === 0)
    throw new InputError(`${folder} has none of ${Object.keys(references).join(', ')}`);

  function print(measure: Measure) {
    console.log(String(measure));
    if (!values.misses) return;
    const misses = [...Map.groupBy(measure.misses, (miss) => miss)].sort(
      ([, a], [, b]) => b.length - a.length,
    );
    for (const [miss, { length }] of misses) console.log(`\t${length}\t${miss}`);
  }
  for (const [name, measure] of present) (await measure(join(folder, name))).forEach(print);
  print(await measureMadeUpWords(dictionary, words));
});
