import { router, useLocalSearchParams } from 'expo-router';
import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from 'react-native-paper';
import { useWindowClass } from '../../hooks/useWindowClass';
import { arrange } from '../../styles/arrange';
import { maxFontScale, TOUCH_TARGET } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { sameJson } from '../../utils/sameJson';
import { Touchable } from '../controls/Touchable';

export interface Pane {
  /** The value of the route's `view` parameter that selects this pane. */
  key: string;
  label: string;
  content: ReactNode;
}

interface Props {
  main: Pane;
  beside: Pane[];
}

interface PaneTabsProps {
  tabs: Omit<Pane, 'content'>[];
  selectedKey: string | undefined;
}

/** An editor creates its panes anew for each keystroke, so the tabs compare by content. */
const PaneTabs = memo(function PaneTabs({ tabs, selectedKey }: PaneTabsProps): ReactElement {
  const palette = usePalette();
  const selectView = (view: string): void => {
    Keyboard.dismiss();
    router.setParams({ view });
  };
  return (
    <View role="tablist" style={[styles.tabs, { borderColor: palette.outlineVariant }]}>
      {tabs.map(({ key, label }) => (
        <Touchable
          key={key}
          role="tab"
          aria-selected={key === selectedKey}
          onPress={() => selectView(key)}
          style={styles.tab}
        >
          <Text
            variant="titleSmall"
            maxFontSizeMultiplier={maxFontScale.control}
            style={{ color: key === selectedKey ? palette.primary : palette.onSurfaceVariant }}
          >
            {label}
          </Text>
          {key === selectedKey && (
            <View style={[styles.underline, { backgroundColor: palette.primary }]} />
          )}
        </Touchable>
      ))}
    </View>
  );
}, sameJson);

/** Mounts when first visible and then stays mounted, which preserves its scroll offset. */
function LazyPane({ pane, isVisible }: { pane: Pane; isVisible: boolean }): ReactElement {
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) setIsMounted(true);
  return (
    <View
      aria-hidden={!isVisible}
      collapsable={false}
      style={isVisible ? arrange.fill : styles.hidden}
    >
      {isMounted && pane.content}
    </View>
  );
}

/** Two panes side by side on a wide window, and tabs on a narrow one. */
export function Panes({ main, beside }: Props): ReactElement {
  const { view } = useLocalSearchParams<{ view?: string }>();
  const { twoPanes } = useWindowClass();
  const borderColor = usePalette().outlineVariant;
  const tabbedPanes = twoPanes ? beside : [main, ...beside];
  const selected = tabbedPanes.find(({ key }) => key === view) ?? tabbedPanes[0];
  const tabs = tabbedPanes.length > 1 && (
    <PaneTabs
      tabs={tabbedPanes.map(({ key, label }) => ({ key, label }))}
      selectedKey={selected?.key}
    />
  );

  return (
    <View style={arrange.fill}>
      {!twoPanes && tabs}
      <View style={styles.row}>
        <LazyPane pane={main} isVisible={twoPanes || selected === main} />
        <View
          style={[
            selected === main ? styles.hidden : arrange.fill,
            twoPanes && styles.divider,
            { borderColor },
          ]}
          collapsable={false}
        >
          {twoPanes && tabs}
          <View style={arrange.fill}>
            {beside.map((pane) => (
              <LazyPane key={pane.key} pane={pane} isVisible={pane === selected} />
            ))}
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  divider: { borderLeftWidth: StyleSheet.hairlineWidth },
  // `display: 'none'` would destroy the native views on iOS, and their scroll offsets with them.
  hidden: Platform.select<ViewStyle>({
    web: { display: 'none' },
    default: { position: 'absolute', inset: 0, opacity: 0, pointerEvents: 'none' },
  }),
  tabs: { flexDirection: 'row', borderBottomWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  underline: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 3 },
});
