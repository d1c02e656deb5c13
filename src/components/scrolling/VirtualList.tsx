import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import type { VirtualListProps } from './VirtualList.types';

// FlashList anchors the visible rows by default, which would hide a newly inserted first row.
const NO_SCROLL_ANCHORING = { disabled: true };

/** A scrolling list that renders only the rows in the viewport. */
export function VirtualList<Item>({
  items,
  getKey,
  getItemType,
  renderItem,
  endPadding,
  resetKey,
}: VirtualListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [resetKey]);
  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={getKey}
      getItemType={getItemType}
      renderItem={({ item }) => renderItem(item)}
      contentContainerStyle={{ paddingBottom: endPadding }}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
