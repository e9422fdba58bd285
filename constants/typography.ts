import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { Inter_900Black } from '@expo-google-fonts/inter/900Black';
import { NotoSerif_700Bold } from '@expo-google-fonts/noto-serif/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { TextStyle } from 'react-native';

/** The argument of `useFonts`. Importing each weight by its path keeps the others out of the bundle. */
export const fontAssets = {
  Inter_500Medium,
  Inter_700Bold,
  Inter_800ExtraBold,
  Inter_900Black,
  NotoSerif_700Bold,
  ...Ionicons.font,
};

/** Each weight is its own family: Android falls back to the system font if `fontWeight` is set. */
export const fontFamilies = {
  medium: 'Inter_500Medium',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
  black: 'Inter_900Black',
  serif: 'NotoSerif_700Bold',
} as const;

export const textStyles = {
  display: { fontFamily: fontFamilies.black, fontSize: 40, lineHeight: 46, letterSpacing: -1 },
  title: { fontFamily: fontFamilies.black, fontSize: 32, lineHeight: 38, letterSpacing: -1 },
  heading: {
    fontFamily: fontFamilies.extraBold,
    fontSize: 22,
    lineHeight: 27,
    letterSpacing: -0.4,
  },
  cardTitle: {
    fontFamily: fontFamilies.extraBold,
    fontSize: 16,
    lineHeight: 21,
    letterSpacing: -0.2,
  },
  body: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.bold, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: fontFamilies.bold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 16 },
  eyebrow: {
    fontFamily: fontFamilies.extraBold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
