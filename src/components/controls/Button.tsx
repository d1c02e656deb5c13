import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button as PaperButton, type ButtonProps } from 'react-native-paper';
import { maxFontScale, TOUCH_TARGET } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { memoizeButton } from './memoizeButton';

type Props = Omit<ButtonProps, 'onPress'> & { onPress?: () => void; destructive?: boolean };

// Paper's own spinner is a progress bar without an accessible name.
function renderSpinner({ color }: { color: string }): ReactElement {
  return <ActivityIndicator size="small" color={color} aria-hidden />;
}

/** Paper's button with a 44-point touch target. `destructive` applies the error colours. */
export const Button = memoizeButton(function Button({
  destructive,
  loading,
  icon,
  style,
  contentStyle,
  ...buttonProps
}: Props): ReactElement {
  const palette = usePalette();
  const destructiveColors =
    buttonProps.mode === 'contained'
      ? { buttonColor: palette.error, textColor: palette.onError }
      : { textColor: palette.error };
  return (
    <PaperButton
      maxFontSizeMultiplier={maxFontScale.control}
      labelStyle={styles.label}
      {...(destructive ? destructiveColors : {})}
      {...buttonProps}
      icon={loading ? renderSpinner : icon}
      style={[styles.button, style]}
      contentStyle={[styles.content, contentStyle]}
    />
  );
});

const styles = StyleSheet.create({
  button: { borderRadius: TOUCH_TARGET / 2, maxWidth: '100%' },
  content: { minHeight: TOUCH_TARGET },
  label: { flexShrink: 1 },
});
