import { Text as Span } from 'react-native';
import { tokensOf } from '@/dictionary/reader/text';
import { Text, type Props as TextProps } from '@/ui/text';
import { useColours } from '@/ui/theme';
import { pressedByKey } from '@/ui/touch';

/** A tapped word: the text around it, and where in that it starts. */
export interface Tapped {
  text: string;
  start: number;
}

export interface Tapping {
  tapped?: Tapped;
  onTap: (tapped: Tapped) => void;
}

/** Latvian text in which every word can be tapped. */
export function TappableText({ text, tapped, onTap, ...props }: TextProps & Tapping & { text: string }) {
  const { accent, accentWash } = useColours();
  const marked = { color: accent, backgroundColor: accentWash, textDecorationLine: 'underline' } as const;
  const tokens = tokensOf(text);
  return (
    <Text lang="lv" {...props}>
      {tokens.flatMap(({ text: word, start }, index) => {
        const tap = () => onTap({ text, start });
        return [
          text.slice(tokens[index - 1]?.end, start),
          <Span
            key={start}
            role="link"
            onPress={tap}
            {...pressedByKey('Enter', tap)}
            style={tapped?.text === text && tapped.start === start && marked}
          >
            {word}
          </Span>,
        ];
      })}
      {text.slice(tokens.at(-1)?.end)}
    </Text>
  );
}
