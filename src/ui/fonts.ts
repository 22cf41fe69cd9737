import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_600SemiBold } from '@expo-google-fonts/noto-sans/600SemiBold';
import { NotoSerif_400Regular } from '@expo-google-fonts/noto-serif/400Regular';
import { NotoSerif_600SemiBold } from '@expo-google-fonts/noto-serif/600SemiBold';

export const FONTS = {
  NotoSans_400Regular,
  NotoSans_600SemiBold,
  NotoSerif_400Regular,
  NotoSerif_600SemiBold,
};

export const fontFamily = (serif = false, strong = false): keyof typeof FONTS =>
  `Noto${serif ? 'Serif' : 'Sans'}_${strong ? '600SemiBold' : '400Regular'}`;
