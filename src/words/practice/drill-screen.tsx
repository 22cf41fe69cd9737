import type { ReactNode } from 'react';
import { useI18n } from '@/i18n/use-i18n';
import { useWords } from '@/state/use-query';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Meter } from '@/ui/meter';
import { Notice } from '@/ui/notice';
import { Screen, Scroll } from '@/ui/screen';
import { Text } from '@/ui/text';
import { WordSection } from '../word-section';

interface Props {
  title: string;
  done: number;
  total: number;
  actions?: ReactNode;
  children: ReactNode;
}

/** The frame of a review or an exercise, with its count and its thin progress bar. */
export function DrillScreen({ title, done, total, actions, children }: Props) {
  const count = (
    <Column padded>
      <Text size="small" tone="muted" maxScale={1.3}>{`${done} / ${total}`}</Text>
    </Column>
  );
  return (
    <Screen
      title={title}
      actions={
        <>
          {actions}
          {count}
        </>
      }
    >
      <Column padded>
        <Meter percent={(100 * done) / total} />
      </Column>
      {children}
    </Screen>
  );
}

export function DrillSummary({
  total,
  missedIds,
  onDone,
}: {
  total: number;
  missedIds: number[];
  onDone: () => void;
}) {
  const { t } = useI18n();
  const missed = useWords(missedIds);
  return (
    <>
      <Scroll gap="s">
        <Notice
          icon="CircleCheck"
          title={t('review.complete')}
          text={t('review.score', { correct: total - missedIds.length, missed: missedIds.length })}
        />
        <WordSection title={t('review.missed')} words={missed} />
      </Scroll>
      <Column padded>
        <Button kind="filled" label={t('done')} onPress={onDone} />
      </Column>
    </>
  );
}
