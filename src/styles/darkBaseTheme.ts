import type { MD3Theme } from 'react-native-paper';
import { DefaultTheme } from 'react-native-paper';

/**
 * Material 3's baseline dark scheme. Importing Paper's `MD3DarkTheme` would bundle every Paper
 * component, because Paper's Babel plugin has no mapping for that export.
 */
export const DARK_BASE_THEME: MD3Theme = {
  ...DefaultTheme,
  dark: true,
  mode: 'adaptive',
  colors: {
    ...DefaultTheme.colors,
    onPrimary: '#381E72',
    primaryContainer: '#4F378B',
    onPrimaryContainer: '#EADDFF',
    onSecondary: '#332D41',
    secondaryContainer: '#4A4458',
    onSecondaryContainer: '#E8DEF8',
    onError: '#601410',
    errorContainer: '#8C1D18',
    onErrorContainer: '#F2B8B5',
    background: '#1C1B1F',
    onBackground: '#E6E1E5',
    surface: '#1C1B1F',
    onSurface: '#E6E1E5',
    surfaceVariant: '#49454F',
    onSurfaceVariant: '#CAC4D0',
    surfaceDisabled: 'rgba(230, 225, 229, 0.12)',
    onSurfaceDisabled: 'rgba(230, 225, 229, 0.38)',
    outline: '#938F99',
    outlineVariant: '#49454F',
    inverseSurface: '#E6E1E5',
    inverseOnSurface: '#313033',
    inversePrimary: '#6750A4',
    elevation: {
      level0: 'transparent',
      level1: '#25232A',
      level2: '#2C2831',
      level3: '#312C38',
      level4: '#332E3A',
      level5: '#34313F',
    },
  },
};
