import type { ReactNode } from 'react';

/** Shown for as long as it is mounted. */
export interface SheetProps {
  title: string;
  onDismiss: () => void;
  actions: ReactNode;
  children: ReactNode;
}
