import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import * as v from 'valibot';
import type { Dictionary } from '@/dictionary/dictionary';
import { TARGET_LANGUAGES } from '@/dictionary/languages';
import { MAX_RESULTS } from '@/dictionary/schema';
import { DIRECTIONS, MAX_QUERY_LENGTH } from '@/dictionary/search/search';
import { InputError } from '../pipeline/faults';
import { runCommand } from './command';
import { describeExplanation, describeRow, toRows } from './lookup-rows';
import { makeBundleIfStale } from './make-bundle';
import { openInNode } from './node-dictionary';

const choice = <const T extends readonly string[]>(name: string, options: T, usual: T[number]) =>
  v.optional(v.picklist(options, `--${name} must be one of ${options.join(', ')}`), usual);
const flag = v.optional(v.boolean(), false);

const OptionsSchema = v.object({
  lang: choice('lang', TARGET_LANGUAGES, 'en'),
  direction: choice('direction', DIRECTIONS, 'auto'),
  limit: v.pipe(
    v.optional(v.string(), String(MAX_RESULTS)),
    v.regex(/^[1-9]\d*$/, '--limit must be a whole number above 0'),
    v.transform(Number),
  ),
  bundle: v.optional(v.string()),
  json: flag,
  full: flag,
  forms: flag,
  all: flag,
});
type Options = v.InferOutput<typeof OptionsSchema>;

async function answer(dictionary: Dictionary, query: string, options: Options): Promise<string> {
  const { lang: language, direction, limit } = options;
  const found = await dictionary.search(query, { language, direction, limit });
  const { suggestions, otherDirection } = found;
  const results = await toRows(dictionary, found.results, options);
  const explanation = found.explanation && describeExplanation(found.explanation);
  const error = found.tooLong ? `A query can have at most ${MAX_QUERY_LENGTH} characters.` : undefined;
  if (options.json)
    return JSON.stringify({ query, suggestions, results, explanation, otherDirection, error });
  return [
    explanation && `Not in the dictionary. Likely make-up: ${explanation}`,
    ...results.map(describeRow),
    results.length === 0 && (error ?? `No match for "${query}".`),
    suggestions.length > 0 && `Did you mean: ${suggestions.join(', ')}`,
    otherDirection && `There are results with --direction ${otherDirection}.`,
  ]
    .filter(Boolean)
    .join('\n');
}

runCommand(async () => {
  const [text, boolean] = [{ type: 'string' }, { type: 'boolean' }] as const;
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      lang: text,
      direction: text,
      limit: text,
      bundle: text,
      json: boolean,
      full: boolean,
      forms: boolean,
      all: boolean,
    },
  });
  const parsed = v.safeParse(OptionsSchema, values);
  if (!parsed.success) throw new InputError(parsed.issues[0].message);
  const options = parsed.output;
  if (!options.bundle) await makeBundleIfStale();
  const dictionary = await openInNode(options.bundle);
  const print = (line: string) => new Promise((done) => process.stdout.write(`${line}\n`, done));

  if (options.all) {
    for (const word of await dictionary.words(dictionary.catalogue.ids)) {
      for (const row of await toRows(dictionary, [{ word, match: 'lemma' }], options))
        await print(options.json ? JSON.stringify(row) : describeRow(row));
    }
    return;
  }
  const queries =
    positionals.length > 0
      ? [positionals.join(' ')]
      : createInterface({ input: process.stdin, crlfDelay: Infinity });
  for await (const query of queries) await print(await answer(dictionary, query, options));
});
