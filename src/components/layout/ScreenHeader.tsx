import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '../../hooks/navigation';
import { useHasSyncBanner } from '../../hooks/unsaved/useSyncStatus';
import { arrange } from '../../styles/arrange';
import { maxFontScale, space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { IconButton } from '../controls/IconButton';
import { Heading } from '../display/Heading';
import { Muted } from '../display/Muted';

interface Props {
  title: string;
  subtitle?: string;
  back?: Href;
  actions?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A large title on a tab; a raised bar with Back on any other screen. */
export function ScreenHeader({ title, subtitle, back, actions, style }: Props): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  // The banner above already clears the status bar.
  const paddingTop = useHasSyncBanner() ? 0 : insets.top;

  return (
    <View
      style={[{ paddingTop }, back !== undefined && { backgroundColor: palette.elevation.level2 }]}
    >
      <View style={[style, styles.bar, back ? styles.withBack : styles.onTab]}>
        {back !== undefined && (
          <IconButton icon="arrow-left" label="Back" onPress={() => goBack(back)} />
        )}
        <View style={arrange.fill}>
          <Heading
            level={1}
            variant={back ? 'titleLarge' : 'headlineMedium'}
            numberOfLines={back ? 2 : 1}
            maxFontSizeMultiplier={maxFontScale.bar}
          >
            {title}
          </Heading>
          {subtitle !== undefined && (
            <Muted numberOfLines={1} maxFontSizeMultiplier={maxFontScale.bar}>
              {subtitle}
            </Muted>
          )}
        </View>
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 64,
    paddingRight: space.sm,
  },
  withBack: { paddingLeft: space.xs, paddingVertical: space.sm },
  onTab: { paddingLeft: space.lg, paddingTop: space.md },
});
