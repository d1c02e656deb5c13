import {
  defaultRangeExtractor,
  measureElement,
  useVirtualizer,
  type Range,
} from '@tanstack/react-virtual';
import { useIsFocused } from 'expo-router';
import {
  useCallback,
  useDeferredValue,
  useLayoutEffect,
  useRef,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { useWindowDimensions } from 'react-native';
import { useRowSlots } from './useRowSlots';
import type { VirtualListProps } from './VirtualList.types';

function getRenderedIndexes(range: Range, pinnedIndex: number): number[] {
  const indexes = defaultRangeExtractor(range);
  if (pinnedIndex === -1 || indexes.includes(pinnedIndex)) return indexes;
  return [...indexes, pinnedIndex].sort((a, b) => a - b);
}

/**
 * Tab order and screen readers follow DOM order, which FlashList's recycling shuffles. This
 * implementation keeps DOM order equal to visual order.
 */
export function VirtualList<Item>({
  items,
  getKey,
  renderItem,
  estimatedItemHeight,
  overscanCount = 2,
  endPadding,
  resetKey,
  reusesRows,
  pinnedKey,
}: VirtualListProps<Item>): ReactElement {
  const scrollRef = useRef<HTMLDivElement>(null);
  const slots = useRowSlots(reusesRows ? items : [], getKey, resetKey);
  const getItemKey = useCallback(
    (index: number) => {
      const item = items[index];
      return item === undefined ? index : (slots.get(getKey(item)) ?? getKey(item));
    },
    [items, getKey, slots],
  );
  // New results show their visible rows first.
  const isSettled = useDeferredValue<string | null | undefined>(resetKey, null) === resetKey;
  const pinnedIndex =
    pinnedKey === undefined ? -1 : items.findIndex((item) => getKey(item) === pinnedKey);
  // eslint-disable-next-line react-hooks/incompatible-library -- No memoized child receives the virtualizer.
  const virtualizer = useVirtualizer({
    count: items.length,
    getItemKey,
    getScrollElement: () => scrollRef.current,
    estimateSize: () => estimatedItemHeight,
    rangeExtractor: useCallback(
      (range: Range) => getRenderedIndexes(range, pinnedIndex),
      [pinnedIndex],
    ),
    // Lets the first render include rows, before the scroll element is measured.
    initialRect: useWindowDimensions(),
    paddingEnd: endPadding,
    overscan: isSettled ? overscanCount : 0,
    // An unfocused screen has `display: none`, so its rows would measure 0 px.
    useCachedMeasurements: !useIsFocused(),
    // Rows in a hidden pane also measure 0 px. Storing that size would shift the scroll offset.
    measureElement: (element, entry, instance) =>
      measureElement(element, entry, instance) ||
      (instance.measurementsCache[instance.indexFromElement(element)]?.size ?? estimatedItemHeight),
  });
  useLayoutEffect(() => {
    if (virtualizer.scrollOffset) virtualizer.scrollToOffset(0);
    // The resize observer would report a reused row's new height one frame late.
    for (const row of virtualizer.elementsCache.values()) {
      if (row.clientHeight)
        virtualizer.resizeItem(virtualizer.indexFromElement(row), row.clientHeight);
    }
  }, [virtualizer, resetKey]);

  return (
    <div ref={scrollRef} style={styles.viewport}>
      <div style={{ ...styles.content, height: virtualizer.getTotalSize() }}>
        {virtualizer.getVirtualItems().map(({ key, index, start }) => {
          const item = items[index];
          return (
            <div
              key={key}
              ref={virtualizer.measureElement}
              data-index={index}
              style={{ ...styles.row, top: start }}
            >
              {item !== undefined && renderItem(item)}
            </div>
          );
        })}
      </div>
    </div>
  );
}

const styles = {
  viewport: { flex: '1 1 0', overflowY: 'auto', contain: 'strict', scrollbarWidth: 'thin' },
  content: { position: 'relative' },
  row: { position: 'absolute', width: '100%' },
} satisfies Record<string, CSSProperties>;
