import type { ReactNode } from 'react';

/** A layer over the whole window that holds the user's attention until it is unmounted. */
export interface OverlayProps {
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}
