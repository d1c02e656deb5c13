import { useState } from 'react';
import type { TextInputProps } from 'react-native';
import {
  autoformatList,
  mapCursor,
  type LineCommand,
  type TextState,
} from '../../domain/cv/lineEditing';
import { updateSections } from '../../domain/cv/outline';
import type { CvSection } from '../../types/cv.types';
import type { SectionEditing } from './useCvEditor';

interface InputState extends TextState {
  /** True from a programmatic edit until the input next reports its selection. */
  isCursorControlled: boolean;
}

interface BodyInput {
  inputProps: Pick<TextInputProps, 'value' | 'selection' | 'onChangeText' | 'onSelectionChange'>;
  runCommand: (command: LineCommand) => void;
}

/**
 * Binds a text input to a section's body. The selection is controlled only after a programmatic
 * edit, because controlling it during typing interferes with IME composition.
 */
export function useBodyInput(
  { key, body }: CvSection,
  editSections: SectionEditing['editSections'],
  isFocused: boolean,
): BodyInput {
  const [state, setState] = useState<InputState>({
    text: body,
    cursor: body.length,
    isCursorControlled: false,
  });
  // The body was changed outside this input: by undo, a dialog or another device.
  if (state.text !== body) {
    setState({ text: body, cursor: mapCursor(state, body), isCursorControlled: isFocused });
  }

  const applyState = (nextState: InputState, undoGroup?: string): void => {
    setState(nextState);
    editSections(
      (sections) => updateSections(sections, [key], { body: nextState.text }),
      undoGroup,
    );
  };

  return {
    runCommand: (command) => applyState({ ...command(state), isCursorControlled: true }),
    inputProps: {
      value: body,
      selection: state.isCursorControlled ? { start: state.cursor, end: state.cursor } : undefined,
      onChangeText: (text) => {
        const formatted = autoformatList(state, text);
        if (formatted) applyState({ ...formatted, isCursorControlled: true }, key);
        else applyState({ text, cursor: mapCursor(state, text), isCursorControlled: false }, key);
      },
      onSelectionChange: ({ nativeEvent: { selection } }) => {
        if (selection.end === state.cursor && !state.isCursorControlled) return;
        setState(({ text }) => ({ text, cursor: selection.end, isCursorControlled: false }));
      },
    },
  };
}
