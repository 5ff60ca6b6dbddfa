import OverlockBlack from '@expo-google-fonts/overlock/Overlock_900Black.ttf';
import Shanti from '@expo-google-fonts/shanti/Shanti_400Regular.ttf';
import { Platform, type TextStyle } from 'react-native';

export const fontFiles = { OverlockBlack, Shanti };

/** Neither font has all of Latin Extended. A phone falls back by itself; a browser must be told. */
function family(name: keyof typeof fontFiles): string {
  return Platform.select({ web: `${name}, system-ui, sans-serif`, default: name });
}

export const fonts = { display: family('OverlockBlack'), body: family('Shanti') };

/** Figures are set in the display face, whose digits are of equal width. */
export const textStyles = {
  hero: { fontFamily: fonts.display, fontSize: 34, lineHeight: 40 },
  title: { fontFamily: fonts.display, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: fonts.display, fontSize: 20, lineHeight: 26 },
  strong: { fontFamily: fonts.display, fontSize: 17, lineHeight: 22 },
  tag: { fontFamily: fonts.display, fontSize: 14, lineHeight: 18 },
  large: { fontFamily: fonts.body, fontSize: 28, lineHeight: 38 },
  body: { fontFamily: fonts.body, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fonts.body, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.body, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;
export type TextKind = keyof typeof textStyles;

/**
 * How far the system's text size may enlarge type. iOS would triple it, and a figure would then
 * break in two or slide out of its field.
 */
export const textGrowth = { most: 2, mostInFields: 1.4, largestSize: 48 } as const;
