import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { Text, TextInput } from 'react-native';
import { FormattedText } from '../formats/FormattedText';
import type { LineInputProps } from './LineInput.types';

/** The selection is never a prop, because controlling it interferes with IME composition. */
export function LineInput(props: LineInputProps): ReactElement {
  const { ref, value, formats, onBoundaryAction, onToggleEmphasis, ...inputProps } = props;
  const { onChangeText } = inputProps;
  const inputRef = useRef<TextInput>(null);
  const selectionRef = useRef({ start: value.length, end: value.length });

  useImperativeHandle(
    ref,
    () => ({
      focusAt: (offset) => {
        selectionRef.current = { start: offset, end: offset };
        inputRef.current?.focus();
        inputRef.current?.setSelection(offset, offset);
      },
      getSelection: () => selectionRef.current,
    }),
    [],
  );

  return (
    <TextInput
      {...inputProps}
      ref={inputRef}
      // An input takes either a value or styled children.
      value={formats ? undefined : value}
      multiline
      // The input grows with its text, so that only the pane scrolls.
      scrollEnabled={false}
      // A line break that reached the native input would show for a frame before the line is split.
      submitBehavior="submit"
      onSubmitEditing={() => {
        const { start, end } = selectionRef.current;
        onChangeText(`${value.slice(0, start)}\n${value.slice(end)}`);
      }}
      onSelectionChange={({ nativeEvent }) => {
        selectionRef.current = nativeEvent.selection;
      }}
      onKeyPress={({ nativeEvent }) => {
        if (nativeEvent.key === 'Backspace' && selectionRef.current.end === 0) {
          onBoundaryAction('deleteBackward');
        }
      }}
    >
      {formats && (
        <Text>
          <FormattedText text={value} formats={formats} />
        </Text>
      )}
    </TextInput>
  );
}
