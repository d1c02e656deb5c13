import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import type { ScrollerProps } from './Scroller.types';

/** A scroll view that is a tab stop while its content overflows. */
export function Scroller(props: ScrollerProps): ReactElement {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      tabIndex={contentHeight > viewportHeight + 1 ? 0 : undefined}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      onContentSizeChange={(_, height) => setContentHeight(height)}
      {...props}
    />
  );
}
