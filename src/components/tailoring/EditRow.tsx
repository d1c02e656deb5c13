import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { isRemoval } from '../../domain/tailoring/alignLines';
import { highlightEdit } from '../../domain/tailoring/cardContent';
import { useHighlightStyles } from '../../hooks/tailoring/useHighlightStyles';
import { arrange } from '../../styles/arrange';
import { radius, space, TOUCH_TARGET } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import type { LineEdit } from '../../types/suggestion.types';
import { Touchable } from '../controls/Touchable';
import { EditNotes } from './EditNotes';

interface Props {
  edit: LineEdit;
  isIncluded: boolean;
  /** Its evidence has changed, so it cannot be included. */
  isOutdated: boolean;
  disabled: boolean;
  onToggle: (editId: string) => void;
}

export const CHECKBOX_SIZE = 24;

/** One changed, new or removed line of a suggestion, with a checkbox that leaves it out. */
export const EditRow = memo(function EditRow({
  edit,
  isIncluded,
  isOutdated,
  disabled,
  onToggle,
}: Props): ReactElement {
  const palette = usePalette();
  const highlightStyles = useHighlightStyles();
  const isLocked = disabled || (isOutdated && !isIncluded);
  const activeColor = isIncluded ? palette.primary : palette.onSurfaceVariant;
  const removedText = isRemoval(edit) ? edit.originals[0]?.text : undefined;

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isIncluded}
        aria-label={removedText === undefined ? edit.text : `Remove: ${removedText}`}
        disabled={isLocked}
        onPress={() => onToggle(edit.id)}
        style={styles.checkbox}
      >
        <Icon
          source={isIncluded ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={CHECKBOX_SIZE}
          color={isLocked ? palette.onSurfaceDisabled : activeColor}
        />
      </Touchable>
      <View style={[arrange.fill, arrange.tight, styles.content]}>
        <Text variant="bodyMedium" selectable>
          {removedText === undefined ? (
            highlightEdit(edit).map(({ text, highlight }, index) =>
              highlight ? (
                <Text key={index} variant="bodyMedium" style={highlightStyles[highlight]}>
                  {text}
                </Text>
              ) : (
                text
              ),
            )
          ) : (
            <>
              <Text variant="titleSmall">{'Remove: '}</Text>
              <Text variant="bodyMedium" style={isIncluded && styles.removed}>
                {removedText}
              </Text>
            </>
          )}
        </Text>
        <EditNotes edit={edit} isIncluded={isIncluded} isOutdated={isOutdated} />
      </View>
    </View>
  );
});

const CHECKBOX_INSET = (TOUCH_TARGET - CHECKBOX_SIZE) / 2;

const styles = StyleSheet.create({
  // The row extends into the card's padding, because Android ignores touches outside a parent.
  row: { flexDirection: 'row', alignItems: 'flex-start', marginStart: -CHECKBOX_INSET },
  checkbox: { padding: CHECKBOX_INSET, borderRadius: radius.pill },
  content: { paddingTop: space.md },
  removed: { textDecorationLine: 'line-through' },
});
