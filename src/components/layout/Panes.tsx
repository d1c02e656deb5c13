import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useWindowClass } from '../../hooks/useWindowClass';
import { arrange } from '../../styles/arrange';
import { TOUCH_TARGET } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { Touchable } from './Touchable';

export interface Pane {
  /** The route's `view` parameter while this pane is chosen. */
  key: string;
  label: string;
  content: ReactNode;
}

interface Props {
  main: Pane;
  beside: Pane[];
}

function PaneTabs({ panes, chosen }: { panes: Pane[]; chosen: Pane | undefined }): ReactElement {
  const palette = usePalette();
  const choose = (view: string): void => {
    Keyboard.dismiss();
    router.setParams({ view });
  };
  return (
    <View role="tablist" style={[styles.tabs, { borderColor: palette.outlineVariant }]}>
      {panes.map((pane) => (
        <Touchable
          key={pane.key}
          role="tab"
          aria-selected={pane === chosen}
          onPress={() => choose(pane.key)}
          style={styles.tab}
        >
          <Text
            variant="titleSmall"
            style={{ color: pane === chosen ? palette.primary : palette.onSurfaceVariant }}
          >
            {pane.label}
          </Text>
          {pane === chosen && (
            <View style={[styles.underline, { backgroundColor: palette.primary }]} />
          )}
        </Touchable>
      ))}
    </View>
  );
}

/** Two panes side by side on a wide window, and tabs on a narrow one. The main pane stays mounted. */
export function Panes({ main, beside }: Props): ReactElement {
  const { view } = useLocalSearchParams<{ view?: string }>();
  const { twoPanes } = useWindowClass();
  const borderColor = usePalette().outlineVariant;
  const tabbed = twoPanes ? beside : [main, ...beside];
  const chosen = tabbed.find(({ key }) => key === view) ?? tabbed[0];
  const tabs = tabbed.length > 1 && <PaneTabs panes={tabbed} chosen={chosen} />;

  return (
    <View style={[arrange.fill, twoPanes && styles.sideBySide]}>
      {!twoPanes && tabs}
      <View style={twoPanes || chosen === main ? arrange.fill : styles.hidden}>{main.content}</View>
      {chosen !== main && (
        <View style={[arrange.fill, twoPanes && styles.divided, { borderColor }]}>
          {twoPanes && tabs}
          {chosen?.content}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  divided: { borderLeftWidth: StyleSheet.hairlineWidth },
  hidden: { display: 'none' },
  tabs: { flexDirection: 'row', borderBottomWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  underline: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 3 },
});
