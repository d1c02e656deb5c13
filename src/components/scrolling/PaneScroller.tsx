import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { contentWidth, space } from '../../styles/metrics';
import { Scroller } from './Scroller';

interface Props {
  children: ReactNode;
}

export function PaneScroller({ children }: Props): ReactElement {
  return (
    <Scroller style={styles.viewport} contentContainerStyle={styles.column}>
      {children}
    </Scroller>
  );
}

const styles = StyleSheet.create({
  // As a flex item, the whole column would be laid out again after every keystroke.
  viewport: Platform.select<object>({ web: { display: 'block' }, default: {} }),
  column: {
    width: '100%',
    maxWidth: contentWidth.readable,
    marginHorizontal: 'auto',
    padding: space.lg,
    gap: space.lg,
  },
});
