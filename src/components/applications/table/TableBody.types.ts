import type { ReactNode } from 'react';

/** `aria-rowindex` counts from 1, and the header is a row. */
export const FIRST_ARIA_ROW_INDEX = 2;

export interface TableBodyProps {
  rowIds: readonly string[];
  /** Must mount the row with `id`, also if it is outside the viewport. */
  onFocusRow: (id: string) => void;
  onSelectRows: (ids: readonly string[]) => void;
  children: ReactNode;
}
