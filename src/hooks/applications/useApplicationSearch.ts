import { useMemo, useState } from 'react';
import type { Clock } from '../../domain/applications/clock';
import { groupByStatus, type StatusGroups } from '../../domain/applications/groups';
import { filterByLabels, type LabelFilter } from '../../domain/applications/labelFilter';
import { searchApplications } from '../../domain/applications/search';
import {
  DEFAULT_SORT_ORDER,
  sortApplications,
  type SortOrder,
} from '../../domain/applications/sorting';
import type { Application, Status } from '../../types/application.types';

export interface ApplicationSearch {
  query: string;
  setQuery: (query: string) => void;
  labelFilter: LabelFilter;
  setLabelFilter: (filter: LabelFilter) => void;
  status: Status | 'all';
  setStatus: (status: Status | 'all') => void;
  order: SortOrder;
  setOrder: (order: SortOrder) => void;
  clearFilters: () => void;
  isFiltered: boolean;
  /** The applications that match `query` and `labelFilter`, sorted by `order`. */
  groups: StatusGroups;
  matchCount: number;
  /** Those of `groups` that also match `status`. */
  results: readonly Application[];
  /** Changes with any filter or the order. */
  resultsKey: string;
}

/** With `ignoresStatus`, for the board, the status filter has no effect. */
export function useApplicationSearch(
  applications: readonly Application[],
  clock: Clock,
  { ignoresStatus }: { ignoresStatus: boolean },
): ApplicationSearch {
  const [query, setQuery] = useState('');
  const [labelFilter, setLabelFilter] = useState<LabelFilter>({});
  const [selectedStatus, setStatus] = useState<Status | 'all'>('all');
  const [order, setOrder] = useState(DEFAULT_SORT_ORDER);
  const status = ignoresStatus ? 'all' : selectedStatus;

  // Sorting precedes filtering, so that a keystroke does not sort again.
  const sorted = useMemo(
    () => sortApplications(applications, order, clock),
    [applications, order, clock],
  );
  const labelled = useMemo(() => filterByLabels(sorted, labelFilter), [sorted, labelFilter]);
  const matches = useMemo(() => searchApplications(labelled, query), [labelled, query]);
  const groups = useMemo(() => groupByStatus(matches), [matches]);

  const clearFilters = (): void => {
    setQuery('');
    setLabelFilter({});
    setStatus('all');
  };

  return {
    query,
    setQuery,
    labelFilter,
    setLabelFilter,
    status,
    setStatus,
    order,
    setOrder,
    clearFilters,
    isFiltered: status !== 'all' || query.trim() !== '' || Object.values(labelFilter).some(Boolean),
    groups,
    matchCount: matches.length,
    results: status === 'all' ? matches : groups[status],
    resultsKey: JSON.stringify([query, labelFilter, status, order]),
  };
}
