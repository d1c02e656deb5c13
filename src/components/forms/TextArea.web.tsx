import type { ReactElement } from 'react';
import { StyleSheet, Text, TextInput, View } from 'react-native';
import { usePalette } from '../../styles/theme';
import type { TextAreaProps } from './TextArea.types';

/** Fills any box that has a `maxHeight`. Laying out more would only slow each keystroke. */
const MAX_MEASURED_LENGTH = 3000;

/** Gives an empty last line its height. */
const ZERO_WIDTH_SPACE = '\u200b';

/**
 * A copy of the text, in the same grid cell, gives the textarea its height: not every browser has
 * `field-sizing`. With `children`, the copy is what the user sees.
 */
export function TextArea({ style, children, ...inputProps }: TextAreaProps): ReactElement {
  const transparentStyle = { color: 'transparent', caretColor: usePalette().onSurface };
  const text = inputProps.value || inputProps.placeholder || '';
  const hasMaxHeight = StyleSheet.flatten(style).maxHeight !== undefined;
  const measuredText = hasMaxHeight ? text.slice(0, MAX_MEASURED_LENGTH) : text;
  return (
    <View style={styles.grid}>
      <Text aria-hidden style={[style, styles.copy, !children && styles.hidden]}>
        {children ?? measuredText + ZERO_WIDTH_SPACE}
      </Text>
      <TextInput
        {...inputProps}
        multiline
        numberOfLines={1}
        style={[
          style,
          styles.input,
          !hasMaxHeight && styles.withoutScrollbar,
          Boolean(children) && transparentStyle,
        ]}
      />
    </View>
  );
}

// React Native's types lack these CSS properties.
const GRID: object = { display: 'grid', gridTemplateColumns: 'minmax(0, 1fr)' };
const FIRST_CELL: object = { gridRowStart: '1', gridColumnStart: '1' };
const HIDDEN: object = { visibility: 'hidden' };

const styles = StyleSheet.create({
  grid: { ...GRID, flexGrow: 1 },
  copy: { ...FIRST_CELL, overflow: 'hidden' },
  input: { ...FIRST_CELL, position: 'relative' },
  hidden: HIDDEN,
  withoutScrollbar: { overflow: 'hidden' },
});
