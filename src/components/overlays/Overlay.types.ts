import type { ReactNode, RefObject } from 'react';
import type { View } from 'react-native';

/** A layer over the whole window that holds the user's attention until it is unmounted. */
export interface OverlayProps {
  label: string;
  /** The view that a phone's screen reader moves to. A browser moves the focus itself. */
  initialFocusRef: RefObject<View | null>;
  onDismiss: () => void;
  children: ReactNode;
}
