import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { buildListRows, type ListRow } from '@/domain/applications/listRows';
import { useWindowClass } from '@/hooks/useWindowClass';
import { arrange } from '@/styles/arrange';
import { FAB_CLEARANCE, space } from '@/styles/metrics';
import { STATUSES } from '@/types/application.types';
import { Scroller } from '../../scrolling/Scroller';
import { VirtualList } from '../../scrolling/VirtualList';
import { GroupHeading } from './GroupHeading';
import { getItemProps } from './itemProps';
import { NoResults } from './NoResults';
import { RoleCard } from './RoleCard';
import { StatusFilter } from './StatusFilter';
import type { TrackerViewProps } from './trackerView.types';

interface Props extends TrackerViewProps {
  /** Rendered beside the cards where there is room, and otherwise above the unfiltered list. */
  upNext: ReactNode;
}

const getRowKey = (row: ListRow): string => row.key;
const getRowType = (row: ListRow): string => row.type;

export function GroupedList({ upNext, ...viewProps }: Props): ReactElement {
  const { search, selection } = viewProps;
  const { groups, status } = search;
  const { twoPanes } = useWindowClass();
  // A selection that starts on a card keeps Up next, so that the card stays under the finger.
  const includeUpNext =
    Boolean(upNext) && !twoPanes && !search.isFiltered && !selection.startedEmpty;
  const rows = useMemo(
    () => buildListRows(groups, status === 'all' ? STATUSES : [status], includeUpNext),
    [groups, status, includeUpNext],
  );

  const renderRow = (row: ListRow): ReactElement => (
    <View style={styles.row}>
      {row.type === 'upNext' && upNext}
      {row.type === 'heading' && <GroupHeading status={row.status} count={row.count} />}
      {row.type === 'card' && <RoleCard {...getItemProps(row.application, viewProps)} />}
    </View>
  );

  return (
    <>
      <StatusFilter search={search} />
      <View style={styles.panes}>
        <View style={arrange.fill}>
          {rows.length === 0 ? (
            <NoResults onReset={search.clearFilters} />
          ) : (
            <VirtualList
              items={rows}
              getKey={getRowKey}
              getItemType={getRowType}
              renderItem={renderRow}
              estimatedItemHeight={116}
              endPadding={FAB_CLEARANCE}
              reusesRows
              resetKey={search.resultsKey}
            />
          )}
        </View>
        {twoPanes && upNext && (
          <View style={styles.sidePane}>
            <Scroller contentContainerStyle={styles.sideContent}>{upNext}</Scroller>
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.sm },
  panes: { flex: 1, flexDirection: 'row' },
  sidePane: { width: 400 },
  sideContent: { padding: space.lg, paddingLeft: space.xs },
});
