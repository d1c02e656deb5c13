import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radius, space } from '@/styles/metrics';
import { usePalette } from '@/styles/theme';
import type { Application } from '@/types/application.types';
import { VirtualList } from '../../scrolling/VirtualList';
import { getItemProps } from '../list/itemProps';
import { NoResults } from '../list/NoResults';
import { StatusFilter } from '../list/StatusFilter';
import type { TrackerViewProps } from '../list/trackerView.types';
import { getTableColumns } from './columns';
import { TableBody } from './TableBody';
import { FIRST_ARIA_ROW_INDEX } from './TableBody.types';
import { TableHeader } from './TableHeader';
import { TableRow } from './TableRow';
import { ROW_HEIGHT } from './tableStyles';

const getApplicationId = ({ id }: Application): string => id;

export function ApplicationTable(viewProps: TrackerViewProps): ReactElement {
  const { search, selection } = viewProps;
  const { results } = search;
  const borderColor = usePalette().outlineVariant;
  const { width } = useWindowDimensions();
  const columns = useMemo(() => getTableColumns(width), [width]);
  const rowIds = useMemo(() => results.map(getApplicationId), [results]);
  const [focusedId, setFocusedId] = useState('');
  const tabStopId = rowIds.includes(focusedId) ? focusedId : rowIds[0];

  const renderRow = (application: Application): ReactElement => (
    <TableRow
      {...getItemProps(application, viewProps)}
      columns={columns}
      ariaRowIndex={rowIds.indexOf(application.id) + FIRST_ARIA_ROW_INDEX}
      isTabStop={application.id === tabStopId}
    />
  );

  return (
    <>
      <StatusFilter search={search} />
      {results.length === 0 ? (
        <NoResults onReset={search.clearFilters} />
      ) : (
        <View
          role="table"
          aria-label="Applications"
          aria-rowcount={results.length + 1}
          style={[styles.table, { borderColor }]}
        >
          <TableHeader
            columns={columns}
            order={search.order}
            onSort={search.setOrder}
            isAllSelected={rowIds.every(selection.isSelected)}
            onSelectAll={(isSelected) => selection.setSelected(rowIds, isSelected)}
          />
          <TableBody
            rowIds={rowIds}
            onFocusRow={setFocusedId}
            onSelectRows={(ids) => selection.setSelected(ids, true)}
          >
            <VirtualList
              items={results}
              getKey={getApplicationId}
              renderItem={renderRow}
              estimatedItemHeight={ROW_HEIGHT + StyleSheet.hairlineWidth}
              overscanCount={1}
              reusesRows
              resetKey={search.resultsKey}
              pinnedKey={tabStopId}
            />
          </TableBody>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  table: {
    flex: 1,
    marginHorizontal: space.lg,
    marginBottom: space.md,
    borderWidth: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
});
