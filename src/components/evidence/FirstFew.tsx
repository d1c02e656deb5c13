import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { space } from '../../styles/metrics';
import { Button } from '../controls/Button';

interface Props<Item> {
  items: readonly Item[];
  count: number;
  style?: StyleProp<ViewStyle>;
  children: (item: Item) => ReactNode;
}

const STEP = 50;

/** The start of a list, with a button for more. */
export function FirstFew<Item>({ items, count, style, children }: Props<Item>): ReactElement {
  const [shown, setShown] = useState(count);
  // A button for one more would take as much room as the item.
  const hidden = items.length > shown + 1 ? items.length - shown : 0;
  return (
    <View>
      <View style={style}>{items.slice(0, items.length - hidden).map(children)}</View>
      {items.length > count + 1 && (
        <Button style={styles.more} onPress={() => setShown(hidden > 0 ? shown + STEP : count)}>
          {hidden > 0 ? `Show ${Math.min(hidden, STEP)} more` : 'Show fewer'}
        </Button>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  more: { alignSelf: 'flex-start', marginLeft: -space.md },
});
