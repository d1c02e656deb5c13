import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { reloadApp } from '../../hooks/reloadApp';
import { useIsOutdated } from '../../hooks/website/useIsOutdated';
import { space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { Button } from '../controls/Button';

export function UpdateBanner(): ReactNode {
  const { foreground, tint } = usePalette().tones.primary;
  if (!useIsOutdated()) return null;
  return (
    <View style={[styles.banner, { backgroundColor: tint }]}>
      <Icon source="update" size={20} color={foreground} />
      <View role="alert" style={styles.message}>
        <Text variant="titleSmall">Meritfolio has been updated</Text>
        <Text variant="bodySmall">Reload this tab to keep everything working.</Text>
      </View>
      <Button onPress={() => void reloadApp()}>Reload</Button>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  message: { flexShrink: 1, paddingVertical: space.sm },
});
