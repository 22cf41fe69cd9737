import { Platform, useWindowDimensions } from 'react-native';
import { MAX_TEXT_SCALE, READABLE_WIDTH, SPACE } from './theme';

/** Phones scale text by themselves. A browser's text size reaches pixel sizes only if we apply it. */
export const BROWSER_TEXT_SCALE =
  Platform.OS === 'web' ? parseFloat(getComputedStyle(document.documentElement).fontSize) / 16 : 1;

export const useTextScale = (): number =>
  Math.min(MAX_TEXT_SCALE, useWindowDimensions().fontScale * BROWSER_TEXT_SCALE);

/** The width inside a screen's margins. */
export const useContentWidth = (): number =>
  Math.min(useWindowDimensions().width, READABLE_WIDTH) - 2 * SPACE.l;

/** Whether text is so large for the screen that things side by side must stack. */
export const useIsCramped = (): boolean => useContentWidth() / useTextScale() < 250;
