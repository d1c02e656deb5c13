import { useEffect, type ReactElement } from 'react';
import { BackHandler, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import type { OverlayProps } from './Overlay.types';

/** A portal, because iOS presents only one native modal at a time and a dialog may raise a question. */
export function Overlay({ onDismiss, children }: OverlayProps): ReactElement {
  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => back.remove();
  }, [onDismiss]);

  return (
    <Portal>
      <KeyboardAvoidingView
        behavior="padding"
        style={StyleSheet.absoluteFill}
        accessibilityViewIsModal
        onAccessibilityEscape={onDismiss}
      >
        {children}
      </KeyboardAvoidingView>
    </Portal>
  );
}
