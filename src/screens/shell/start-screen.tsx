import { ScrollView, StyleSheet } from 'react-native';
import { useI18n } from '@/i18n/use-i18n';
import { NEEDED_MEGABYTES } from '@/storage/install-bundle';
import { Button } from '@/ui/button';
import { Notice, Spinner } from '@/ui/notice';
import { READABLE_WIDTH } from '@/ui/theme';
import type { Start } from './use-start';

export function StartScreen({ waiting, fault, retry }: Start & { retry: () => void }) {
  const { t } = useI18n();
  return (
    <ScrollView role="main" contentContainerStyle={styles.centred}>
      {fault ? (
        <Notice
          icon={fault === 'diskFull' ? 'HardDrive' : 'TriangleAlert'}
          title={t('start.failed')}
          text={t(`start.${fault}`, { count: NEEDED_MEGABYTES })}
        >
          <Button kind="filled" label={t('retry')} onPress={retry} />
        </Notice>
      ) : waiting ? (
        <Notice icon="AppWindow" title={t('start.otherTab')} text={t('start.otherTab.text')} />
      ) : (
        <Notice icon="BookOpenText" title={t('appName')} text={t('start.preparing')}>
          <Spinner />
        </Notice>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centred: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: READABLE_WIDTH,
  },
});
