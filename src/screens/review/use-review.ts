import { useState } from 'react';
import type { Entry } from '@/dictionary/word';
import { useServices } from '@/state/services';
import { useOneAtATime } from '@/state/use-one-at-a-time';
import type { Undo } from '@/storage/user-store';
import type { Card, Grade } from '@/study/leitner';
import { answer, startQueue, type Queue } from '@/study/queue';

export interface ReviewCard extends Card {
  entry: Entry;
  sense: number;
}

interface Step {
  queue: Queue<ReviewCard>;
  count: number;
  previous?: { step: Step; undo: Undo };
}

/** A review moves on only once its grade is stored, so leaving at any moment keeps what was graded. */
export function useReview(cards: ReviewCard[]) {
  const { actions } = useServices();
  const [step, setStep] = useState<Step>(() => ({ queue: startQueue(cards), count: 0 }));
  const [left] = useState(() => new WeakSet<Step>());
  const oneAtATime = useOneAtATime();
  const { queue, count, previous } = step;

  /** A second tap can land after the write and before the next card is drawn. It must not count. */
  const leave = (write: () => Promise<Step | undefined>) =>
    oneAtATime(async () => {
      const next = left.has(step) ? undefined : await write();
      if (!next) return;
      left.add(step);
      setStep(next);
    });

  return {
    queue,
    count,
    grade: (grade: Grade) =>
      leave(async () => {
        const undo = queue.current && (await actions.grade(queue.current, grade));
        return (
          undo && { queue: answer(queue, grade, Date.now()), count: count + 1, previous: { step, undo } }
        );
      }),
    undo: previous && (() => leave(async () => (await previous.undo()) && { ...previous.step })),
  };
}
