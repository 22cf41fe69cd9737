import { StyleSheet } from 'react-native';
import type { Language } from '@/dictionary/languages';
import { Icon, type IconName, type IconProps } from './icon';
import { Text } from './text';
import { useIsCramped } from './text-scale';
import { RADIUS, SPACE, useColours } from './theme';
import { Touch, type TouchProps } from './touch';

interface Props extends TouchProps {
  label: string;
  icon?: IconName;
  kind?: 'filled' | 'outlined' | 'plain';
  lang?: Language;
  grow?: boolean;
}

export function Button({ label, icon, kind = 'outlined', lang, grow, style, ...props }: Props) {
  const colours = useColours();
  const cramped = useIsCramped();
  const tone = kind === 'filled' ? 'onAccent' : 'accent';
  const looks = {
    filled: { backgroundColor: colours.accent },
    outlined: { backgroundColor: colours.raised, borderColor: colours.rule, borderWidth: 1 },
    plain: styles.plain,
  };
  return (
    <Touch {...props} style={[styles.button, looks[kind], grow && styles.grow, style]}>
      {icon && !cramped && <Icon icon={icon} tone={tone} size={18} />}
      <Text strong centred tone={tone} lang={lang}>
        {label}
      </Text>
    </Touch>
  );
}

export function IconButton({
  label,
  icon,
  tone,
  filled,
  framed,
  ...props
}: TouchProps & IconProps & { label: string; framed?: boolean }) {
  const { sunken } = useColours();
  return (
    <Touch {...props} aria-label={label} style={[styles.icon, framed && { backgroundColor: sunken }]}>
      <Icon icon={icon} tone={tone} filled={filled} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    maxWidth: '100%',
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.m,
  },
  plain: { paddingHorizontal: 0 },
  grow: { flexGrow: 1 },
  icon: { alignItems: 'center', borderRadius: RADIUS.m },
});
