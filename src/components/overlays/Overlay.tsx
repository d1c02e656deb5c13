import { useEffect, useLayoutEffect, type ReactElement } from 'react';
import { BackHandler, Keyboard, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useOverlayStack } from '../../hooks/useOverlayStack';
import { FadeIn } from './FadeIn';
import type { OverlayProps } from './Overlay.types';

/** Renders in a portal, because overlays stack and iOS presents only one sibling modal at a time. */
export function Overlay({ label, onDismiss, children }: OverlayProps): ReactElement {
  const { isTopmost } = useOverlayStack();
  useAnnouncement(label);

  // KeyboardAvoidingView ignores a keyboard that was open before it mounted. The portal mounts
  // `children` after this effect, so `autoFocus` still works.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    if (!isTopmost) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [isTopmost, onDismiss]);

  return (
    <Portal>
      <FadeIn>
        <KeyboardAvoidingView
          behavior="padding"
          aria-hidden={!isTopmost}
          collapsable={false}
          onAccessibilityEscape={onDismiss}
          style={StyleSheet.absoluteFill}
        >
          {children}
        </KeyboardAvoidingView>
      </FadeIn>
    </Portal>
  );
}
