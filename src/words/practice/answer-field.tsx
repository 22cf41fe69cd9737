import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_QUERY_LENGTH } from '@/dictionary/search/search';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/button';
import { Field, type FieldHandle } from '@/ui/field';
import { Column, Row } from '@/ui/layout';

const LETTERS = [...'āčēģīķļņšūž'];

/** A field for a Latvian answer, with the letters that other keyboards lack. */
export function AnswerField({ onSubmit }: { onSubmit: (answer: string) => void }) {
  const { t } = useI18n();
  const [answer, setAnswer] = useState('');
  const [selection, setSelection] = useState<{ start: number; end: number }>();
  const field = useRef<FieldHandle>(null);
  const cursor = useRef({ start: 0, end: 0 });

  function insert(letter: string) {
    const { start, end } = cursor.current;
    setAnswer(answer.slice(0, start) + letter + answer.slice(end));
    cursor.current = { start: start + 1, end: start + 1 };
    setSelection(cursor.current);
    field.current?.focus();
  }

  function type(text: string) {
    const end = cursor.current.end + text.length - answer.length;
    cursor.current = { start: end, end };
    setSelection(undefined);
    setAnswer(text);
  }

  return (
    <Column gap="s">
      <Field
        ref={field}
        autoFocus
        lang="lv"
        label={t('practice.answer')}
        placeholder={t('practice.answer')}
        maxLength={MAX_QUERY_LENGTH}
        value={answer}
        selection={selection}
        onChangeText={type}
        onSelectionChange={({ nativeEvent }) => (cursor.current = nativeEvent.selection)}
        onSubmitEditing={() => onSubmit(answer)}
      />
      <Row wrap gap="xs" style={styles.letters}>
        {LETTERS.map((letter) => (
          <Button key={letter} lang="lv" label={letter} onPress={() => insert(letter)} />
        ))}
      </Row>
      <Button
        kind="filled"
        label={t(answer.trim() ? 'practice.check' : 'review.show')}
        onPress={() => onSubmit(answer)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ letters: { justifyContent: 'center' } });
