import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ComponentProps, PropsWithChildren, ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { usePreference } from '../../hooks/usePreference';
import { THEMES } from '../../styles/theme';
import { ContentLayer } from './ContentLayer';
import { FeedbackHost } from './FeedbackHost';
import { PaperIcon } from './PaperIcon';
import { PlatformRoot } from './PlatformRoot';
import { UpdateBanner } from './UpdateBanner';

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = { icon: PaperIcon };

const NAVIGATION_THEMES = {
  light: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: THEMES.light.colors.background },
  },
  dark: {
    ...DarkTheme,
    colors: { ...DarkTheme.colors, background: THEMES.dark.colors.background },
  },
};

export function AppProviders({ children }: PropsWithChildren): ReactElement {
  const [appearance] = usePreference('appearance');
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? system : appearance;
  return (
    <PlatformRoot appearance={appearance}>
      <PaperProvider theme={THEMES[scheme]} settings={PAPER_SETTINGS}>
        <ThemeProvider value={NAVIGATION_THEMES[scheme]}>
          <ContentLayer>
            <UpdateBanner />
            {children}
          </ContentLayer>
        </ThemeProvider>
        <FeedbackHost />
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      </PaperProvider>
    </PlatformRoot>
  );
}
