import { createContext } from 'react';

/** Reports the height of a `BottomToolbar` to its `Screen`. */
export const ToolbarHeightContext = createContext<((height: number) => void) | undefined>(
  undefined,
);
