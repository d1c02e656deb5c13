import { useId, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  Platform,
  StyleSheet,
  Text,
  View,
  type StyleProp,
  type TextInput as NativeInput,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { radius, space, TOUCH_TARGET } from '../../styles/metrics';
import { useErrorInView } from '../scrolling/useErrorInView';
import { FieldNote } from './FieldNote';
import { TextArea } from './TextArea';
import type { TextAreaProps } from './TextArea.types';

export interface InputProps extends Omit<
  TextInputProps,
  'label' | 'error' | 'ref' | 'style' | 'right' | 'multiline'
> {
  label: string;
  error?: string;
  hint?: string;
  /** Makes the field multiline. It starts this tall, and grows with its text up to `maxLines`. */
  lines?: number;
  maxLines?: number;
  /** An icon button inside the field's end. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<NativeInput>;
}

const LINE_HEIGHT = 22;
const VERTICAL_PADDING = 2 * space.sm;
// On a phone a field keeps growing, because `Scroller` cannot follow a caret that scrolls inside it.
const DEFAULT_MAX_LINES = Platform.select({ web: 14 });

function getHeightRange(minLines: number, maxLines: number | undefined): TextStyle {
  return {
    minHeight: minLines * LINE_HEIGHT + VERTICAL_PADDING,
    maxHeight: maxLines && Math.max(minLines, maxLines) * LINE_HEIGHT + VERTICAL_PADDING,
  };
}

function renderTextArea(props: TextAreaProps): ReactElement {
  return <TextArea {...props} />;
}

/** An outlined text field with a name that screen readers get, and its error beside it. */
export function Input({
  label,
  error,
  hint,
  lines,
  maxLines = DEFAULT_MAX_LINES,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps): ReactElement {
  const noteId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const containerRef = useErrorInView(isFocused ? error : undefined);
  return (
    <View ref={containerRef} style={style}>
      <TextInput
        mode="outlined"
        // Paper renders the label twice, and `aria-label` already names the input.
        label={<Text aria-hidden>{label}</Text>}
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={(error ?? hint) ? noteId : undefined}
        error={Boolean(error)}
        multiline={lines !== undefined}
        render={lines === undefined ? undefined : renderTextArea}
        outlineStyle={styles.outline}
        contentStyle={[
          lines !== undefined && [styles.multiline, getHeightRange(lines, maxLines)],
          Boolean(trailing) && styles.clearOfTrailing,
        ]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailing && <View style={styles.trailing}>{trailing}</View>}
      <FieldNote id={noteId} error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radius.panel },
  multiline: {
    lineHeight: LINE_HEIGHT,
    // Text scrolls through padding, so a margin keeps it clear of the floating label.
    marginVertical: space.sm,
    paddingTop: space.sm,
    paddingBottom: space.sm,
  },
  clearOfTrailing: { paddingRight: TOUCH_TARGET + space.sm },
  trailing: { position: 'absolute', right: space.xs, top: 9 },
});
