import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';
import { useI18n } from '@/i18n/use-i18n';
import { useTally } from '@/state/use-study';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { READABLE_WIDTH, SPACE, useColours } from '@/ui/theme';
import { Touch } from '@/ui/touch';

const TABS = {
  index: { label: 'search', icon: 'Search' },
  favourites: { label: 'favourites', icon: 'Star' },
  study: { label: 'study', icon: 'Layers' },
  progress: { label: 'progress', icon: 'ChartColumn' },
} as const;

function TabBar({ state, navigateToTab, insets }: BottomTabBarProps) {
  const { t } = useI18n();
  const colours = useColours();
  const { dueCount } = useTally();
  return (
    <View
      role="navigation"
      style={[
        styles.bar,
        { backgroundColor: colours.raised, borderColor: colours.rule, paddingBottom: insets.bottom },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, place) => {
          const { label, icon } = TABS[name as keyof typeof TABS];
          const selected = place === state.index;
          const tone = selected ? 'accent' : 'muted';
          const count = name === 'study' ? dueCount : 0;
          return (
            <Touch
              key={key}
              role="tab"
              aria-selected={selected}
              onPress={() => navigateToTab(key)}
              style={styles.tab}
            >
              <View style={[styles.pill, selected && { backgroundColor: colours.accentWash }]}>
                <Icon icon={icon} tone={tone} />
              </View>
              <Text size="small" strong={selected} tone={tone} maxScale={1} numberOfLines={1}>
                {t(label)}
              </Text>
              {count > 0 && (
                <View
                  role="img"
                  aria-label={t('deck.due', { count })}
                  style={[styles.badge, { backgroundColor: colours.accent }]}
                >
                  <Text size="small" strong centred tone="onAccent" maxScale={1} numberOfLines={1}>
                    {count > 99 ? '99+' : count}
                  </Text>
                </View>
              )}
            </Touch>
          );
        })}
      </View>
    </View>
  );
}

export function TabsLayout() {
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {Object.keys(TABS).map((route) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderTopWidth: 1 },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: READABLE_WIDTH },
  tab: { flex: 1, alignItems: 'center', paddingVertical: SPACE.xs + 2 },
  pill: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.xs, borderRadius: SPACE.l },
  badge: {
    position: 'absolute',
    top: 3,
    left: '56%',
    minWidth: 18,
    paddingHorizontal: SPACE.xs,
    borderRadius: 9,
  },
});
