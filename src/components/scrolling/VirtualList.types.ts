import type { ReactElement } from 'react';

export interface VirtualListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** FlashList recycles a row only for items of the same type. */
  getItemType?: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Web only: sizes the scroll bar until the rows are measured. */
  estimatedItemHeight: number;
  /** Web only: rows rendered beyond each edge. Tab needs a focusable row among them. */
  overscanCount?: number;
  endPadding?: number;
  /** The list scrolls to the top when this value changes. */
  resetKey?: string;
  /** Web only: reuses the mounted rows when `resetKey` changes, as FlashList always does. */
  reusesRows?: boolean;
  /** Web only: the item with this key stays mounted outside the viewport, so it can take focus. */
  pinnedKey?: string;
}
