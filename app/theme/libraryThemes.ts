import { DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { FONTS, PALETTES, type Scheme } from './tokens';

const face = (fontFamily: string) => ({ fontFamily, fontWeight: 'normal' as const });

export function paperTheme(scheme: Scheme): MD3Theme {
  const { page, card, inset, border, text, muted, onSolid, scrim, tones } = PALETTES[scheme];
  const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    fonts: configureFonts({ config: { ...face(FONTS.regular), letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      primary: tones.blue.solid,
      onPrimary: onSolid,
      primaryContainer: tones.blue.tint,
      onPrimaryContainer: tones.blue.text,
      inversePrimary: tones.blue.accent,
      secondary: tones.grey.solid,
      onSecondary: onSolid,
      secondaryContainer: tones.blue.tint,
      onSecondaryContainer: tones.blue.text,
      tertiary: tones.green.solid,
      onTertiary: onSolid,
      tertiaryContainer: tones.green.tint,
      onTertiaryContainer: tones.green.text,
      error: tones.red.solid,
      onError: onSolid,
      errorContainer: tones.red.tint,
      onErrorContainer: tones.red.text,
      background: page,
      onBackground: text,
      surface: card,
      onSurface: text,
      surfaceVariant: inset,
      onSurfaceVariant: muted,
      inverseSurface: text,
      inverseOnSurface: card,
      outline: tones.grey.accent,
      outlineVariant: border,
      backdrop: scrim,
      elevation: { level0: 'transparent', level1: card, level2: card, level3: card, level4: card, level5: card },
    },
  };
}

export function navigationTheme(scheme: Scheme): Theme {
  const { page, card, border, text, tones } = PALETTES[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { primary: tones.blue.text, background: page, card, text, border, notification: tones.red.solid },
    fonts: {
      regular: face(FONTS.regular),
      medium: face(FONTS.medium),
      bold: face(FONTS.semibold),
      heavy: face(FONTS.bold),
    },
  };
}
