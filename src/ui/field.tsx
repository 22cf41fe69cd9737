import type { ReactNode, Ref } from 'react';
import { useState } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import type { Language } from '@/dictionary/languages';
import { useTypeface } from './text';
import { RADIUS, SPACE, useColours } from './theme';

export type FieldHandle = React.ComponentRef<typeof TextInput>;

interface Props extends TextInputProps {
  label: string;
  lang?: Language;
  before?: ReactNode;
  after?: ReactNode;
  ref?: Ref<FieldHandle>;
}

export function Field({ label, before, after, ...props }: Props) {
  const colours = useColours();
  const face = useTypeface({ size: props.multiline ? 'body' : 'lead' });
  const [focused, setFocused] = useState(false);
  return (
    <View
      style={[
        styles.frame,
        props.multiline && styles.tall,
        { backgroundColor: colours.raised, borderColor: focused ? colours.accent : colours.outline },
        focused && { boxShadow: `0 0 0 1px ${colours.accent}` },
      ]}
    >
      {before}
      <TextInput
        aria-label={label}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        placeholderTextColor={colours.muted}
        cursorColor={colours.accent}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        {...face}
        {...props}
        // A line height makes iOS set a single line off centre.
        style={[face.style, styles.input, props.multiline ? styles.lines : { lineHeight: undefined }]}
      />
      {after}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingLeft: SPACE.m,
    borderWidth: 1,
    borderRadius: RADIUS.m,
  },
  tall: { flex: 1, minHeight: 140 },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    minHeight: 48,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  lines: { paddingVertical: SPACE.m, paddingRight: SPACE.m, verticalAlign: 'top' },
});
