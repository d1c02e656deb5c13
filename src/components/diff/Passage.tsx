import type { ReactElement } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import { Text } from 'react-native-paper';
import type { MarkedLine, DiffSegment } from '../../domain/diff/compareWording';
import { arrange } from '../../styles/arrange';
import { space } from '../../styles/metrics';
import { usePalette, type Tone } from '../../styles/theme';
import { MoveLabel } from './MoveLabel';

interface Props {
  label: string;
  lines: readonly MarkedLine[];
  side: 'before' | 'after';
}

/** One side of a comparison. A change is struck out or bold as well as coloured. */
export function Passage({ label, lines, side }: Props): ReactElement {
  const palette = usePalette();
  const getToneStyle = (tone: Tone): TextStyle => ({
    color: palette.tones[tone].foreground,
    backgroundColor: palette.tones[tone].tint,
  });
  const changeLook =
    side === 'before'
      ? [styles.removed, getToneStyle('error')]
      : [styles.added, getToneStyle('success')];
  const accent = { color: side === 'before' ? palette.onSurfaceVariant : palette.primary };

  const renderSegment = ({ text, changed }: DiffSegment, index: number): ReactElement | string =>
    changed ? (
      <Text key={index} variant="bodyMedium" style={changeLook}>
        {text}
      </Text>
    ) : (
      text
    );

  return (
    <View role="group" aria-label={label} style={arrange.tight}>
      <Text variant="titleSmall" style={accent}>
        {label}
      </Text>
      {lines.length === 0 && (
        <Text variant="bodyMedium" style={[styles.empty, { color: palette.onSurfaceVariant }]}>
          No text
        </Text>
      )}
      {lines.map(({ bullet, segments, moved }, index) => (
        <View key={index} style={styles.line}>
          {bullet && <Text variant="bodyMedium">•</Text>}
          <Text variant="bodyMedium" selectable style={arrange.fill}>
            {segments.map(renderSegment)}
            <MoveLabel direction={moved} />
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.sm },
  removed: { textDecorationLine: 'line-through' },
  added: { fontWeight: '700' },

  empty: { fontStyle: 'italic' },
});
