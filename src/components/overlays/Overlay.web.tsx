import { useLayoutEffect, useState, type ReactElement } from 'react';
import { Modal } from 'react-native';
import type { OverlayProps } from './Overlay.types';

/** React Native Web's modal takes the focus, keeps it inside, and closes on Escape. */
export function Overlay({ label, onDismiss, children }: OverlayProps): ReactElement {
  // Noted before mounting, when a field inside has not yet taken the focus for itself.
  const [{ opener, beneath }] = useState(() => ({
    opener: document.activeElement,
    beneath: document.querySelector('[aria-modal]:not([inert])'),
  }));

  useLayoutEffect(() => {
    beneath?.setAttribute('inert', '');
    return () => {
      beneath?.removeAttribute('inert');
      queueMicrotask(() => {
        if (opener instanceof HTMLElement && document.activeElement === document.body)
          opener.focus();
      });
    };
  }, [opener, beneath]);

  return (
    <Modal transparent onRequestClose={onDismiss} aria-label={label}>
      {children}
    </Modal>
  );
}
