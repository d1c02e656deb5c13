import type { ReactNode } from 'react';

export interface PasteTargetProps {
  /** Gets the pasted advert. Returns false to leave the paste to the focused field. */
  onPaste: (input: string) => boolean;
  children: ReactNode;
}
