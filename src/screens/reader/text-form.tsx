import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { MAX_TEXT_LENGTH } from '@/dictionary/reader/text';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Row } from '@/ui/layout';
import { Scroll } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useToast } from '@/ui/toast';

export function TextForm({ initial, onRead }: { initial: string; onRead: (text: string) => void }) {
  const { t } = useI18n();
  const toast = useToast();
  const [text, setText] = useState(initial.length > MAX_TEXT_LENGTH ? '' : initial);
  const [offeredLength, setOfferedLength] = useState(initial.length);

  // A text past the limit never reaches the field, which would take long to lay it out.
  function offer(offered: string) {
    setOfferedLength(offered.length);
    if (offered.length <= MAX_TEXT_LENGTH) setText(offered);
  }

  async function paste() {
    const pasted = await getStringAsync().catch(() => '');
    if (pasted) offer(pasted);
    else toast({ message: 'reader.nothingToPaste' });
  }

  return (
    <Scroll gap="m">
      <Text tone="muted">{t('reader.invitation')}</Text>
      {offeredLength > MAX_TEXT_LENGTH && (
        <Text role="alert" strong tone="accent">
          {t('reader.tooLong', { count: offeredLength, limit: MAX_TEXT_LENGTH })}
        </Text>
      )}
      <Field
        multiline
        lang="lv"
        label={t('reader.field')}
        placeholder={t('reader.field')}
        value={text}
        onChangeText={offer}
      />
      <Row wrap>
        <Button grow icon="ClipboardPaste" label={t('reader.paste')} onPress={paste} />
        <Button
          grow
          kind="filled"
          label={t('reader.read')}
          disabled={!text.trim()}
          onPress={() => onRead(text)}
        />
      </Row>
    </Scroll>
  );
}
