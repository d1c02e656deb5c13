import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from 'react-native-paper';
import { radius, space, TOUCH_TARGET } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { Muted } from '../display/Muted';
import { Touchable } from '../controls/Touchable';

interface Props {
  label: string;
  /** Secondary text after the label. May be empty. */
  detail: string;
  disabled?: boolean;
  onPress: () => void;
}

export const CHIP_LIST_STYLE: ViewStyle = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  columnGap: space.sm,
};

export function EvidenceChip({ label, detail, disabled, onPress }: Props): ReactElement {
  const palette = usePalette();
  return (
    <Touchable disabled={disabled} onPress={onPress} style={styles.target}>
      <View
        style={[
          styles.chip,
          { backgroundColor: palette.background, borderColor: palette.outlineVariant },
        ]}
      >
        <Text variant="labelLarge" style={styles.label}>
          {label}
          {detail !== '' && <Muted variant="bodySmall"> · {detail}</Muted>}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.panel,
  },
  chip: {
    paddingHorizontal: space.md,
    paddingVertical: 7,
    borderWidth: 1,
    borderRadius: radius.panel,
  },
  label: { textAlign: 'center' },
});
