import {
  useCallback,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import { ScrollView, type View } from 'react-native';
import { space } from '../../styles/metrics';
import type { ScrollerProps } from './Scroller.types';
import { ScrollToViewContext } from './useScrollIntoView';

/**
 * A scroll view whose buttons work while the keyboard is open, and whose fields scroll into view.
 * iOS does not scroll to a focused multiline input, and neither system includes a field's error.
 */
export function Scroller({ ref, ...scrollViewProps }: ScrollerProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const offsetRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  useImperativeHandle(ref, () => scrollRef.current as ScrollView, []);

  const scrollToView = useCallback(
    (view: View) => {
      if (!contentRef.current) return;
      view.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const minOffset = top + height + space.sm - viewportHeight;
        const maxOffset = Math.max(top - space.sm, 0);
        const offset = Math.min(Math.max(offsetRef.current, minOffset), maxOffset);
        if (offset !== offsetRef.current) scrollRef.current?.scrollTo({ y: offset });
      });
    },
    [viewportHeight],
  );

  return (
    <ScrollToViewContext value={scrollToView}>
      <ScrollView
        ref={scrollRef}
        innerViewRef={contentRef as RefObject<View>}
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onScroll={({ nativeEvent }) => {
          offsetRef.current = nativeEvent.contentOffset.y;
        }}
        {...scrollViewProps}
      />
    </ScrollToViewContext>
  );
}
