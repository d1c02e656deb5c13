import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useOffline } from '../../hooks/useOffline';
import { arrange } from '../../styles/arrange';
import { radius, space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import type { LineSource } from '../../types/line.types';
import { Button } from '../controls/Button';

interface Props {
  source: LineSource;
  isInserted: boolean;
  onInsert: (source: LineSource) => void;
}

export const InsertableAchievement = memo(function InsertableAchievement({
  source,
  isInserted,
  onInsert,
}: Props): ReactElement {
  const palette = usePalette();
  const isOffline = useOffline();
  const label = isInserted ? 'Inserted' : 'Insert';
  return (
    <View style={[styles.item, { backgroundColor: palette.background }]}>
      <Text variant="bodyMedium" style={[arrange.fill, styles.text]}>
        {source.text}
      </Text>
      <Button
        compact
        accessibilityLabel={`${label}: ${source.text}`}
        disabled={isOffline || isInserted}
        onPress={() => onInsert(source)}
      >
        {label}
      </Button>
    </View>
  );
});

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: radius.panel,
  },
  text: { paddingVertical: space.sm },
});
