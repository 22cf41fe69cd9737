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
import { Spinner } from '@/ui/notice';
import { ConfirmSheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useToast } from '@/ui/toast';

const COUNTED = ['favourites', 'decks', 'cards'] as const;

export function BackupSection() {
  const { t, formatDate } = useI18n();
  const { user, actions } = useServices();
  const toast = useToast();
  const [isBusy, setIsBusy] = useState(false);
  const [chosen, setChosen] = useState<Backup | BackupFault>();

  async function saveBackup() {
    const now = new Date();
    await saveFile(
      `latvian-dictionary-${dayOf(now)}.json`,
      writeBackup(await user.everything(), now),
      'application/json',
    );
  }

  async function chooseBackup() {
    const file = await chooseFile();
    setChosen(file && (await readBackup(file)));
  }

  async function restoreBackup({ records }: Backup) {
    if (await actions.restore(records)) toast({ message: 'backup.restored' });
  }

  function runTask(task: Promise<void>) {
    setIsBusy(true);
    task.catch(() => toast({ message: 'file.failed' })).finally(() => setIsBusy(false));
  }

  const counts = (rowsOf: (table: (typeof COUNTED)[number]) => readonly unknown[]) =>
    t('backup.counts', Object.fromEntries(COUNTED.map((table) => [table, rowsOf(table).length])));

  return (
    <Section title={t('backup')}>
      <Text size="small" tone="muted">
        {t('backup.text')}
      </Text>
      <Row wrap>
        <Button grow icon="Download" label={t('backup.save')} onPress={() => runTask(saveBackup())} />
        <Button grow icon="Upload" label={t('backup.restore')} onPress={() => runTask(chooseBackup())} />
      </Row>
      {isBusy && <Spinner />}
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
          onConfirm={() => runTask(restoreBackup(chosen))}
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
