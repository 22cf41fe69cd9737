import { useI18n } from '@/i18n/use-i18n';
import { useCards, useNewCardsLeft } from '@/state/use-study';
import { nextDueDay } from '@/study/plan';
import type { Tally } from '@/study/progress';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Panel } from '@/ui/panel';
import { Text } from '@/ui/text';
import { openReview } from './open-review';

export function DueToday({ tally }: { tally: Tally }) {
  const { t, formatDate } = useI18n();
  const next = nextDueDay(useCards());
  const left = useNewCardsLeft();
  const count = tally.week[0]?.count ?? 0;
  const title =
    count > 0
      ? t('study.dueToday', { count })
      : next
        ? t('study.nothingDue', { date: formatDate(next) })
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
      {count > 0 && (
        <Button kind="filled" label={t('study.reviewAll')} onPress={() => openReview({ mode: 'due' })} />
      )}
    </Panel>
  );
}
