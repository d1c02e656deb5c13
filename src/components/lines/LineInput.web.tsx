import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet, type TextInput, type TextInputKeyPressEvent } from 'react-native';
import type { Emphasis } from '../../domain/formats/formatCommands';
import { FormattedText } from '../formats/FormattedText';
import { TextArea } from '../forms/TextArea';
import type { BoundaryAction, LineInputProps } from './LineInput.types';

const ACTIONS_AT_START: Record<string, BoundaryAction> = {
  Backspace: 'deleteBackward',
  ArrowUp: 'focusPrevious',
  ArrowLeft: 'focusPrevious',
};
const ACTIONS_AT_END: Record<string, BoundaryAction> = {
  Delete: 'deleteForward',
  ArrowDown: 'focusNext',
  ArrowRight: 'focusNext',
};
const EMPHASIS_SHORTCUTS: Record<string, Emphasis> = { b: 'bold', i: 'italic' };

export function LineInput({
  ref,
  style,
  formats,
  onBoundaryAction,
  onToggleEmphasis,
  ...inputProps
}: LineInputProps): ReactElement {
  const { value } = inputProps;
  const inputRef = useRef<TextInput & HTMLTextAreaElement>(null);

  useImperativeHandle(
    ref,
    () => ({
      focusAt: (offset) => {
        inputRef.current?.focus();
        inputRef.current?.setSelectionRange(offset, offset);
      },
      getSelection: () => ({
        start: inputRef.current?.selectionStart ?? 0,
        end: inputRef.current?.selectionEnd ?? 0,
      }),
    }),
    [],
  );

  const handleKeyPress = (event: TextInputKeyPressEvent): void => {
    const { key, ctrlKey, metaKey } = event.nativeEvent as Partial<KeyboardEvent> & { key: string };
    const emphasis = ctrlKey || metaKey ? EMPHASIS_SHORTCUTS[key] : undefined;
    if (emphasis) {
      event.preventDefault();
      return onToggleEmphasis(emphasis);
    }
    const startAction = inputRef.current?.selectionEnd === 0 ? ACTIONS_AT_START[key] : undefined;
    const endAction =
      inputRef.current?.selectionStart === value.length ? ACTIONS_AT_END[key] : undefined;
    const action = startAction ?? endAction;
    if (!action) return;
    // Otherwise the key would also act on the input that takes the focus.
    event.preventDefault();
    onBoundaryAction(action);
  };

  return (
    <TextArea
      {...inputProps}
      ref={inputRef}
      onKeyPress={handleKeyPress}
      style={[style, styles.input]}
    >
      {formats && <FormattedText text={value} formats={formats} />}
    </TextArea>
  );
}

const styles = StyleSheet.create({
  // The row's background shows the focus.
  input: { outlineStyle: 'solid', outlineWidth: 0 },
});
