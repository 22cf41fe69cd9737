import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { translationOf } from '@/dictionary/word';
import { useI18n } from '@/i18n/use-i18n';
import { useSettings } from '@/state/services';
import { useQuery } from '@/state/use-query';
import { useCards, useDeck, usePlan } from '@/state/use-study';
import { useToday } from '@/state/use-today';
import { chooseCards, type Obstacle } from '@/study/plan';
import { Button, IconButton } from '@/ui/button';
import { NotFound } from '@/ui/dead-ends';
import { Notice } from '@/ui/notice';
import { goBack, Screen, Scroll } from '@/ui/screen';
import type { ReviewParams } from '@/words/open-review';
import { DrillScreen, DrillSummary } from '@/words/practice/drill-screen';
import { CardView } from './card-view';
import { useReview, type ReviewCard } from './use-review';

function Review({ title, cards, typing }: { title: string; cards: ReviewCard[]; typing: boolean }) {
  const { t } = useI18n();
  const { queue, count, grade, undo } = useReview(cards);
  const { current, unseen, missed, firstAnswers } = queue;
  const missedIds = useMemo(
    () => firstAnswers.filter((first) => first.grade === 'again').map(({ card }) => card.lexemeId),
    [firstAnswers],
  );
  return (
    <DrillScreen
      title={title}
      done={cards.length - unseen.length - missed.length}
      total={cards.length}
      actions={undo && <IconButton icon="Undo2" label={t('review.undo')} onPress={undo} />}
    >
      {current ? (
        <CardView key={count} card={current} queue={queue} typing={typing} onGrade={grade} />
      ) : (
        <DrillSummary total={cards.length} missedIds={missedIds} onDone={() => router.dismissTo('/study')} />
      )}
    </DrillScreen>
  );
}

function ObstacleNotice({ obstacle }: { obstacle: Obstacle }) {
  const { t, formatDate } = useI18n();
  const words =
    obstacle.kind === 'nothingDue'
      ? { title: t('study.nothingDue', { date: formatDate(obstacle.next) }) }
      : { title: t(`study.${obstacle.kind}`), text: t(`study.${obstacle.kind}.text`) };
  return (
    <Scroll>
      <Notice icon={obstacle.kind === 'empty' ? 'Inbox' : 'CalendarCheck'} {...words}>
        <Button label={t('done')} onPress={goBack} />
      </Notice>
    </Scroll>
  );
}

export function ReviewScreen() {
  const { t } = useI18n();
  const { mode, deck: deckId } = useLocalSearchParams<ReviewParams>();
  const { cardDirection, targetLang } = useSettings();
  const deck = useDeck(deckId);
  const plan = usePlan(deck, mode === 'type' ? 'xToLv' : cardDirection);
  const all = useCards();
  const today = useToday();
  // The cards are chosen once: grading them must not choose others.
  const [{ cards: chosen, obstacle, senses }] = useState(() => ({
    ...chooseCards(mode, deck && plan, all, today),
    senses: deck?.senses,
  }));

  const cards = useQuery(
    useCallback(
      async (dictionary) => {
        const entries = await dictionary.entries(chosen.map(({ lexemeId }) => lexemeId));
        return chosen.flatMap((card, place): ReviewCard[] => {
          const [entry, sense] = [entries[place], senses?.get(card.lexemeId) ?? 0];
          return entry
            ? [{ ...card, entry, sense: translationOf(entry.word, targetLang, sense) ? sense : 0 }]
            : [];
        });
      },
      [chosen, senses, targetLang],
    ),
  );

  const title = deck?.title ?? t(mode === 'missed' ? 'progress.missed' : 'review');
  if (deckId && !deck) return <NotFound />;
  if (obstacle || !cards)
    return <Screen title={title}>{obstacle && <ObstacleNotice obstacle={obstacle} />}</Screen>;
  return <Review title={title} cards={cards} typing={mode === 'type' && deck !== undefined} />;
}
