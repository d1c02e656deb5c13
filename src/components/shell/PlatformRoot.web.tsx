import { useEffect, type ReactNode } from 'react';
import type { PlatformRootProps } from './PlatformRoot.types';

export function PlatformRoot({ appearance, children }: PlatformRootProps): ReactNode {
  // Scroll bars, focus rings and autofill follow the app's choice too.
  useEffect(() => {
    document.documentElement.style.colorScheme =
      appearance === 'system' ? 'light dark' : appearance;
  }, [appearance]);
  return children;
}
