import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { arrange } from '../../styles/arrange';
import { space } from '../../styles/metrics';
import { usePalette, type Tone } from '../../styles/theme';
import { formatCount } from '../../utils/text';

interface Props {
  bars: readonly { label: string; count: number; tone?: Tone }[];
}

/** A horizontal bar chart. Each bar has a text label and count. */
export function BarChart({ bars }: Props): ReactElement {
  const { tones } = usePalette();
  const maxCount = Math.max(1, ...bars.map(({ count }) => count));
  return (
    <View style={arrange.stack}>
      {bars.map(({ label, count, tone = 'primary' }) => (
        <View
          key={label}
          accessible
          role="img"
          aria-label={`${label}: ${count}`}
          style={arrange.tight}
        >
          <View style={arrange.row}>
            <Text variant="bodyMedium" style={arrange.fill}>
              {label}
            </Text>
            <Text variant="titleSmall">{formatCount(count)}</Text>
          </View>
          <View style={[styles.bar, { backgroundColor: tones.neutral.tint }]}>
            <View
              style={[
                styles.bar,
                count > 0 && styles.nonZero,
                { width: `${(100 * count) / maxCount}%`, backgroundColor: tones[tone].foreground },
              ]}
            />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: space.md, borderRadius: space.xs },
  nonZero: { minWidth: space.xs },
});
