import { useRef, type ReactElement, type RefObject } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutRectangle,
  type ScaledSize,
  type ViewStyle,
} from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { arrange } from '../../styles/arrange';
import { radius, space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { Backdrop } from './Backdrop';
import { Overlay } from './Overlay';
import { Touchable } from '../controls/Touchable';
import { useAnchorLayout } from './useAnchorLayout';

export interface MenuItem {
  label: string;
  onPress: () => void;
  icon?: string;
  disabled?: boolean;
  destructive?: boolean;
  /** Ticks the item that is in force. */
  selected?: boolean;
}

interface Props {
  label: string;
  items: readonly MenuItem[];
  anchorRef: RefObject<View | null>;
  onClose: (selectedItem?: MenuItem) => void;
}

const ITEM_HEIGHT = 48;
const MIN_WIDTH = 248;
/** Keeps the menu clear of the status bar and the home bar. */
const WINDOW_MARGIN = 60;

function getMenuPosition(
  anchor: LayoutRectangle,
  window: ScaledSize,
  itemCount: number,
): ViewStyle {
  const width = Math.min(Math.max(anchor.width, MIN_WIDTH), window.width - 2 * space.sm);
  const left = Math.max(space.sm, Math.min(anchor.x, window.width - width - space.sm));
  const below = window.height - anchor.y - anchor.height - WINDOW_MARGIN;
  const above = anchor.y - WINDOW_MARGIN;
  return below >= Math.min(itemCount * ITEM_HEIGHT + 2 * space.sm, above)
    ? { width, left, top: anchor.y + anchor.height, maxHeight: below }
    : { width, left, bottom: window.height - anchor.y, maxHeight: above };
}

export function MenuPopup({ label, items, anchorRef, onClose }: Props): ReactElement {
  const palette = usePalette();
  const window = useWindowDimensions();
  const anchor = useAnchorLayout(anchorRef);
  const firstItemRef = useRef<View>(null);
  const getItemColor = ({ disabled, destructive }: MenuItem): string => {
    if (disabled) return palette.onSurfaceDisabled;
    return destructive ? palette.error : palette.onSurface;
  };

  return (
    <Overlay label={label} initialFocusRef={firstItemRef} onDismiss={() => onClose()}>
      <Backdrop onPress={() => onClose()} />
      <View
        style={[
          styles.menu,
          { backgroundColor: palette.elevation.level2 },
          anchor ? getMenuPosition(anchor, window, items.length) : styles.unmeasured,
        ]}
      >
        <ScrollView role="menu" aria-label={label} keyboardShouldPersistTaps="handled">
          {items.map((item, index) => (
            <Touchable
              key={index}
              ref={index === 0 ? firstItemRef : undefined}
              role="menuitem"
              aria-current={item.selected}
              disabled={item.disabled}
              onPress={() => onClose(item)}
              style={styles.item}
            >
              {item.icon && <Icon source={item.icon} size={22} color={getItemColor(item)} />}
              <Text variant="bodyLarge" style={[arrange.fill, { color: getItemColor(item) }]}>
                {item.label}
              </Text>
              {item.selected && <Icon source="check" size={20} color={palette.primary} />}
            </Touchable>
          ))}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  menu: {
    position: 'absolute',
    paddingVertical: space.sm,
    borderRadius: radius.panel,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.24)',
  },
  unmeasured: { opacity: 0 },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: ITEM_HEIGHT,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
});
