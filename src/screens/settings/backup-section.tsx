import { useState } from 'react';
import { useI18n } from '@/i18n/use-i18n';
import { useServices } from '@/state/services';
import {
  MAX_BACKUP_MEGABYTES,
  readBackup,
  writeBackup,
  type Backup,
  type BackupFault,
} from '@/storage/backup';
import { chooseFile, saveFile } from '@/storage/device/files';
import { dayOf } from '@/study/days';
import { Button } from '@/ui/button';
import { Row, Section } from '@/ui/layout';
import { ConfirmSheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useToast } from '@/ui/toast';

const COUNTED = ['favourites', 'decks', 'cards'] as const;

export function BackupSection() {
  const { t, formatDate } = useI18n();
  const { user, actions } = useServices();
  const toast = useToast();
  const [chosen, setChosen] = useState<Backup | BackupFault>();

  async function save() {
    const now = new Date();
    await saveFile(
      `latvian-dictionary-${dayOf(now)}.json`,
      writeBackup(await user.everything(), now),
      'application/json',
    );
  }

  async function choose() {
    const file = await chooseFile();
    setChosen(file && (await readBackup(file)));
  }

  const failed = () => toast({ message: 'file.failed' });
  const counts = (rowsOf: (table: (typeof COUNTED)[number]) => readonly unknown[]) =>
    t('backup.counts', Object.fromEntries(COUNTED.map((table) => [table, rowsOf(table).length])));

  return (
    <Section title={t('backup')}>
      <Text size="small" tone="muted">
        {t('backup.text')}
      </Text>
      <Row wrap>
        <Button grow icon="Download" label={t('backup.save')} onPress={() => save().catch(failed)} />
        <Button grow icon="Upload" label={t('backup.restore')} onPress={() => choose().catch(failed)} />
      </Row>
      {typeof chosen === 'string' && (
        <Text
          role="alert"
          strong
          tone="accent"
        >{`${t(`backup.${chosen}`, { count: MAX_BACKUP_MEGABYTES })} ${t('backup.unchanged')}`}</Text>
      )}
      {typeof chosen === 'object' && (
        <ConfirmSheet
          title={t('backup.confirm')}
          action={t('backup.replace')}
          onClose={() => setChosen(undefined)}
          onConfirm={async () =>
            (await actions.restore(chosen.records)) && toast({ message: 'backup.restored' })
          }
        >
          <Text>{t('backup.confirm.text')}</Text>
          <Section title={t('backup.now')}>
            <Text>{counts(user.rows)}</Text>
          </Section>
          <Section title={t('backup.then', { date: formatDate(chosen.createdAt) })}>
            <Text>{counts((table) => chosen.records[table])}</Text>
          </Section>
        </ConfirmSheet>
      )}
    </Section>
  );
}
