import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { arrange } from '@/styles/arrange';
import { radius, space, TOUCH_TARGET } from '@/styles/metrics';
import { usePalette } from '@/styles/theme';
import { Touchable } from '../../controls/Touchable';

interface Props {
  icon: string;
  text: string;
  /** When defined, the row renders as a single-line link. */
  onPress?: () => void;
}

export function DetailRow({ icon, text, onPress }: Props): ReactElement {
  const palette = usePalette();
  if (onPress) {
    return (
      <Touchable role="link" onPress={onPress} style={[styles.row, styles.link]}>
        <Icon source={icon} size={20} color={palette.primary} />
        <Text
          variant="bodyMedium"
          numberOfLines={1}
          style={[arrange.fill, { color: palette.primary }]}
        >
          {text}
        </Text>
      </Touchable>
    );
  }
  return (
    <View style={styles.row}>
      <Icon source={icon} size={20} color={palette.onSurfaceVariant} />
      <Text variant="bodyMedium" selectable style={arrange.fill}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md, paddingVertical: space.xs },
  link: {
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.panel,
  },
});
