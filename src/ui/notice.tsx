import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useI18n } from '@/i18n/use-i18n';
import { Icon, type IconName } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { SPACE, useColours } from './theme';

export function Medallion({ icon, size = 64 }: { icon: IconName; size?: number }) {
  return (
    <View
      style={[
        styles.centred,
        { width: size, height: size, borderRadius: size, backgroundColor: useColours().accentWash },
      ]}
    >
      <Icon icon={icon} tone="accent" size={size / 2} />
    </View>
  );
}

/** An empty, finished or failed state, with what to do next. */
export function Notice({
  icon,
  title,
  text,
  children,
}: {
  icon: IconName;
  title: string;
  text?: string;
  children?: ReactNode;
}) {
  return (
    <Column gap="m" style={[styles.centred, styles.notice]}>
      <Medallion icon={icon} />
      <Text role="status" size="lead" serif strong centred>
        {title}
      </Text>
      {text ? (
        <Text tone="muted" centred>
          {text}
        </Text>
      ) : null}
      {children}
    </Column>
  );
}

export function Spinner() {
  return (
    <ActivityIndicator
      aria-label={useI18n().t('loading')}
      color={useColours().accent}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  notice: { paddingVertical: SPACE.xxl, paddingHorizontal: SPACE.l },
});
