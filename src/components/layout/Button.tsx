import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button as PaperButton, type ButtonProps } from 'react-native-paper';
import { TOUCH_TARGET } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';

type Props = ButtonProps & { destructive?: boolean };

/** Paper's button, tall enough for a thumb, and red where it destroys. */
export function Button({ destructive, style, contentStyle, ...button }: Props): ReactElement {
  const palette = usePalette();
  const red =
    button.mode === 'contained'
      ? { buttonColor: palette.error, textColor: palette.onError }
      : { textColor: palette.error };
  return (
    <PaperButton
      {...(destructive ? red : {})}
      {...button}
      style={[styles.button, style]}
      contentStyle={[styles.content, contentStyle]}
    />
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: TOUCH_TARGET / 2, maxWidth: '100%' },
  content: { minHeight: TOUCH_TARGET },
});
