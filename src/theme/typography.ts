import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import { StyleSheet } from 'react-native';

/** One family name for each weight, because Android does not select a loaded font by weight. */
export const FONT_FAMILY = {
  medium: 'PlusJakartaSans-Medium',
  bold: 'PlusJakartaSans-Bold',
  extraBold: 'PlusJakartaSans-ExtraBold',
};

export const FONT_ASSETS = {
  [FONT_FAMILY.medium]: PlusJakartaSans_500Medium,
  [FONT_FAMILY.bold]: PlusJakartaSans_700Bold,
  [FONT_FAMILY.extraBold]: PlusJakartaSans_800ExtraBold,
};

const { medium, bold, extraBold } = FONT_FAMILY;

export const TEXT_STYLES = StyleSheet.create({
  caption: { fontFamily: medium, fontSize: 12, lineHeight: 16 },
  captionBold: { fontFamily: bold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: extraBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.4,
    textTransform: 'uppercase',
  },
  body: { fontFamily: medium, fontSize: 14, lineHeight: 20 },
  bodyBold: { fontFamily: bold, fontSize: 14, lineHeight: 20 },
  bodyLarge: { fontFamily: medium, fontSize: 16, lineHeight: 25 },
  titleSmall: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  titleMedium: { fontFamily: extraBold, fontSize: 18, lineHeight: 24 },
  titleLarge: { fontFamily: extraBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  headline: { fontFamily: extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  display: { fontFamily: extraBold, fontSize: 48, lineHeight: 56, letterSpacing: -1 },
  countdown: { fontFamily: extraBold, fontSize: 60, lineHeight: 70, letterSpacing: -1.5 },
});

export type TextVariant = keyof typeof TEXT_STYLES;

/** For text in an area that cannot grow, such as a header bar or the countdown ring. */
export const COMPACT_MAX_FONT_SCALE = 1.3;

/** Like the system's text styles, large text grows less than small text, which can double. */
export function getMaxFontScale(variant: TextVariant): number {
  const { fontSize } = TEXT_STYLES[variant];
  return Math.min(2, 1 + 14 / fontSize);
}
