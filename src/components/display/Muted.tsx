import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native-paper';
import { usePalette } from '../../styles/theme';

/** Secondary text. */
export function Muted({ style, ...text }: TextProps<never>): ReactElement {
  const palette = usePalette();
  return (
    <Text variant="bodyMedium" {...text} style={[{ color: palette.onSurfaceVariant }, style]} />
  );
}
