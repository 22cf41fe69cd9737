import { useState } from 'react';
import { translationOf } from '@/dictionary/word';
import { describeTask } from '@/i18n/grammar-terms';
import { useI18n } from '@/i18n/use-i18n';
import { useSettings } from '@/state/services';
import { judgeForm, type Exercise } from '@/study/endings';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Panel } from '@/ui/panel';
import { Scroll } from '@/ui/screen';
import { Text } from '@/ui/text';
import { AnswerField } from '@/words/practice/answer-field';
import { VerdictView, type Judged } from '@/words/practice/verdict-view';
import { InflectionTables } from '@/words/tables/inflection-tables';

export function ExerciseView({
  exercise,
  onNext,
}: {
  exercise: Exercise;
  onNext: (missed: boolean) => void;
}) {
  const { t } = useI18n();
  const { targetLang } = useSettings();
  const [judged, setJudged] = useState<Judged>();
  const { word, sense, tags, accepted, sentence } = exercise;
  const missed = judged?.verdict === 'wrong';
  return (
    <>
      <Scroll gap="m">
        <Panel>
          <Column>
            <Text testID="card-word" size="title" serif strong centred lang="lv">
              {word.lemma}
            </Text>
            <Text size="small" centred tone="muted" lang={targetLang}>
              {translationOf(word, targetLang, sense)}
            </Text>
          </Column>
          <Text testID="task" strong centred tone="accent">
            {describeTask(t, tags)}
          </Text>
          {sentence && (
            <Column>
              <Text serif centred lang="lv">{`${sentence.before}______${sentence.after}`}</Text>
              <Text size="small" centred tone="muted" lang={targetLang}>
                {sentence.example[targetLang]}
              </Text>
            </Column>
          )}
        </Panel>
        {judged ? (
          <>
            <Text size="title" serif strong centred lang="lv">
              {accepted.join(', ')}
            </Text>
            <VerdictView {...judged} accepted={accepted} />
          </>
        ) : (
          <AnswerField onSubmit={(answer) => setJudged({ answer, verdict: judgeForm(answer, exercise) })} />
        )}
        {missed && <InflectionTables word={word} isMarked={(form) => form.tags === tags} />}
      </Scroll>
      {judged && (
        <Column padded>
          <Button kind="filled" label={t('next')} onPress={() => onNext(missed)} />
        </Column>
      )}
    </>
  );
}
