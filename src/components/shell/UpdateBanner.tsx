import type { ReactNode } from 'react';

/** The phone app is updated by its store. */
export function UpdateBanner(): ReactNode {
  return null;
}
