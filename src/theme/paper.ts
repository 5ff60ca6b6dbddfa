import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';
import { colors, tones } from './tokens';
import { fonts } from './type';

const { card, ink, muted, page, rule, scrim, wash } = colors;

export const paperTheme: MD3Theme = {
  ...DefaultTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.body, letterSpacing: 0 } }),
  colors: {
    ...DefaultTheme.colors,
    primary: ink,
    onPrimary: card,
    primaryContainer: wash,
    onPrimaryContainer: ink,
    secondary: ink,
    onSecondary: card,
    secondaryContainer: wash,
    onSecondaryContainer: ink,
    tertiary: ink,
    onTertiary: card,
    tertiaryContainer: wash,
    onTertiaryContainer: ink,
    background: page,
    onBackground: ink,
    surface: card,
    onSurface: ink,
    surfaceVariant: rule,
    onSurfaceVariant: muted,
    inverseSurface: ink,
    inverseOnSurface: card,
    inversePrimary: card,
    outline: ink,
    outlineVariant: rule,
    error: tones.bad.text,
    backdrop: scrim,
    elevation: {
      level0: 'transparent',
      level1: card,
      level2: card,
      level3: card,
      level4: card,
      level5: card,
    },
  },
};
