import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ComponentProps, PropsWithChildren, ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import iconPaths from '~/assets/icons/paths.json';
import { usePreference } from '../../hooks/usePreference';
import { THEMES } from '../../styles/theme';
import { ContentLayer } from './ContentLayer';
import { FeedbackHost } from './FeedbackHost';
import { Glyph } from './Glyph';
import { PlatformRoot } from './PlatformRoot';
import { UpdateBanner } from './UpdateBanner';

const ICON_PATHS: Record<string, string | undefined> = iconPaths;

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }: { name: string; size: number; color?: string }) => {
    const path = ICON_PATHS[name];
    if (!path) console.error(`The icon "${name}" is not shipped. Add it: npm run icons -- ${name}`);
    return <Glyph path={path ?? ''} size={size} color={color} />;
  },
};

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
