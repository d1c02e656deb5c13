import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, Icon, Text } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useWindowClass } from '../../hooks/useWindowClass';
import { radius, space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { Scroller } from '../scrolling/Scroller';
import { Touchable } from '../controls/Touchable';
import { Brand } from './Brand';
import { DESTINATIONS } from './destinations';
import { RunsLeft } from './RunsLeft';

function openTab(name: string): void {
  if (router.canDismiss()) router.dismissTo(`/${name}`);
  else router.navigate(`/${name}`);
}

export function Sidebar(): ReactElement {
  const palette = usePalette();
  const pathname = usePathname();
  const { labelledSidebar: labelled } = useWindowClass();

  return (
    <SafeAreaView
      role="navigation"
      aria-label="Main"
      edges={['top', 'bottom']}
      style={[
        labelled ? styles.sidebar : styles.rail,
        { backgroundColor: palette.elevation.level2, borderColor: palette.outlineVariant },
      ]}
    >
      <View style={styles.brand}>
        <Brand markOnly={!labelled} />
      </View>
      <Divider />
      <Scroller contentContainerStyle={styles.links}>
        {DESTINATIONS.map(({ name, label, icon, activeIcon, paths }) => {
          const active = paths.test(pathname);
          const color = active ? palette.onPrimaryContainer : palette.onSurfaceVariant;
          return (
            <Touchable
              key={name}
              role="link"
              aria-label={label}
              aria-current={active ? 'page' : undefined}
              onPress={() => openTab(name)}
              style={[styles.link, active && { backgroundColor: palette.primaryContainer }]}
            >
              <Icon source={active ? activeIcon : icon} size={24} color={color} />
              {labelled && (
                <Text variant={active ? 'titleMedium' : 'bodyLarge'} style={{ color }}>
                  {label}
                </Text>
              )}
            </Touchable>
          );
        })}
      </Scroller>
      <RunsLeft labelled={labelled} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  sidebar: { width: 240, borderRightWidth: 1 },
  rail: { width: 64, borderRightWidth: 1 },
  brand: { padding: space.lg },
  links: { padding: space.sm, gap: space.xs },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    padding: space.md,
    borderRadius: radius.panel,
  },
});
