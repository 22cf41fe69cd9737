import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';

const lookup = (options, input) =>
  spawnSync(process.execPath, ['--import', 'tsx', 'dev/lookup.ts', ...options.split(' ')], {
    input,
    encoding: 'utf8',
  });

test('lookup prints one JSON line for each input line, in order', () => {
  const answers = lookup('--json --full --forms --limit 1', 'mājās\r\n\r\ngramtaa')
    .stdout.trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  assert.partialDeepStrictEqual(answers, [
    {
      query: 'mājās',
      results: [
        {
          lemma: 'māja',
          pos: 'noun',
          match: 'form',
          tags: ['loc.pl'],
          ipa: 'ˈmaːja',
          senses: [{ translations: { en: ['house'], ru: ['дом'] } }],
          forms: [{ form: 'mājai', tags: 'dat.sg' }],
        },
      ],
    },
    { query: '' },
    { query: 'gramtaa', suggestions: ['grāmata'] },
  ]);
});

test('lookup names a bad option', () => {
  assert.partialDeepStrictEqual(lookup('--lang de māja'), {
    status: 1,
    stderr: '--lang must be one of en, ru, uk, lt\n',
  });
});
