import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { dayOf, streakOf } from './days';
import { applyGrade, GRADES, outcomeOf } from './leitner';
import { chooseCards, planDeck } from './plan';
import { tally } from './progress';
import { answer, startQueue } from './queue';

const TODAY = '2027-03-27';
const CARD = { lexemeId: 1, direction: 'lvToX' };
const grades = fc.array(fc.constantFrom(...GRADES), { maxLength: 60, size: 'max' });

function dayIn(zone, instant) {
  process.env.TZ = zone;
  return dayOf(new Date(instant));
}

test('each grade leads to its box and interval', () => {
  const outcomes = (box) => GRADES.map((grade) => Object.values(outcomeOf(grade, box)).join(':')).join(' ');
  assert.deepEqual([0, 2, 5].map(outcomes), ['0:0 0:1 1:1 2:3', '0:0 2:1 3:7 4:16', '0:0 5:1 5:35 5:35']);
});

test('boxes stay within 0 to 5, and lapses count the misses', () => {
  fc.assert(
    fc.property(grades, (given) => {
      let card = CARD;
      for (const grade of given) {
        card = applyGrade(card, grade, TODAY);
        assert.ok(card.box >= 0 && card.box <= 5 && card.dueAt >= TODAY);
      }
      assert.equal(card.lapses ?? 0, given.filter((grade) => grade === 'again').length);
    }),
    { seed: 1 },
  );
});

test("due days hold across Riga's clock changes", () => {
  const dueAfterGood = (instant) => applyGrade(CARD, 'good', dayIn('Europe/Riga', instant)).dueAt;
  assert.equal(dueAfterGood('2027-03-27T23:30+02:00'), '2027-03-28');
  assert.equal(dueAfterGood('2027-03-28T00:30+02:00'), '2027-03-29');
  assert.equal(dueAfterGood('2027-10-31T00:30+03:00'), '2027-11-01');
});

test('a streak survives a clock change and a flight to New York, and stands until today ends', () => {
  const studied = new Set(
    ['2027-03-27T23:30+02:00', '2027-03-28T23:30+03:00', '2027-03-29T00:30+03:00'].map((instant) =>
      dayIn('Europe/Riga', instant),
    ),
  );
  const inNewYork = ['2027-03-28T23:00-04:00', '2027-03-30T23:59-04:00', '2027-03-31T00:01-04:00'];
  assert.deepEqual(
    inNewYork.map((instant) => streakOf(studied, dayIn('America/New_York', instant))),
    [3, 3, 0],
  );
});

test('a missed card always returns until it is graded Good or Easy', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 20 }), grades, fc.nat(90_000), (size, given, pace) => {
      let queue = startQueue(Array.from({ length: size }, (_, card) => card));
      const owed = new Set();
      const first = new Map();
      for (let step = 0; queue.current !== undefined; step++) {
        const grade = given[step] ?? 'good';
        if (!first.has(queue.current)) first.set(queue.current, grade);
        if (grade === 'again') owed.add(queue.current);
        else if (grade !== 'hard') owed.delete(queue.current);
        queue = answer(queue, grade, step * pace);
      }
      assert.deepEqual([owed.size, first.size], [0, size]);
      assert.deepEqual(
        queue.firstAnswers.map(({ card, grade }) => [card, grade]),
        [...first],
      );
    }),
    { seed: 2 },
  );
});

test('a missed card waits a minute, unless nothing else is left', () => {
  const missed = answer(startQueue(['a', 'b', 'c']), 'again', 0);
  assert.equal(answer(missed, 'good', 59_000).current, 'c');
  assert.equal(answer(missed, 'good', 60_000).current, 'a');
  assert.equal(answer(startQueue(['a']), 'again', 0).current, 'a');
});

function choose(mode, { size, seen = 0, dueAt = TODAY, newCardsLeft = 10 }) {
  const lexemeIds = Array.from({ length: size }, (_, id) => id);
  const cards = lexemeIds.slice(size - seen).map((lexemeId) => ({ ...CARD, lexemeId, box: 1, dueAt }));
  return chooseCards(
    mode,
    planDeck({ lexemeIds, direction: 'lvToX', cards, today: TODAY, newCardsLeft }),
    cards,
    TODAY,
  );
}

test('a review holds 20 cards, due ones first, within the limit on new ones', () => {
  const shape = (...request) =>
    choose(...request)
      .cards.map(({ box }) => (box ? 'd' : 'n'))
      .join('');
  assert.equal(shape('learn', { size: 50, seen: 17 }), `${'d'.repeat(17)}nnn`);
  assert.equal(shape('learn', { size: 50, seen: 1, newCardsLeft: 2 }), 'dnn');
  assert.equal(shape('due', { size: 50, seen: 30 }), 'd'.repeat(20));
});

test('an empty deck, a reached limit and nothing due are told apart', () => {
  assert.deepEqual(choose('learn', { size: 0 }).obstacle, { kind: 'empty' });
  assert.deepEqual(choose('due', { size: 5 }).obstacle, { kind: 'unstarted' });
  assert.deepEqual(choose('learn', { size: 5, newCardsLeft: 0 }).obstacle, { kind: 'limit' });
  assert.deepEqual(choose('learn', { size: 5, seen: 5, dueAt: '2027-04-01' }).obstacle, {
    kind: 'nothingDue',
    next: '2027-04-01',
  });
});

test('either direction masters a word, and overdue cards count as due today', () => {
  const counts = tally(
    [
      { ...CARD, box: 1, dueAt: '2027-03-01' },
      { ...CARD, direction: 'xToLv', box: 4, dueAt: '2027-03-29' },
    ],
    TODAY,
  );
  assert.deepEqual(counts.ofDeck([1, 2]), { due: 1, percent: 50 });
  assert.deepEqual(
    counts.week.map(({ count }) => count),
    [1, 0, 1, 0, 0, 0, 0],
  );
});
