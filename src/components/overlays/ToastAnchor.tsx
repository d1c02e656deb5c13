import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { setToastOffset } from '../../hooks/feedback';

interface Props {
  /** The height at the bottom of the parent view that the toast must not cover. */
  bottomInset: number;
}

/** Positions the toast in the focused screen's content area: above its footer, tab bar and keyboard. */
export function ToastAnchor({ bottomInset }: Props): ReactElement {
  const anchorRef = useRef<View>(null);
  const isFocused = useIsFocused();
  const windowHeight = useWindowDimensions().height;

  const updateOffset = useCallback(() => {
    if (!isFocused) return;
    anchorRef.current?.measureInWindow((_left, top, _width, height) => {
      // The website measures asynchronously, and a screen that was hidden meanwhile has no height.
      if (height > 0) setToastOffset(windowHeight - top - height + bottomInset);
    });
  }, [isFocused, windowHeight, bottomInset]);
  useEffect(updateOffset, [updateOffset]);

  return <View ref={anchorRef} onLayout={updateOffset} style={styles.anchor} />;
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', top: 0, bottom: 0, width: 1, pointerEvents: 'none' },
});
