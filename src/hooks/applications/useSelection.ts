import { useCallback, useMemo, useState } from 'react';
import type { Application } from '../../types/application.types';

/** `setSelected`, `start` and `stop` keep their identity between renders. */
export interface Selection {
  isActive: boolean;
  /** True if selection mode was entered with `start`. It then lasts while nothing is selected. */
  startedEmpty: boolean;
  /** Includes applications that a filter has hidden since they were selected. */
  applications: Application[];
  isSelected: (id: string) => boolean;
  setSelected: (ids: readonly string[], isSelected: boolean) => void;
  start: () => void;
  stop: () => void;
}

export function useSelection(applications: readonly Application[]): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const [startedEmpty, setStartedEmpty] = useState(false);

  const setSelected = useCallback<Selection['setSelected']>((ids, isSelected) => {
    setSelectedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      for (const id of ids) {
        if (isSelected) nextIds.add(id);
        else nextIds.delete(id);
      }
      return nextIds;
    });
  }, []);

  return {
    isActive: startedEmpty || selectedIds.size > 0,
    startedEmpty,
    applications: useMemo(
      () => applications.filter(({ id }) => selectedIds.has(id)),
      [applications, selectedIds],
    ),
    isSelected: (id) => selectedIds.has(id),
    setSelected,
    start: useCallback(() => setStartedEmpty(true), []),
    stop: useCallback(() => {
      setStartedEmpty(false);
      setSelectedIds(new Set());
    }, []),
  };
}
