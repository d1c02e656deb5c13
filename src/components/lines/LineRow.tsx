import { memo, useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { useStore } from 'zustand';
import { setLineHidden, updateLine } from '../../domain/lines/lineCommands';
import { isUnlinked, type LineSection } from '../../domain/lines/lineEvidence';
import { isOpenPrompt } from '../../domain/lines/prompts';
import {
  deleteBackward,
  deleteForward,
  moveToAdjacentLine,
  type LineEdit,
} from '../../domain/lines/typing';
import type { LineInputHandle } from '../../hooks/lines/lineFocus';
import { toggleLineEmphasis } from '../../hooks/lines/toggleLineEmphasis';
import type { LineEditor } from '../../hooks/lines/useLineEditor';
import { arrange } from '../../styles/arrange';
import { radius, space } from '../../styles/metrics';
import type { Theme } from '../../styles/theme';
import type { Line } from '../../types/line.types';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { LineInput } from './LineInput';
import type { BoundaryAction } from './LineInput.types';
import { LINE_TEXT_STYLE } from './lineMetrics';
import { RequirementCaption } from './RequirementCaption';
import { SaveAsEvidenceButton } from './SaveAsEvidenceButton';
import { TickIcon } from './TickIcon';

interface Props {
  editor: LineEditor;
  section: LineSection;
  line: Line;
  label: string;
  /** Running text has no ticks, and no space between its lines. */
  isProse: boolean;
  placeholder?: string;
  autoFocus?: boolean;
  /** The requirements that the line answers, as one text. */
  requirements?: string;
  /** The id of the element that shows the list's error, if it has one. */
  errorId?: string;
  /** Set while the line has a correction waiting. */
  onReview?: () => void;
}

const BOUNDARY_EDITS: Record<BoundaryAction, (lines: Line[], lineId: string) => LineEdit> = {
  deleteBackward,
  deleteForward,
  focusPrevious: (lines, lineId) => moveToAdjacentLine(lines, lineId, -1),
  focusNext: (lines, lineId) => moveToAdjacentLine(lines, lineId, 1),
};

export const LineRow = memo(function LineRow({
  editor,
  section,
  line,
  label,
  isProse,
  requirements,
  errorId,
  onReview,
  ...inputProps
}: Props): ReactElement {
  const { focus, readOnly, editLines } = editor;
  const { id: lineId, text, kind, hidden } = line;
  const address = { sectionKey: section.key, lineId };
  const { colors, fonts } = useTheme<Theme>();
  const isFocused = useStore(
    focus.store,
    (state) => state.isFocused && state.activeLine?.lineId === lineId,
  );
  const registerInput = useCallback(
    (input: LineInputHandle) => focus.registerInput(lineId, input),
    [focus, lineId],
  );

  const hasTick = hidden || (!isProse && kind !== undefined);
  const textStyle = [
    styles.text,
    isProse && styles.proseText,
    {
      color: hidden ? colors.onSurfaceVariant : colors.onSurface,
      fontFamily: fonts.bodyLarge.fontFamily,
    },
  ];
  const toggleHidden = (): void =>
    editLines(section.key, (lines) => ({
      lines: updateLine(lines, lineId, (current) => setLineHidden(current, !hidden)),
    }));

  return (
    <View
      style={[
        styles.row,
        !hasTick && styles.withoutTick,
        isFocused && { backgroundColor: colors.elevation.level2 },
        isOpenPrompt(line) && [styles.prompt, { backgroundColor: colors.tones.warning.tint }],
      ]}
    >
      {hasTick && (
        <Touchable
          role="checkbox"
          aria-checked={!hidden}
          aria-label={text.trim() || 'Empty line'}
          disabled={readOnly}
          onPress={toggleHidden}
          style={styles.tick}
        >
          <TickIcon checked={!hidden} disabled={readOnly} />
        </Touchable>
      )}
      {!hasTick && kind === 'bullet' && <Text style={[textStyle, styles.bullet]}>•</Text>}
      <View style={[arrange.fill, styles.content]}>
        <LineInput
          {...inputProps}
          ref={registerInput}
          value={text}
          formats={line.formats}
          aria-label={label}
          aria-invalid={errorId !== undefined}
          aria-describedby={errorId}
          readOnly={readOnly}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          style={[textStyle, text === '' && styles.placeholder]}
          onChangeText={(typedText) => editor.setInputText(address, typedText)}
          onBoundaryAction={(action) => {
            if (!readOnly)
              editLines(section.key, (lines) => BOUNDARY_EDITS[action](lines, lineId), section.key);
          }}
          onToggleEmphasis={(emphasis) => toggleLineEmphasis(editor, address, emphasis)}
          onFocus={() => focus.handleFocus(address)}
          onBlur={() => focus.handleBlur(lineId)}
        />
        {requirements ? <RequirementCaption requirements={requirements} /> : null}
      </View>
      {onReview && (
        <IconButton
          icon="sync-alert"
          color={colors.warning}
          label={`Review update: ${text}`}
          onPress={onReview}
        />
      )}
      {!onReview && hasTick && isUnlinked(line) && (
        <SaveAsEvidenceButton editing={editor} section={section} line={line} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  withoutTick: { paddingLeft: space.md },
  prompt: { paddingVertical: space.sm },
  tick: { borderRadius: radius.pill },
  bullet: { paddingRight: space.sm },
  content: { marginRight: space.sm },
  text: LINE_TEXT_STYLE,
  proseText: { paddingTop: 2, paddingBottom: 2 },
  placeholder: { fontStyle: 'italic' },
});
