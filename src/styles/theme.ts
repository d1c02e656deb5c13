import { Platform, StyleSheet } from 'react-native';
import type { MD3Theme } from 'react-native-paper';
import { configureFonts, DefaultTheme, useTheme } from 'react-native-paper';
import { DARK_BASE_THEME } from './darkBaseTheme';

// Every one of these reaches a contrast of 4.5:1 as text on a card.
const LIGHT_ROLES = {
  primary: '#6200EE',
  secondary: '#006A60',
  info: '#1565C0',
  success: '#2E7D32',
  warning: '#9A5200',
  error: '#B3261E',
};
const DARK_ROLES: typeof LIGHT_ROLES = {
  primary: '#BB86FC',
  secondary: '#03DAC6',
  info: '#90CAF9',
  success: '#81C784',
  warning: '#FFB74D',
  error: '#F2B8B5',
};

export type Tone = 'neutral' | 'primary' | 'info' | 'success' | 'warning' | 'error';

// Grounds on which the tone's own colour, and ordinary text, keep that contrast.
const LIGHT_TINTS: Record<Tone, string> = {
  neutral: '#EBE5EF',
  primary: '#EADDFF',
  info: '#E1EEFB',
  success: '#E8F5E9',
  warning: '#FFEFD9',
  error: '#FBE6E4',
};
const DARK_TINTS: Record<Tone, string> = {
  neutral: '#38343E',
  primary: '#362A4D',
  info: '#1D3348',
  success: '#203824',
  warning: '#3F2F17',
  error: '#4A2320',
};

export interface Palette
  extends
    Omit<MD3Theme['colors'], keyof typeof LIGHT_ROLES>,
    Record<keyof typeof LIGHT_ROLES, string> {
  tones: Record<Tone, { foreground: string; tint: string }>;
}

export type Theme = MD3Theme & { colors: Palette };

const fonts = Platform.select({
  web: configureFonts({
    config: {
      fontFamily:
        '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
    },
  }),
  default: DefaultTheme.fonts,
});

function themeFrom(base: MD3Theme, roles: typeof LIGHT_ROLES, tints: Record<Tone, string>): Theme {
  const tone = (name: Exclude<Tone, 'neutral'>): Palette['tones'][Tone] => ({
    foreground: roles[name],
    tint: tints[name],
  });
  return {
    ...base,
    // As a style sheet, the website sets each variant by class and not by inline properties.
    fonts: StyleSheet.create({
      ...fonts,
      displaySmall: { ...fonts.displaySmall, fontWeight: '700' },
      headlineMedium: { ...fonts.headlineMedium, fontWeight: '700' },
      headlineSmall: { ...fonts.headlineSmall, fontWeight: '700' },
      titleLarge: { ...fonts.titleLarge, fontWeight: '700' },
      titleMedium: { ...fonts.titleMedium, fontWeight: '700' },
      titleSmall: { ...fonts.titleSmall, fontWeight: '700' },
    }),
    colors: {
      ...base.colors,
      ...roles,
      // Paper's default for tonal buttons is a grey that looks disabled.
      secondaryContainer: base.colors.primaryContainer,
      onSecondaryContainer: base.colors.onPrimaryContainer,
      backdrop: 'rgba(0, 0, 0, 0.45)',
      tones: {
        neutral: { foreground: base.colors.onSurfaceVariant, tint: tints.neutral },
        primary: tone('primary'),
        info: tone('info'),
        success: tone('success'),
        warning: tone('warning'),
        error: tone('error'),
      },
    },
  };
}

export const THEMES = {
  light: themeFrom(DefaultTheme, LIGHT_ROLES, LIGHT_TINTS),
  dark: themeFrom(DARK_BASE_THEME, DARK_ROLES, DARK_TINTS),
};

export function usePalette(): Palette {
  return useTheme<Theme>().colors;
}
