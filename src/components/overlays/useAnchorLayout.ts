import { useEffect, useState, type RefObject } from 'react';
import { useWindowDimensions, type LayoutRectangle, type View } from 'react-native';
import { useKeyboardVisible } from '../../hooks/useKeyboardVisible';

/** Returns the window coordinates of the view in `anchorRef`, or `undefined` until it is measured. */
export function useAnchorLayout(anchorRef: RefObject<View | null>): LayoutRectangle | undefined {
  const [layout, setLayout] = useState<LayoutRectangle>();
  const windowSize = useWindowDimensions();

  // Opening an overlay closes the keyboard, which moves an anchor that is in a footer or a dialog.
  const isKeyboardVisible = useKeyboardVisible();

  useEffect(() => {
    anchorRef.current?.measureInWindow((x, y, width, height) => setLayout({ x, y, width, height }));
  }, [anchorRef, windowSize, isKeyboardVisible]);

  return layout;
}
