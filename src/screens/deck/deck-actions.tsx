import { router } from 'expo-router';
import { describeDirection } from '@/i18n/i18n';
import { useI18n } from '@/i18n/use-i18n';
import { useServices, useSettings } from '@/state/services';
import { usePlan } from '@/state/use-study';
import type { Deck } from '@/study/decks';
import { CARD_DIRECTIONS } from '@/study/leitner';
import { Button } from '@/ui/button';
import { Row, Section } from '@/ui/layout';
import { Segmented } from '@/ui/segmented';
import { openReview } from '@/words/open-review';

/** The ways to study a deck. */
export function DeckActions({ deck }: { deck: Deck }) {
  const { t } = useI18n();
  const { changeSettings } = useServices().actions;
  const settings = useSettings();
  const { due, fresh } = usePlan(deck, settings.cardDirection);
  return (
    <>
      <Section title={t('deck.flashcards')}>
        <Segmented
          label={t('deck.direction')}
          options={CARD_DIRECTIONS}
          value={settings.cardDirection}
          onChange={(cardDirection) => changeSettings({ cardDirection })}
          labelOf={(option) => describeDirection(t, option, settings.targetLang)}
        />
        <Row wrap>
          <Button
            grow
            kind={due.length > 0 ? 'filled' : 'outlined'}
            label={`${t('deck.reviewDue')} · ${due.length}`}
            onPress={() => openReview({ deck: deck.id, mode: 'due' })}
          />
          <Button
            grow
            kind={due.length === 0 && fresh.length > 0 ? 'filled' : 'outlined'}
            label={`${t('deck.learnNew')} · ${fresh.length}`}
            onPress={() => openReview({ deck: deck.id, mode: 'learn' })}
          />
        </Row>
      </Section>
      <Section title={t('practice')}>
        <Row wrap>
          <Button
            grow
            icon="Keyboard"
            label={t('practice.type')}
            onPress={() => openReview({ deck: deck.id, mode: 'type' })}
          />
          <Button
            grow
            icon="Puzzle"
            label={t('practice.endings')}
            onPress={() => router.push({ pathname: '/endings', params: { deck: deck.id } })}
          />
        </Row>
      </Section>
    </>
  );
}
