import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { createBatchLoader } from './batch-loader';

const doubleNumbers = async (numbers) => numbers.map((number) => 2 * number);

test('concurrent calls share one load', async () => {
  const load = mock.fn(doubleNumbers);
  const loadBatched = createBatchLoader(load);
  await Promise.all([loadBatched([1, 2]), loadBatched([3])]);
  assert.equal(load.mock.callCount(), 1);
});

test('each caller receives the outputs for its own inputs', async () => {
  const loadBatched = createBatchLoader(doubleNumbers);
  const outputs = await Promise.all([loadBatched([1, 2]), loadBatched([]), loadBatched([3])]);
  assert.deepEqual(outputs, [[2, 4], [], [6]]);
});

test('a rejected batch does not affect the next one', async () => {
  const load = mock.fn(doubleNumbers, () => Promise.reject(new Error('I/O error')), { times: 1 });
  const loadBatched = createBatchLoader(load);
  await assert.rejects(loadBatched([1]), /I\/O error/);
  assert.deepEqual(await loadBatched([2]), [4]);
});
