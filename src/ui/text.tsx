import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';
import type { Language } from '@/dictionary/languages';
import { fontFamily } from './fonts';
import { BROWSER_TEXT_SCALE } from './text-scale';
import { MAX_TEXT_SCALE, TYPE_SIZES, useColours, type Tone } from './theme';

export interface Typeface {
  size?: keyof typeof TYPE_SIZES;
  serif?: boolean;
  strong?: boolean;
  tone?: Tone;
  /** Lines far enough apart for a thumb to pick one word. */
  airy?: boolean;
  maxScale?: number;
}

/** Headings are large already, so they grow less than running text, as the systems' own do. */
const HEADING_SCALES: Partial<typeof TYPE_SIZES> = { display: 1.3, title: 1.5 };

const faces = new Map<string, TextStyle>();

export function useTypeface({
  size = 'body',
  serif,
  strong,
  airy,
  tone = 'ink',
  maxScale = HEADING_SCALES[size] ?? MAX_TEXT_SCALE,
}: Typeface) {
  const color = useColours()[tone];
  const family = fontFamily(serif, strong);
  const fontSize = TYPE_SIZES[size] * Math.min(maxScale, BROWSER_TEXT_SCALE);
  const key = [family, color, fontSize, airy].join();
  // A registered style becomes a CSS class in a browser, which is much cheaper than an inline one.
  const style =
    faces.get(key) ??
    StyleSheet.create({
      face: { color, fontFamily: family, fontSize, lineHeight: Math.round(fontSize * (airy ? 1.8 : 1.4)) },
    }).face;
  faces.set(key, style);
  return { style, maxFontSizeMultiplier: maxScale };
}

export type Props = TextProps & Typeface & { lang?: Language; centred?: boolean };

export function Text({ size, serif, strong, airy, tone, maxScale, centred, style, ...props }: Props) {
  const face = useTypeface({ size, serif, strong, airy, tone, maxScale });
  return (
    <NativeText
      {...face}
      accessibilityLanguage={props.lang}
      {...props}
      style={[face.style, styles.text, centred && styles.centred, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  centred: { textAlign: 'center' },
});
