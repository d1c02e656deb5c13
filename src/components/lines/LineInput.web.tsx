import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet, Text, TextInput, View, type TextInputKeyPressEvent } from 'react-native';
import type { Emphasis } from '../../domain/formats/formatCommands';
import { usePalette } from '../../styles/theme';
import { FormattedText } from '../formats/FormattedText';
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

/**
 * A copy of the text gives the textarea its height, which no browser's default does. For a line
 * with formats, the copy is what the user sees.
 */
export function LineInput({
  ref,
  style,
  formats,
  onBoundaryAction,
  onToggleEmphasis,
  ...inputProps
}: LineInputProps): ReactElement {
  const { value, placeholder } = inputProps;
  const transparentStyle = { color: 'transparent', caretColor: usePalette().onSurface };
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
    <View>
      <Text aria-hidden style={[style, !formats && HIDDEN_STYLE]}>
        {formats ? <FormattedText text={value} formats={formats} /> : value || placeholder || ' '}
      </Text>
      <TextInput
        {...inputProps}
        ref={inputRef}
        multiline
        onKeyPress={handleKeyPress}
        style={[style, styles.input, formats && transparentStyle]}
      />
    </View>
  );
}

// React Native's types lack this CSS property.
const HIDDEN_STYLE: object = { visibility: 'hidden' };

const styles = StyleSheet.create({
  // The row's background shows the focus.
  input: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
