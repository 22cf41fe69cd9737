import { StyleSheet, View } from 'react-native';
import { useColours } from './theme';

/** A thin bar. Its value always stands beside it in words, so screen readers skip it. */
export function Meter({ percent }: { percent: number }) {
  const colours = useColours();
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colours.rule }]}>
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colours.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 4, borderRadius: 2 } });
