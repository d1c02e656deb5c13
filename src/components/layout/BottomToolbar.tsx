import { useContext, useEffect, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { ToolbarHeightContext } from './toolbarHeightContext';

/** A bar at the bottom of a `Screen`'s content. Toasts appear above it. */
export function BottomToolbar(viewProps: Omit<ViewProps, 'onLayout'>): ReactElement {
  const setToolbarHeight = useContext(ToolbarHeightContext);
  useEffect(() => () => setToolbarHeight?.(0), [setToolbarHeight]);
  return (
    <View
      {...viewProps}
      onLayout={({ nativeEvent }) => setToolbarHeight?.(nativeEvent.layout.height)}
    />
  );
}
