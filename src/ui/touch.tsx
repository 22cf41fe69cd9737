import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_TARGET } from './theme';

export type TouchProps = Omit<PressableProps, 'style' | 'onPress'> & {
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
};

/** Props that make a key press an element in a browser, where only real buttons get that for free. */
export const pressedByKey = (key: string, onPress?: () => void) => ({
  onKeyDown(event: { nativeEvent: { key: string }; preventDefault(): void }) {
    if (event.nativeEvent.key !== key) return;
    event.preventDefault();
    onPress?.();
  },
});

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Touch({ style, role = 'button', onPress, ...props }: TouchProps) {
  return (
    <Pressable
      {...props}
      {...(role === 'button' ? {} : pressedByKey(' ', onPress))}
      role={role}
      onPress={() => onPress?.()}
      style={({ pressed }) => [styles.target, style, (pressed || props.disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  dimmed: { opacity: 0.5 },
});
