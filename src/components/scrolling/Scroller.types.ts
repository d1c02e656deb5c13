import type { Ref } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

export interface ScrollerProps extends Omit<
  ScrollViewProps,
  'onLayout' | 'onContentSizeChange' | 'onScroll'
> {
  ref?: Ref<ScrollView>;
}
