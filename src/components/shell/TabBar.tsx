import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useKeyboardVisible } from '../../hooks/useKeyboardVisible';
import { maxFontScale, radius, space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { Touchable } from '../controls/Touchable';
import { DESTINATIONS } from './destinations';

interface Props {
  current?: string;
  onSelect: (name: string) => void;
}

export function TabBar({ current, onSelect }: Props): ReactNode {
  const palette = usePalette();
  const isKeyboardVisible = useKeyboardVisible();
  // The bar would otherwise move up with the keyboard and displace the search results.
  if (isKeyboardVisible) return null;
  return (
    <SafeAreaView
      role="navigation"
      aria-label="Main"
      edges={['bottom']}
      style={{ backgroundColor: palette.elevation.level2 }}
    >
      <View role="tablist" style={styles.tabs}>
        {DESTINATIONS.map(({ name, label, icon, activeIcon }) => {
          const active = name === current;
          const color = active ? palette.onPrimaryContainer : palette.onSurfaceVariant;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={active}
              onPress={() => onSelect(name)}
              style={styles.tab}
            >
              <View style={[styles.pill, active && { backgroundColor: palette.primaryContainer }]}>
                <Icon source={active ? activeIcon : icon} size={24} color={color} />
              </View>
              <Text
                variant="labelMedium"
                numberOfLines={1}
                maxFontSizeMultiplier={maxFontScale.bar}
                style={{ color }}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: space.xs, paddingVertical: space.sm },
  pill: {
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.sheet,
    overflow: 'hidden',
  },
});
