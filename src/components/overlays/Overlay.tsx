import { useEffect, useLayoutEffect, type ReactElement } from 'react';
import { AccessibilityInfo, BackHandler, Keyboard, StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import { useOverlayStack } from '../../hooks/useOverlayStack';
import { KeyboardAvoider } from '../scrolling/KeyboardAvoider';
import { FadeIn } from './FadeIn';
import type { OverlayProps } from './Overlay.types';

/** Renders in a portal, because overlays stack and iOS presents only one sibling modal at a time. */
export function Overlay({ initialFocusRef, onDismiss, children }: OverlayProps): ReactElement {
  const { isTopmost } = useOverlayStack();

  // The portal mounts `children` after this effect, so their `autoFocus` still works.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    if (!isTopmost) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [isTopmost, onDismiss]);

  const moveScreenReaderFocus = (): void => {
    if (initialFocusRef.current)
      AccessibilityInfo.sendAccessibilityEvent(initialFocusRef.current, 'focus');
  };

  return (
    <Portal>
      <FadeIn onEnd={moveScreenReaderFocus}>
        <KeyboardAvoider
          aria-hidden={!isTopmost}
          collapsable={false}
          onAccessibilityEscape={onDismiss}
          style={StyleSheet.absoluteFill}
        >
          {children}
        </KeyboardAvoider>
      </FadeIn>
    </Portal>
  );
}
