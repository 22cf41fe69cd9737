import { router, type ErrorBoundaryProps } from 'expo-router';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from './button';
import { Notice } from './notice';
import { Screen, Scroll } from './screen';

function DeadEnd({ kind, retry }: { kind: 'crash' | 'notFound'; retry?: () => void }) {
  const { t } = useI18n();
  return (
    <Screen title={t('appName')}>
      <Scroll>
        <Notice icon={retry ? 'TriangleAlert' : 'SearchX'} title={t(kind)} text={t(`${kind}.text`)}>
          {retry && <Button kind="filled" label={t('retry')} onPress={retry} />}
          <Button
            icon="Search"
            label={t('toSearch')}
            onPress={() => (router.canDismiss() ? router.dismissTo('/') : router.replace('/'))}
          />
        </Notice>
      </Scroll>
    </Screen>
  );
}

export const NotFound = () => <DeadEnd kind="notFound" />;

/** Each route exports this, so that a crash stays on its own screen. */
export const ErrorBoundary = ({ retry }: ErrorBoundaryProps) => <DeadEnd kind="crash" retry={retry} />;
