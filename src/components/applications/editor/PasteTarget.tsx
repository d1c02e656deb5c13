import type { ReactNode } from 'react';
import type { PasteTargetProps } from './PasteTarget.types';

/** A phone has no paste event. */
export function PasteTarget({ children }: PasteTargetProps): ReactNode {
  return children;
}
