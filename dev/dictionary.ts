import { parseArgs } from 'node:util';
import { runCommand } from './command';
import { makeBundle, makeBundleIfStale } from './make-bundle';

runCommand(() => {
  const path = { type: 'string' } as const;
  const { values } = parseArgs({
    options: { out: path, lexicon: path, tezaurs: path, frequencies: path, 'if-stale': { type: 'boolean' } },
  });
  return values['if-stale'] ? makeBundleIfStale() : makeBundle(values);
});
