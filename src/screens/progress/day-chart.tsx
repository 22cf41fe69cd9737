import { memo } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { useI18n } from '@/i18n/use-i18n';
import type { Day } from '@/study/days';
import { Row } from '@/ui/layout';
import { Text, useTypeface } from '@/ui/text';
import { useContentWidth } from '@/ui/text-scale';
import { useColours } from '@/ui/theme';

const AXIS_WIDTH = 32;

/** Memoized, because the screen re-renders on every focus change. */
export const DayChart = memo(function DayChart({
  days,
  label,
}: {
  days: { day: Day; count: number }[];
  label: string;
}) {
  const { formatDate } = useI18n();
  const { accent, rule } = useColours();
  const axis = useTypeface({ size: 'small', tone: 'muted', maxScale: 1 }).style;
  const width = useContentWidth() - AXIS_WIDTH;
  const slot = width / days.length;
  return (
    <View role="img" accessible aria-label={label} style={{ overflow: 'hidden' }}>
      <BarChart
        data={days.map(({ count }) => ({ value: count }))}
        maxValue={10 * Math.max(1, ...days.map(({ count }) => Math.ceil(count / 10)))}
        noOfSections={2}
        formatYLabel={(value) => String(Number(value))}
        width={width}
        height={110}
        barWidth={slot * 0.7}
        spacing={slot * 0.3}
        initialSpacing={0}
        endSpacing={0}
        barBorderTopLeftRadius={2}
        barBorderTopRightRadius={2}
        frontColor={accent}
        rulesColor={rule}
        xAxisColor={rule}
        xAxisLabelsHeight={0}
        yAxisThickness={0}
        yAxisLabelWidth={AXIS_WIDTH}
        yAxisTextStyle={axis}
        disableScroll
        disablePress
      />
      {/* The chart's own labels are cut off at thirty bars. */}
      <Row style={{ justifyContent: 'space-between', paddingLeft: AXIS_WIDTH }}>
        {[...days.slice(0, 1), ...days.slice(-1)].map(({ day }) => (
          <Text key={day} size="small" tone="muted">
            {formatDate(day, 'dayAndMonth')}
          </Text>
        ))}
      </Row>
    </View>
  );
});
