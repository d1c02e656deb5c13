import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { buildListRows, type ListRow } from '@/domain/applications/listRows';
import { getUpNextSteps } from '@/domain/applications/upNext';
import { FAB_CLEARANCE, space } from '@/styles/metrics';
import { STATUSES, type Application } from '@/types/application.types';
import { VirtualList } from '../../scrolling/VirtualList';
import { UpNext } from '../steps/UpNext';
import { GroupHeading } from './GroupHeading';
import { NoResults } from './NoResults';
import { RoleCard } from './RoleCard';
import { StatusFilter, type StatusFilterValue } from './StatusFilter';
import type { TrackerViewProps } from './trackerView.types';

interface Props extends TrackerViewProps {
  applications: readonly Application[];
}

const getRowKey = (row: ListRow): string => row.key;
const getRowType = (row: ListRow): string => row.type;

export function GroupedList({
  applications,
  search,
  cardFocus,
  today,
  onMove,
}: Props): ReactElement {
  const { groups, query, order } = search;
  const [filter, setFilter] = useState<StatusFilterValue>('all');
  const steps = useMemo(() => getUpNextSteps(applications, today), [applications, today]);
  const includeUpNext = steps.length > 0 && filter === 'all' && query.trim() === '';
  const rows = useMemo(
    () => buildListRows(groups, filter === 'all' ? STATUSES : [filter], includeUpNext),
    [groups, filter, includeUpNext],
  );

  const renderRow = (row: ListRow): ReactElement => (
    <View style={styles.row}>
      {row.type === 'upNext' && <UpNext steps={steps} today={today} onMove={onMove} />}
      {row.type === 'heading' && <GroupHeading status={row.status} count={row.count} />}
      {row.type === 'card' && (
        <RoleCard
          application={row.application}
          today={today}
          onMove={onMove}
          chipRef={cardFocus.getChipRef(row.application.id)}
        />
      )}
    </View>
  );

  const clearFilters = (): void => {
    setFilter('all');
    search.setQuery('');
  };

  return (
    <>
      <StatusFilter search={search} value={filter} onChange={setFilter} />
      {rows.length === 0 ? (
        <NoResults onReset={clearFilters} />
      ) : (
        <VirtualList
          items={rows}
          getKey={getRowKey}
          getItemType={getRowType}
          renderItem={renderRow}
          estimatedItemHeight={116}
          endPadding={FAB_CLEARANCE}
          resetKey={[filter, order, query].join()}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.sm },
});
