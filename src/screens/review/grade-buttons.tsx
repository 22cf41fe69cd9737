import { StyleSheet } from 'react-native';
import { useI18n } from '@/i18n/use-i18n';
import { useServices } from '@/state/services';
import { GRADES, outcomeOf, type Grade } from '@/study/leitner';
import { wouldReturn, type Queue } from '@/study/queue';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useIsCramped } from '@/ui/text-scale';
import { RADIUS, SPACE, useColours } from '@/ui/theme';
import { Touch } from '@/ui/touch';
import type { ReviewCard } from './use-review';

export function GradeButtons({
  queue,
  proposed,
  onGrade,
}: {
  queue: Queue<ReviewCard>;
  proposed: Grade;
  onGrade: (grade: Grade) => void;
}) {
  const { t } = useI18n();
  const { accent, sunken } = useColours();
  const { user } = useServices();
  const minWidth = useIsCramped() ? '48%' : '23%';
  const box = queue.current && user.find('cards', queue.current)?.box;
  return (
    <Row wrap gap="xs">
      {GRADES.map((grade) => {
        const chosen = grade === proposed;
        return (
          <Touch
            key={grade}
            onPress={() => onGrade(grade)}
            style={[styles.grade, { minWidth, backgroundColor: chosen ? accent : sunken }]}
          >
            <Text size="small" strong tone={chosen ? 'onAccent' : 'ink'}>
              {t(`grade.${grade}`)}
            </Text>
            <Text size="small" tone={chosen ? 'onAccent' : 'muted'}>
              {wouldReturn(queue, grade)
                ? t('review.minute')
                : t('review.days', { count: outcomeOf(grade, box).days })}
            </Text>
          </Touch>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  grade: {
    flexGrow: 1,
    minHeight: 56,
    alignItems: 'center',
    padding: SPACE.xs,
    borderRadius: RADIUS.m,
  },
});
