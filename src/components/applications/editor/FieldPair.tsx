import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/styles/metrics';

interface Props {
  children: ReactNode;
}

/** Lays out two fields in a row, and wraps them in a narrow window. */
export function FieldPair({ children }: Props): ReactElement {
  return (
    <View style={styles.pair}>
      {Children.map(children, (field) => field && <View style={styles.cell}>{field}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.lg },
  cell: { flexGrow: 1, flexBasis: 260 },
});
