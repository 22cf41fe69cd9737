import { useI18n } from '@/i18n/use-i18n';
import { useNewCardsLeft } from '@/state/use-study';
import type { Tally } from '@/study/progress';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Panel } from '@/ui/panel';
import { Text } from '@/ui/text';
import { openReview } from './open-review';

export function DueToday({ tally }: { tally: Tally }) {
  const { t, formatDate } = useI18n();
  const left = useNewCardsLeft();
  const { dueCount, nextDueDay } = tally;
  const title =
    dueCount > 0
      ? t('study.dueToday', { count: dueCount })
      : nextDueDay
        ? t('study.nothingDue', { date: formatDate(nextDueDay) })
        : t('study.begin');
  return (
    <Panel>
      <Column>
        <Text size="lead" serif strong>
          {title}
        </Text>
        <Text size="small" tone="muted">
          {t('study.newLeft', { count: left })}
        </Text>
      </Column>
      {dueCount > 0 && (
        <Button kind="filled" label={t('study.reviewAll')} onPress={() => openReview({ mode: 'due' })} />
      )}
    </Panel>
  );
}
