import { useCallback, useMemo } from 'react';
import { useI18n } from '@/i18n/use-i18n';
import { useRows, useServices } from '@/state/services';
import { useQuery } from '@/state/use-query';
import { useToday } from '@/state/use-today';
import { daysAfter, streakOf } from '@/study/days';
import type { Tally } from '@/study/progress';
import { Column, Row, Section } from '@/ui/layout';
import { Text } from '@/ui/text';
import { DayChart } from './day-chart';

function Figures({
  figures,
  size,
}: {
  figures: (readonly [label: string, value: number])[];
  size: 'display' | 'lead';
}) {
  return (
    <Row wrap gap="xs" style={{ alignItems: 'flex-start' }}>
      {figures.map(([label, value]) => (
        <Column key={label} testID="figure" accessible style={{ flexGrow: 1, maxWidth: '100%' }}>
          <Text size={size} serif strong centred tone={value > 0 ? 'ink' : 'muted'}>
            {value}
          </Text>
          <Text size="small" centred tone="muted">
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

export function Activity({ tally }: { tally: Tally }) {
  const { t, formatDate } = useI18n();
  const { user } = useServices();
  const today = useToday();
  const days = useRows('days');
  const streak = useMemo(() => streakOf(new Set(days.map(({ day }) => day)), today), [days, today]);
  const month = useQuery(
    useCallback(async () => {
      const hidden = await user.hiddenReviews();
      const counts = new Map(days.map(({ day, reviews }) => [day, reviews - (hidden[day] ?? 0)]));
      return Array.from({ length: 30 }, (_, place) => daysAfter(today, place - 29)).map((day) => ({
        day,
        count: counts.get(day) ?? 0,
      }));
    }, [user, days, today]),
  );
  const total = t('progress.month', { count: month?.reduce((sum, { count }) => sum + count, 0) ?? 0 });
  return (
    <>
      <Figures
        size="display"
        figures={[
          [t('progress.seen', { count: tally.seen.size }), tally.seen.size],
          [t('progress.mastered', { count: tally.mastered.size }), tally.mastered.size],
          [t('progress.streak', { count: streak }), streak],
        ]}
      />
      <Section title={total}>
        <Column style={{ minHeight: 150 }}>{month && <DayChart days={month} label={total} />}</Column>
      </Section>
      <Section title={t('progress.week')}>
        <Figures
          size="lead"
          figures={tally.week.map(({ day, count }) => [formatDate(day, 'weekday'), count])}
        />
      </Section>
    </>
  );
}
