import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useI18n } from '@/i18n/use-i18n';
import { useServices, useSettings } from '@/state/services';
import type { Grade } from '@/study/leitner';
import type { Queue } from '@/study/queue';
import { judgeWord, PROPOSED_GRADE } from '@/study/typed-answer';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Panel, usePanelStyle } from '@/ui/panel';
import { Scroll } from '@/ui/screen';
import { Text } from '@/ui/text';
import { Touch } from '@/ui/touch';
import { AnswerField } from '@/words/practice/answer-field';
import { VerdictView, type Judged } from '@/words/practice/verdict-view';
import { CardBack, CardFront } from './card-faces';
import { GradeButtons } from './grade-buttons';
import type { ReviewCard } from './use-review';

interface Props {
  card: ReviewCard;
  queue: Queue<ReviewCard>;
  typing: boolean;
  onGrade: (grade: Grade) => void;
}

export function CardView({ card, queue, typing, onGrade }: Props) {
  const { t } = useI18n();
  const { dictionary } = useServices();
  const { targetLang } = useSettings();
  const panel = usePanelStyle();
  const [flipped, setFlipped] = useState(false);
  const [judged, setJudged] = useState<Judged>();
  const { word } = card.entry;
  const front = <CardFront card={card} />;

  if (flipped || judged) {
    const proposed = PROPOSED_GRADE[judged?.verdict ?? 'right'];
    return (
      <>
        <Scroll>
          <Panel style={styles.card}>
            {judged && <VerdictView {...judged} accepted={[word.lemma]} />}
            {front}
            <CardBack card={card} />
          </Panel>
        </Scroll>
        <Column padded gap="xs">
          {judged && (
            <Text size="small" centred tone="muted">
              {t('review.proposed', { grade: t(`grade.${proposed}`) })}
            </Text>
          )}
          <GradeButtons queue={queue} proposed={proposed} onGrade={onGrade} />
        </Column>
      </>
    );
  }
  if (typing) {
    return (
      <Scroll gap="m">
        <Panel>{front}</Panel>
        <AnswerField
          onSubmit={async (answer) =>
            setJudged({ answer, verdict: await judgeWord(dictionary, answer, word, card.sense, targetLang) })
          }
        />
      </Scroll>
    );
  }
  return (
    <>
      <Scroll>
        <Touch style={[panel, styles.card]} onPress={() => setFlipped(true)}>
          {front}
        </Touch>
      </Scroll>
      <Column padded>
        <Button kind="filled" label={t('review.show')} style={styles.show} onPress={() => setFlipped(true)} />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center' },
  show: { minHeight: 56 },
});
