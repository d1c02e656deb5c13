import { useState, type ComponentProps, type ReactElement, type Ref } from 'react';
import { Platform, ScrollView } from 'react-native';

type Props = Omit<ComponentProps<typeof ScrollView>, 'onLayout' | 'onContentSizeChange'> & {
  ref?: Ref<ScrollView>;
};

/** A scroll view whose buttons work under an open keyboard, and which Tab reaches when it overflows. */
export function Scroller(props: Props): ReactElement {
  const [height, setHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      tabIndex={Platform.OS === 'web' && contentHeight > height + 1 ? 0 : undefined}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onContentSizeChange={(_, measured) => setContentHeight(measured)}
      {...props}
    />
  );
}
