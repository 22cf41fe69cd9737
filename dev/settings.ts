import { readFileSync } from 'node:fs';
import * as v from 'valibot';
import { InputError } from '../pipeline/faults';

export const SETTINGS_FILE = 'dictionary.config.json';
export const LEXICON = 'lexicon';
export const BUNDLE = 'assets/dictionary/dictionary.db';

const Settings = v.pipe(
  v.string(),
  v.trim(),
  v.parseJson(),
  v.strictObject({
    translator: v.picklist(['file']),
    pairs: v.optional(v.array(v.string()), []),
    tezaurs: v.nullish(v.string()),
    frequencies: v.nullish(v.string()),
  }),
);

export function readSettings() {
  const result = v.safeParse(Settings, readFileSync(SETTINGS_FILE, 'utf8'));
  if (!result.success) throw new InputError(`${SETTINGS_FILE}: ${v.summarize(result.issues)}`);
  return result.output;
}
