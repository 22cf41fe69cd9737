import { useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';
import { useI18n } from '@/i18n/use-i18n';
import { useQuery } from '@/state/use-query';
import { useDeck } from '@/state/use-study';
import { drawExercises } from '@/study/endings';
import { NotFound } from '@/ui/dead-ends';
import { Notice } from '@/ui/notice';
import { goBack, Screen } from '@/ui/screen';
import { DrillScreen, DrillSummary } from '@/words/practice/drill-screen';
import { ExerciseView } from './exercise-view';

export function EndingsScreen() {
  const { t } = useI18n();
  // The exercises are drawn once, from the deck as it was.
  const [deck] = useState(useDeck(useLocalSearchParams<{ deck: string }>().deck));
  const exercises = useQuery(
    useCallback(async (dictionary) => deck && drawExercises(dictionary, deck, Math.random), [deck]),
  );
  const [{ done, missedIds }, setScore] = useState({ done: 0, missedIds: [] as number[] });
  const title = t('practice.endings');
  if (!deck) return <NotFound />;
  if (!exercises?.length)
    return (
      <Screen title={title}>{exercises && <Notice icon="Inbox" title={t('practice.noEndings')} />}</Screen>
    );

  const exercise = exercises[done];
  return (
    <DrillScreen title={title} done={done} total={exercises.length}>
      {exercise ? (
        <ExerciseView
          key={done}
          exercise={exercise}
          onNext={(missed) =>
            setScore({ done: done + 1, missedIds: missed ? [...missedIds, exercise.word.id] : missedIds })
          }
        />
      ) : (
        <DrillSummary total={exercises.length} missedIds={missedIds} onDone={goBack} />
      )}
    </DrillScreen>
  );
}
