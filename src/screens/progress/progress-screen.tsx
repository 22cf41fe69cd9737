import { useDeferredValue, useMemo } from 'react';
import { useI18n } from '@/i18n/use-i18n';
import { useWords } from '@/state/use-query';
import { useCards, useDecks, useTally } from '@/state/use-study';
import { mostMissed } from '@/study/plan';
import { Button } from '@/ui/button';
import { Column, Section } from '@/ui/layout';
import { List } from '@/ui/list';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { DeckRow } from '@/words/deck-row';
import { DueToday } from '@/words/due-today';
import { openReview } from '@/words/open-review';
import { WordSection } from '@/words/word-section';
import { Activity } from './activity';

const MISSED_SHOWN = 5;
const NO_DECKS: never[] = [];

function MostMissed() {
  const { t } = useI18n();
  const cards = useCards();
  const lapses = useMemo(
    () =>
      new Map(
        mostMissed(cards)
          .slice(0, MISSED_SHOWN)
          .map((card) => [card.lexemeId, card.lapses]),
      ),
    [cards],
  );
  const words = useWords(useMemo(() => [...lapses.keys()], [lapses]));
  if (lapses.size === 0) return null;
  return (
    <Column gap="m">
      <WordSection
        title={t('progress.missed')}
        words={words}
        noteOf={({ id }) => t('progress.lapses', { count: lapses.get(id) ?? 0 })}
      />
      <Button label={t('progress.practise')} onPress={() => openReview({ mode: 'missed' })} />
    </Column>
  );
}

export function ProgressScreen() {
  const { t } = useI18n();
  const tally = useTally();
  const decks = useDecks();
  // The missed words and the decks start off screen, so their rendering is deferred.
  const isFirstRender = useDeferredValue(false, true);
  const started = useMemo(
    () => decks.filter(({ lexemeIds }) => lexemeIds.some((id) => tally.seen.has(id))),
    [decks, tally],
  );
  return (
    <Screen tab title={t('progress')}>
      <List
        items={isFirstRender ? NO_DECKS : started}
        extraData={tally}
        keyOf={({ id }) => id}
        header={
          <Column padded gap="xl">
            <DueToday tally={tally} />
            <Activity tally={tally} />
            {!isFirstRender && <MostMissed />}
            <Section title={t('progress.decks')}>
              {started.length === 0 && <Text tone="muted">{t('progress.decks.empty')}</Text>}
            </Section>
          </Column>
        }
        render={(deck) => <DeckRow deck={deck} tally={tally} />}
      />
    </Screen>
  );
}
