import { useEffect, useMemo, useState } from 'react';
import type { PreviewRow } from '../../domain/importing/tracker/previewRows';
import type { StoredDetails } from '../../domain/importing/tracker/updates/difference';
import {
  addDifferences,
  listDetailsRequests,
} from '../../domain/importing/tracker/updates/rowUpdates';
import { readStoredDetails } from '../../sync/readStoredDetails';
import { useToday } from '../applications/useToday';
import { useOffline } from '../useOffline';

export type ComparisonState = 'loading' | 'ready' | 'failed';

interface RowDifferences {
  rows: PreviewRow[];
  comparison: ComparisonState;
}

/** Compares `matchedRows` with their stored applications, reading the nested records needed. */
export function useRowDifferences(matchedRows: readonly PreviewRow[]): RowDifferences {
  const [detailsById, setDetailsById] = useState<ReadonlyMap<string, StoredDetails>>(new Map());
  const [hasFailed, setHasFailed] = useState(false);
  const requests = useMemo(
    () =>
      listDetailsRequests(matchedRows).filter(({ applicationId, parts }) =>
        parts.some((part) => !detailsById.get(applicationId)?.[part]),
      ),
    [matchedRows, detailsById],
  );

  const isOffline = useOffline();
  useEffect(() => {
    if (requests.length === 0 || isOffline) return;
    readStoredDetails(requests).then(
      (details) => setDetailsById((current) => new Map([...current, ...details])),
      () => setHasFailed(true),
    );
  }, [requests, isOffline]);

  const today = useToday();
  const rows = useMemo(
    () => matchedRows.map((row) => addDifferences(row, detailsById, today)),
    [matchedRows, detailsById, today],
  );
  if (requests.length === 0) return { rows, comparison: 'ready' };
  return { rows, comparison: hasFailed ? 'failed' : 'loading' };
}
