import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { listEditRows } from '../../domain/tailoring/cardContent';
import { arrange } from '../../styles/arrange';
import { space, TOUCH_TARGET } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import type { LineEdit } from '../../types/suggestion.types';
import { MoveLabel } from '../diff/MoveLabel';
import { CHECKBOX_SIZE, EditRow } from './EditRow';

interface Props {
  edits: readonly LineEdit[];
  excludedIds: readonly string[];
  outdatedIds: readonly string[];
  /** By a line's text, the direction in which it has moved. */
  moves: ReadonlyMap<string, 'up' | 'down' | undefined>;
  disabled: boolean;
  onToggle: (editId: string) => void;
}

export function SuggestedLines({
  edits,
  excludedIds,
  outdatedIds,
  moves,
  disabled,
  onToggle,
}: Props): ReactElement {
  const { primary } = usePalette();
  const rows = listEditRows(edits);
  const hasGutter = rows.some(({ edit, isChanged }) => isChanged || edit.kind === 'bullet');
  return (
    <View role="group" aria-label="Suggested">
      <Text variant="titleSmall" style={{ color: primary }}>
        Suggested
      </Text>
      {rows.map(({ edit, isChanged }) =>
        isChanged ? (
          <EditRow
            key={edit.id}
            edit={edit}
            isIncluded={!excludedIds.includes(edit.id)}
            isOutdated={outdatedIds.includes(edit.id)}
            disabled={disabled}
            onToggle={onToggle}
          />
        ) : (
          <View key={edit.id} style={styles.unchangedRow}>
            {hasGutter && (
              <Text variant="bodyMedium" style={styles.bullet}>
                {edit.kind === 'bullet' ? '•' : ''}
              </Text>
            )}
            <Text variant="bodyMedium" selectable style={arrange.fill}>
              {edit.text}
              <MoveLabel direction={moves.get(edit.text)} />
            </Text>
          </View>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  unchangedRow: { flexDirection: 'row', paddingTop: space.md },
  bullet: {
    width: CHECKBOX_SIZE,
    marginEnd: (TOUCH_TARGET - CHECKBOX_SIZE) / 2,
    textAlign: 'center',
  },
});
