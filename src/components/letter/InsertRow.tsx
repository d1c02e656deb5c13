import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOffline } from '../../hooks/useOffline';
import { arrange } from '../../styles/arrange';
import { radius, space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { Button } from '../controls/Button';

interface Props {
  /** Follows "Insert" in the button's accessible name. */
  name: string;
  isInserted?: boolean;
  onInsert: () => void;
  children: ReactNode;
}

export function InsertRow({ name, isInserted = false, onInsert, children }: Props): ReactElement {
  const palette = usePalette();
  const isOffline = useOffline();
  const label = isInserted ? 'Inserted' : 'Insert';
  return (
    <View style={[styles.row, { backgroundColor: palette.background }]}>
      <View style={[arrange.fill, styles.content]}>{children}</View>
      <Button
        compact
        accessibilityLabel={`${label}: ${name}`}
        disabled={isOffline || isInserted}
        onPress={onInsert}
      >
        {label}
      </Button>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: radius.panel,
  },
  content: { gap: space.xs, paddingVertical: space.sm },
});
