import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACE, useColours } from './theme';

export function usePanelStyle() {
  const { raised, rule } = useColours();
  return [styles.panel, { backgroundColor: raised, borderColor: rule }];
}

/** The one raised surface of a screen. */
export function Panel({ style, ...props }: ViewProps) {
  return <View {...props} style={[usePanelStyle(), style]} />;
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.m, padding: SPACE.l, borderWidth: 1, borderRadius: RADIUS.m },
});
