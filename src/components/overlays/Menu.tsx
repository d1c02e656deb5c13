import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { IconButton } from '../controls/IconButton';
import { MenuPopup, type MenuItem } from './MenuPopup';

interface Props {
  label: string;
  items: readonly MenuItem[];
  /** What opens the menu. By default, a button of three dots. */
  trigger?: (open: () => void) => ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Menu({ label, items, trigger, style }: Props): ReactElement {
  const anchorRef = useRef<View>(null);
  const [state, setState] = useState<{ isOpen: boolean; selectedItem?: MenuItem }>({
    isOpen: false,
  });

  // An item acts once the focus is back on the trigger, so a dialog that it opens returns there.
  useEffect(() => {
    state.selectedItem?.onPress();
  }, [state]);

  const openMenu = (): void => setState({ isOpen: true });

  return (
    <View ref={anchorRef} collapsable={false} style={style}>
      {trigger ? (
        trigger(openMenu)
      ) : (
        <IconButton icon="dots-vertical" label={label} onPress={openMenu} />
      )}
      {state.isOpen && (
        <MenuPopup
          label={label}
          items={items}
          anchorRef={anchorRef}
          onClose={(selectedItem) => setState({ isOpen: false, selectedItem })}
        />
      )}
    </View>
  );
}
