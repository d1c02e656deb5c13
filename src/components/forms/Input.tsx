import { useId, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  Platform,
  StyleSheet,
  Text,
  View,
  type StyleProp,
  type TextInput as NativeInput,
  type ViewStyle,
} from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { radius, space, TOUCH_TARGET } from '../../styles/metrics';
import { FieldNote } from './FieldNote';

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

function heightOf(lines: number): number {
  return lines * LINE_HEIGHT + 2 * space.lg;
}

/** An outlined text field with a name that screen readers get, and its error beside it. */
export function Input({
  label,
  error,
  hint,
  lines,
  maxLines = 14,
  trailing,
  style,
  ...input
}: InputProps): ReactElement {
  const noteId = useId();
  return (
    <View style={style}>
      <TextInput
        mode="outlined"
        // Paper renders the label twice, and `aria-label` already names the input.
        label={<Text aria-hidden>{label}</Text>}
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={(error ?? hint) ? noteId : undefined}
        error={Boolean(error)}
        multiline={lines !== undefined}
        outlineStyle={styles.outline}
        contentStyle={[
          lines !== undefined && [
            styles.growing,
            { minHeight: heightOf(lines), maxHeight: heightOf(Math.max(lines, maxLines)) },
          ],
          Boolean(trailing) && styles.clearOfTrailing,
        ]}
        {...input}
      />
      {trailing && <View style={styles.trailing}>{trailing}</View>}
      <FieldNote id={noteId} error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radius.panel },
  growing: {
    lineHeight: LINE_HEIGHT,
    paddingTop: space.lg,
    paddingBottom: space.lg,
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
  clearOfTrailing: { paddingRight: TOUCH_TARGET + space.sm },
  trailing: { position: 'absolute', right: space.xs, top: 9 },
});
