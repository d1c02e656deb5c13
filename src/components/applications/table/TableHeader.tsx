import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { toggleSortOrder, type SortOrder } from '@/domain/applications/sorting';
import { usePalette } from '@/styles/theme';
import { Touchable } from '../../controls/Touchable';
import { SelectionMark } from '../bulk/SelectionMark';
import type { TableColumn } from './columns';
import { tableStyles } from './tableStyles';

interface SortProps {
  order: SortOrder;
  onSort: (order: SortOrder) => void;
}

interface Props extends SortProps {
  columns: readonly TableColumn[];
  isAllSelected: boolean;
  onSelectAll: (isSelected: boolean) => void;
}

const ColumnHeader = memo(function ColumnHeader({
  column,
  order,
  onSort,
}: SortProps & { column: TableColumn }): ReactElement {
  const palette = usePalette();
  const isSorted = order.field === column.field;
  const direction = order.isDescending ? 'descending' : 'ascending';
  const color = isSorted ? palette.primary : palette.onSurfaceVariant;
  return (
    <View
      role="columnheader"
      aria-sort={isSorted ? direction : undefined}
      style={[tableStyles.cell, column.style]}
    >
      <Touchable
        onPress={() => onSort(toggleSortOrder(order, column.field))}
        style={[tableStyles.control, styles.button]}
      >
        <Text variant="labelLarge" numberOfLines={1} style={{ color }}>
          {column.label}
        </Text>
        {isSorted && (
          <Icon source={order.isDescending ? 'arrow-down' : 'arrow-up'} size={16} color={color} />
        )}
      </Touchable>
    </View>
  );
});

export function TableHeader({
  columns,
  isAllSelected,
  onSelectAll,
  ...sortProps
}: Props): ReactElement {
  const { elevation, outlineVariant } = usePalette();
  return (
    <View
      role="row"
      aria-rowindex={1}
      style={[tableStyles.row, { backgroundColor: elevation.level2, borderColor: outlineVariant }]}
    >
      <View role="columnheader">
        <Touchable
          role="checkbox"
          aria-label="Select all"
          aria-checked={isAllSelected}
          onPress={() => onSelectAll(!isAllSelected)}
          style={[tableStyles.control, tableStyles.checkbox]}
        >
          <SelectionMark isSelected={isAllSelected} />
        </Touchable>
      </View>
      {columns.map((column) => (
        <ColumnHeader key={column.field} column={column} {...sortProps} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: 2 },
});
