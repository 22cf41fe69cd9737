import { createHash } from 'node:crypto';
import { existsSync, globSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { logSkipped, withProgress } from './command';
import { BUNDLE, LEXICON, readSettings, SETTINGS_FILE } from './settings';

/** The app reads the bundle's version here before it opens the bundle. */
const MANIFEST = BUNDLE.replace(/db$/, 'json');

function fingerprint(): string {
  const { pairs, tezaurs, frequencies } = readSettings();
  const sources = globSync(
    [`${LEXICON}/**/*.tsv`, '{pipeline,src/latvian,src/dictionary}/**/*.ts', 'dev/file-translator.ts'],
    { exclude: ['**/*.test.ts'] },
  );
  const hash = createHash('sha1');
  for (const file of [SETTINGS_FILE, ...sources.sort(), ...pairs])
    hash.update(file).update(readFileSync(file));
  for (const file of [tezaurs, frequencies]) if (file) hash.update(String(statSync(file).mtimeMs));
  return hash.digest('hex');
}

export interface BundleOptions {
  out?: string;
  lexicon?: string;
  tezaurs?: string;
  frequencies?: string;
}

export async function makeBundle({
  out = BUNDLE,
  lexicon: folder = LEXICON,
  ...sources
}: BundleOptions = {}): Promise<void> {
  // Loaded here, so that a lookup in a fresh bundle does not wait for the pipeline's code.
  const { buildBundle } = await import('../pipeline/build');
  const { readLexicon } = await import('../pipeline/lexicon/lexicon');
  const translators = { file: (await import('./file-translator')).createFileTranslator };

  const { translator: chosen, pairs, ...settings } = readSettings();
  const inputs = fingerprint();
  const version = await withProgress((progress) => {
    const lexicon = readLexicon(folder, logSkipped);
    const translator = translators[chosen](lexicon.lexemes, pairs, logSkipped);
    return buildBundle({ ...settings, ...sources, lexicon, translator, out, report: logSkipped, progress });
  });
  if (resolve(out) === resolve(BUNDLE)) writeFileSync(MANIFEST, JSON.stringify({ version, inputs }));
  console.error(`Built ${out}: ${(statSync(out).size / 1e6).toFixed(1)} MB, version ${version}`);
}

export async function makeBundleIfStale(): Promise<void> {
  const built = existsSync(BUNDLE) && existsSync(MANIFEST);
  if (!built || !readFileSync(MANIFEST, 'utf8').includes(fingerprint())) await makeBundle();
}
