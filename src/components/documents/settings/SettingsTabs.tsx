import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { maxFontScale, radius, space, TOUCH_TARGET } from '@/styles/metrics';
import { usePalette } from '@/styles/theme';
import { Touchable } from '../../controls/Touchable';
import { BottomToolbar } from '../../layout/BottomToolbar';

const TABS = [
  { name: 'Length', icon: 'arrow-collapse-vertical' },
  { name: 'Layout', icon: 'format-size' },
  { name: 'Colour', icon: 'palette-outline' },
  { name: 'Language', icon: 'translate' },
  { name: 'Options', icon: 'tune-variant' },
] as const;
export type SettingsTab = (typeof TABS)[number]['name'];

interface Props {
  openTab: SettingsTab | undefined;
  onToggle: (tab: SettingsTab) => void;
}

export function SettingsTabs({ openTab, onToggle }: Props): ReactElement {
  const palette = usePalette();
  return (
    <BottomToolbar style={styles.tabs}>
      {TABS.map(({ name, icon }) => {
        const isOpen = name === openTab;
        const color = isOpen ? palette.onPrimaryContainer : palette.onSurfaceVariant;
        return (
          <Touchable
            key={name}
            aria-expanded={isOpen}
            onPress={() => onToggle(name)}
            style={[styles.tab, isOpen && { backgroundColor: palette.primaryContainer }]}
          >
            <Icon source={icon} size={20} color={color} />
            <Text
              variant="labelSmall"
              numberOfLines={1}
              maxFontSizeMultiplier={maxFontScale.bar}
              style={{ color }}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </BottomToolbar>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', paddingHorizontal: space.sm, paddingVertical: space.xs },
  tab: {
    flexGrow: 1,
    flexBasis: 'auto',
    minHeight: TOUCH_TARGET + space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.card,
  },
});
