import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useI18n } from '@/i18n/use-i18n';
import { IconButton } from './button';
import { Text } from './text';
import { useContentWidth } from './text-scale';
import { READABLE_WIDTH, SPACE, TOUCH_TARGET, useColours } from './theme';

/** A screen opened by a link has nothing behind it, so back leads to Search. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));

interface Props {
  title?: string;
  /** A tab has Settings where other screens have a way back. */
  tab?: boolean;
  actions?: ReactNode;
  children?: ReactNode;
}

export function Screen({ title, tab, actions, children }: Props) {
  const { t } = useI18n();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const room = useContentWidth() - 2 * TOUCH_TARGET;
  const page = {
    backgroundColor: useColours().paper,
    paddingTop: top,
    paddingBottom: tab ? 0 : bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <View role="main" style={[styles.fill, page]}>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, styles.readable]}>
        <View style={[styles.header, tab && styles.tabHeader]}>
          {!tab && <IconButton icon="ArrowLeft" tone="ink" label={t('back')} onPress={goBack} />}
          <View style={styles.fill}>
            {title ? (
              <Text
                role="heading"
                size={tab && title.length * 14 < room ? 'title' : 'lead'}
                maxScale={1.3}
                serif
                strong
              >
                {title}
              </Text>
            ) : null}
          </View>
          {actions}
          {tab && (
            <IconButton icon="Settings" label={t('settings')} onPress={() => router.push('/settings')} />
          )}
        </View>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

export function Scroll({ children, gap = 'xl' }: { children: ReactNode; gap?: keyof typeof SPACE }) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.scroll, { gap: SPACE[gap] }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  readable: { width: '100%', maxWidth: READABLE_WIDTH, alignSelf: 'center' },
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 56, padding: SPACE.xs },
  tabHeader: { paddingLeft: SPACE.l },
  scroll: { flexGrow: 1, padding: SPACE.l, paddingTop: SPACE.s },
});
