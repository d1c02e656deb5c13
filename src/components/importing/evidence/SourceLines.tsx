import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { radius, space } from '@/styles/metrics';
import { usePalette } from '@/styles/theme';

interface Props {
  lines: readonly string[] | undefined;
}

/** Quotes the lines of the file that an item was read from. */
export function SourceLines({ lines = [] }: Props): ReactElement | null {
  const palette = usePalette();
  if (lines.length === 0) return null;
  const color = palette.onSurfaceVariant;
  return (
    <View
      style={[
        styles.quote,
        { backgroundColor: palette.background, borderColor: palette.outlineVariant },
      ]}
    >
      <Text variant="labelSmall" style={{ color }}>
        In your CV
      </Text>
      <Text selectable variant="bodySmall">
        {lines.join('\n')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: {
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.panel,
  },
});
