import { router } from 'expo-router';
import { useState } from 'react';
import { useI18n } from '@/i18n/use-i18n';
import { useServices, useSettings } from '@/state/services';
import { DAILY_NEW, THEMES } from '@/storage/records';
import { Button, IconButton } from '@/ui/button';
import { Row, Section } from '@/ui/layout';
import { Screen, Scroll } from '@/ui/screen';
import { Segmented } from '@/ui/segmented';
import { ConfirmSheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useToast } from '@/ui/toast';
import { LanguageSettings } from '@/words/language-settings';
import { BackupSection } from './backup-section';

const DAILY_STEP = 5;

export function SettingsScreen() {
  const { t } = useI18n();
  const { changeSettings, clearRecents, resetProgress } = useServices().actions;
  const { theme, dailyNew } = useSettings();
  const toast = useToast();
  const [resetting, setResetting] = useState(false);
  const changeLimit = (by: number) =>
    changeSettings({ dailyNew: Math.min(DAILY_NEW.max, Math.max(DAILY_NEW.min, dailyNew + by)) });

  return (
    <Screen title={t('settings')}>
      <Scroll>
        <LanguageSettings />
        <Section title={t('settings.theme')}>
          <Segmented
            label={t('settings.theme')}
            options={THEMES}
            value={theme}
            onChange={(chosen) => changeSettings({ theme: chosen })}
            labelOf={(option) => t(`theme.${option}`)}
          />
        </Section>
        <Section title={t('settings.dailyNew')}>
          <Row gap="l">
            <IconButton
              framed
              icon="Minus"
              tone="accent"
              label={t('settings.fewer')}
              disabled={dailyNew <= DAILY_NEW.min}
              onPress={() => changeLimit(-DAILY_STEP)}
            />
            <Text role="status" size="title" serif strong>
              {dailyNew}
            </Text>
            <IconButton
              framed
              icon="Plus"
              tone="accent"
              label={t('settings.more')}
              disabled={dailyNew >= DAILY_NEW.max}
              onPress={() => changeLimit(DAILY_STEP)}
            />
          </Row>
        </Section>
        <BackupSection />
        <Section title={t('settings.erase')}>
          <Row wrap>
            <Button
              grow
              icon="Trash2"
              label={t('recents.clear')}
              onPress={() =>
                clearRecents().then((undo) => undo && toast({ message: 'recents.cleared', undo }))
              }
            />
            <Button grow icon="RotateCcw" label={t('reset')} onPress={() => setResetting(true)} />
          </Row>
        </Section>
        <Button icon="Info" label={t('sources')} onPress={() => router.push('/sources')} />
      </Scroll>
      {resetting && (
        <ConfirmSheet
          title={t('reset.confirm')}
          action={t('reset.action')}
          onClose={() => setResetting(false)}
          onConfirm={async () => (await resetProgress()) && toast({ message: 'reset.done' })}
        >
          <Text>{t('reset.confirm.text')}</Text>
        </ConfirmSheet>
      )}
    </Screen>
  );
}
