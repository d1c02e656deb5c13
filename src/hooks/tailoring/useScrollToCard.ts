import { useEffect, useRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

interface CardScroll {
  scrollRef: RefObject<ScrollView | null>;
  /** For the view that holds all that scrolls. */
  contentRef: RefObject<View | null>;
  cardRef: RefObject<View | null>;
}

/** Brings a card into view, with the keyboard's focus, once for each new `request`. */
export function useScrollToCard(request: string | undefined): CardScroll {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const cardRef = useRef<View>(null);

  useEffect(() => {
    if (!request) return undefined;
    const frame = requestAnimationFrame(() => {
      if (!contentRef.current) return;
      cardRef.current?.focus();
      cardRef.current?.measureLayout(contentRef.current, (_, y) =>
        scrollRef.current?.scrollTo({ y }),
      );
    });
    return () => cancelAnimationFrame(frame);
  }, [request]);

  return { scrollRef, contentRef, cardRef };
}
