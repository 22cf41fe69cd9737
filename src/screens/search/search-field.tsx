import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { useI18n } from '@/i18n/use-i18n';
import { openReader } from '@/state/reader-text';
import { IconButton } from '@/ui/button';
import { Field, type FieldHandle } from '@/ui/field';
import { Icon } from '@/ui/icon';

const hasLines = (text: string) => text.trim().includes('\n');

/** Pasted text of several lines goes straight to the reader. */
export function SearchField({ text, onChange }: { text: string; onChange: (text: string) => void }) {
  const { t } = useI18n();
  const field = useRef<FieldHandle>(null);

  // A browser joins the lines before the field sees them.
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    (field.current as unknown as HTMLInputElement).onpaste = (event) => {
      const pasted = event.clipboardData?.getData('text') ?? '';
      if (!hasLines(pasted)) return;
      event.preventDefault();
      openReader(pasted);
    };
  }, []);

  function clear() {
    onChange('');
    field.current?.focus();
  }

  return (
    <Field
      ref={field}
      autoFocus
      enterKeyHint="search"
      label={t('search')}
      placeholder={t('search.placeholder')}
      value={text}
      onChangeText={(typed) => (hasLines(typed) ? openReader(typed) : onChange(typed))}
      before={<Icon icon="Search" />}
      after={text !== '' && <IconButton icon="X" label={t('search.clear')} onPress={clear} />}
    />
  );
}
