import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View, type LayoutRectangle, type StyleProp, type ViewStyle } from 'react-native';
import { IconButton } from './IconButton';
import { MenuPopup, type MenuItem } from './MenuPopup';

interface Props {
  label: string;
  items: readonly MenuItem[];
  /** What opens the menu. By default, a button of three dots. */
  trigger?: (open: () => void) => ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Menu({ label, items, trigger, style }: Props): ReactElement {
  const anchor = useRef<View>(null);
  const [state, setState] = useState<{ open: boolean; chosen?: MenuItem }>({ open: false });
  const [anchorLayout, setAnchorLayout] = useState<LayoutRectangle>();

  // An item acts once the focus is back on the trigger, so a dialog that it opens returns there.
  useEffect(() => {
    if (state.open)
      anchor.current?.measureInWindow((x, y, width, height) =>
        setAnchorLayout({ x, y, width, height }),
      );
    else state.chosen?.onPress();
  }, [state]);

  const openMenu = (): void => {
    // The popup is positioned within the window, so an open keyboard could cover it.
    if (Keyboard.isVisible()) Keyboard.dismiss();
    setAnchorLayout(undefined);
    setState({ open: true });
  };

  return (
    <View ref={anchor} collapsable={false} style={style}>
      {trigger ? (
        trigger(openMenu)
      ) : (
        <IconButton icon="dots-vertical" label={label} onPress={openMenu} />
      )}
      {state.open && (
        <MenuPopup
          label={label}
          items={items}
          anchor={anchorLayout}
          onClose={(chosen) => setState({ open: false, chosen })}
        />
      )}
    </View>
  );
}
