import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Language } from '@/dictionary/languages';
import { Icon } from './icon';
import { Text } from './text';
import { useContentWidth } from './text-scale';
import { RADIUS, SPACE, useColours } from './theme';
import { Touch } from './touch';

interface Props<T> {
  label: string;
  options: readonly T[];
  value: T;
  onChange: (value: T) => void;
  labelOf: (value: T) => string;
  languageOf?: (value: T) => Language;
}

/** One choice out of a few. Long labels wrap onto further rows, and never scroll. */
export function Segmented<T extends string>({
  label,
  options,
  value,
  onChange,
  labelOf,
  languageOf,
}: Props<T>) {
  const colours = useColours();
  // Five options that cannot share a row go three and two, not four and one.
  const inThrees = useContentWidth() < 350 && options.length > 4;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, { backgroundColor: colours.sunken }]}>
      {options.map((option) => {
        const chosen = option === value;
        const tone = chosen ? 'accent' : 'muted';
        return (
          <Touch
            key={option}
            role="radio"
            aria-label={labelOf(option)}
            aria-checked={chosen}
            onPress={() => onChange(option)}
            style={[
              styles.option,
              inThrees && { minWidth: '33%' },
              chosen && { backgroundColor: colours.raised, borderColor: colours.accent },
            ]}
          >
            {/* Noto Sans has no arrow, so an icon draws it. */}
            {labelOf(option)
              .split(' → ')
              .map((part, place) => (
                <Fragment key={place}>
                  {place > 0 && <Icon icon="ArrowRight" size={14} tone={tone} />}
                  <Text size="small" strong centred tone={tone} lang={languageOf?.(option)}>
                    {part}
                  </Text>
                </Fragment>
              ))}
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.m },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.m,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
