import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Text } from './text';
import { SPACE, TOUCH_TARGET, useColours } from './theme';

type Props = ViewProps & { gap?: keyof typeof SPACE; grow?: boolean; padded?: boolean };

export function Column({ gap, grow, padded, style, ...props }: Props) {
  return <View {...props} style={[gap && gaps[gap], grow && styles.grow, padded && styles.padded, style]} />;
}

export function Row({ gap = 's', wrap, style, ...props }: Props & { wrap?: boolean }) {
  return <Column {...props} gap={gap} style={[styles.row, wrap && styles.wrap, style]} />;
}

export function Rule() {
  return <View style={{ height: 1, backgroundColor: useColours().rule }} />;
}

export function Heading({ children }: { children: ReactNode }) {
  return (
    <Text role="heading" aria-level={2} size="small" strong tone="accent" style={styles.heading}>
      {children}
    </Text>
  );
}

/** A heading between the rows of a list, with a button at its end. */
export function ListHeading({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <Row wrap style={styles.listHeading}>
      <Heading>{title}</Heading>
      {children}
    </Row>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column gap="s">
      <Heading>{title}</Heading>
      {children}
    </Column>
  );
}

/** Lets rows that have their own margins reach the edges of a padded screen. */
export function FullWidth({ children }: { children: ReactNode }) {
  return <View style={styles.fullWidth}>{children}</View>;
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(SPACE).map(([name, gap]) => [name, { gap }])),
);
const styles = StyleSheet.create({
  grow: { flex: 1 },
  padded: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  heading: { textTransform: 'uppercase', letterSpacing: 0.8 },
  listHeading: {
    justifyContent: 'space-between',
    alignContent: 'center',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.l,
  },
  fullWidth: { marginHorizontal: -SPACE.l },
});
