import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { contentWidth, space } from '../../styles/metrics';
import { Scroller } from './Scroller';

interface Props {
  children: ReactNode;
}

export function PaneScroller({ children }: Props): ReactElement {
  return <Scroller contentContainerStyle={styles.column}>{children}</Scroller>;
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: contentWidth.readable,
    alignSelf: 'center',
    padding: space.lg,
    gap: space.lg,
  },
});
