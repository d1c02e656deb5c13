import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { usePalette } from '../../styles/theme';

interface Props {
  onPress: () => void;
  dimmed?: boolean;
}

/** Catches a tap beside a dialog or menu. It is no Pressable, which would draw the focus. */
export function Backdrop({ onPress, dimmed }: Props): ReactElement {
  const palette = usePalette();
  const tap = Platform.select<object>({
    web: { onClick: onPress },
    default: { onStartShouldSetResponder: () => true, onResponderRelease: onPress },
  });
  return (
    <View
      {...tap}
      style={[StyleSheet.absoluteFill, dimmed && { backgroundColor: palette.backdrop }]}
    />
  );
}
