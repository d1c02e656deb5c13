import { useMemo, useState } from 'react';
import { groupByStatus, type StatusGroups } from '../../domain/applications/groups';
import { searchApplications } from '../../domain/applications/search';
import { sortApplications, type SortOrder } from '../../domain/applications/sorting';
import type { Application } from '../../types/application.types';

export interface ApplicationSearch {
  query: string;
  setQuery: (query: string) => void;
  order: SortOrder;
  setOrder: (order: SortOrder) => void;
  /** The applications that match `query`, sorted by `order`. */
  groups: StatusGroups;
  matchCount: number;
}

export function useApplicationSearch(
  applications: readonly Application[],
  today: string,
): ApplicationSearch {
  const [query, setQuery] = useState('');
  const [order, setOrder] = useState<SortOrder>('latest');
  // Sorting precedes filtering, so that a keystroke does not sort again.
  const sorted = useMemo(
    () => sortApplications(applications, order, today),
    [applications, order, today],
  );
  const matches = useMemo(() => searchApplications(sorted, query), [sorted, query]);
  const groups = useMemo(() => groupByStatus(matches), [matches]);
  return { query, setQuery, order, setOrder, groups, matchCount: matches.length };
}
