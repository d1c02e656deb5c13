import type { ReactElement } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import { Text } from 'react-native-paper';
import type { MarkedLine, Stretch } from '../../domain/diff/compareWording';
import { arrange } from '../../styles/arrange';
import { space } from '../../styles/metrics';
import { usePalette, type Tone } from '../../styles/theme';

interface Props {
  label: string;
  lines: readonly MarkedLine[];
  side: 'before' | 'after';
}

const MOVES = { up: '↑\u00a0moved\u00a0up', down: '↓\u00a0moved\u00a0down' };

/** One side of a comparison. A change is struck out or bold as well as coloured. */
export function Passage({ label, lines, side }: Props): ReactElement {
  const palette = usePalette();
  const inked = (tone: Tone): TextStyle => ({
    color: palette.tones[tone].ink,
    backgroundColor: palette.tones[tone].tint,
  });
  const changeLook =
    side === 'before' ? [styles.removed, inked('error')] : [styles.added, inked('success')];
  const accent = { color: side === 'before' ? palette.onSurfaceVariant : palette.primary };

  const draw = ({ text, changed, flagged }: Stretch, index: number): ReactElement | string =>
    changed || flagged ? (
      <Text
        key={index}
        variant="bodyMedium"
        style={flagged ? [styles.added, styles.flagged, inked('warning')] : changeLook}
      >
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
      {lines.map(({ bullet, stretches, moved }, index) => (
        <View key={index} style={styles.line}>
          {bullet && <Text variant="bodyMedium">•</Text>}
          <Text variant="bodyMedium" selectable style={arrange.fill}>
            {stretches.map(draw)}
            {moved && (
              <Text variant="labelMedium" style={{ color: palette.info }}>
                {`  ${MOVES[moved]}`}
              </Text>
            )}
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
  flagged: { textDecorationLine: 'underline' },
  empty: { fontStyle: 'italic' },
});
