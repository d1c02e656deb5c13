import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/metrics';
import { VirtualList } from '../scrolling/VirtualList';

interface Props<Row> {
  header: ReactNode;
  rows: readonly Row[];
  getRowKey: (row: Row) => string;
  renderRow: (row: Row, index: number) => ReactNode;
}

type ListItem<Row> = { key: string } & (
  { type: 'header' } | { type: 'row'; row: Row; index: number }
);

const ESTIMATED_ROW_HEIGHT = 88;

function getItemKey(item: ListItem<unknown>): string {
  return item.key;
}

function getItemType(item: ListItem<unknown>): string {
  return item.type;
}

/** A virtualised list of an import's rows, under a header that scrolls with them. */
export function PreviewList<Row>({ header, rows, getRowKey, renderRow }: Props<Row>): ReactElement {
  const items = useMemo(
    (): ListItem<Row>[] => [
      { key: 'header', type: 'header' },
      ...rows.map((row, index) => ({ key: getRowKey(row), type: 'row' as const, row, index })),
    ],
    [rows, getRowKey],
  );
  return (
    <VirtualList
      items={items}
      getKey={getItemKey}
      getItemType={getItemType}
      estimatedItemHeight={ESTIMATED_ROW_HEIGHT}
      endPadding={space.lg}
      renderItem={(item) =>
        item.type === 'row' ? (
          <View style={styles.row}>{renderRow(item.row, item.index)}</View>
        ) : (
          <View style={styles.header}>{header}</View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.lg, paddingTop: space.lg, gap: space.md },
  row: { paddingLeft: space.md, paddingRight: space.sm, paddingVertical: space.xs },
});
