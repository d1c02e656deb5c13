import { useCallback, useContext, useEffect, useId, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { ToolbarHeightContext } from './toolbarHeightContext';

/** A bar at the bottom of a `Screen`'s content, or of one of its panes. Toasts appear above it. */
export function BottomToolbar(viewProps: Omit<ViewProps, 'onLayout'>): ReactElement {
  const id = useId();
  const setHeights = useContext(ToolbarHeightContext);
  const setHeight = useCallback(
    (height: number) => setHeights?.((heights) => ({ ...heights, [id]: height })),
    [id, setHeights],
  );
  useEffect(() => () => setHeight(0), [setHeight]);
  return (
    <View {...viewProps} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} />
  );
}
