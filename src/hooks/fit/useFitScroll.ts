import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import type { AssessmentRow, Coverage } from '../../types/fit.types';
import { useScrollToCard } from '../tailoring/useScrollToCard';

/** A coverage group, or the row of one requirement. */
interface ScrollTarget {
  group?: Coverage;
  requirement?: string;
}

export interface FitScroll extends ReturnType<typeof useScrollToCard> {
  /** Identifies the view that must receive `cardRef`. */
  target: ScrollTarget;
  scrollToGroup: (group: Coverage) => void;
  /** Scrolls to `row` once its coverage has changed, since that moves it to another group. */
  trackRow: (row: AssessmentRow) => void;
}

export function useFitScroll(rows: readonly AssessmentRow[]): FitScroll {
  const [request, setRequest] = useState<{ id: number; target: ScrollTarget }>();
  const [trackedRow, setTrackedRow] = useState<AssessmentRow>();
  const isFocused = useIsFocused();
  const refs = useScrollToCard(request?.id.toString());

  const scrollTo = (target: ScrollTarget): void =>
    setRequest({ id: (request?.id ?? 0) + 1, target });

  const currentRow = rows.find(({ requirement }) => requirement === trackedRow?.requirement);
  if (isFocused && currentRow && currentRow.coverage !== trackedRow?.coverage) {
    setTrackedRow(undefined);
    scrollTo({ requirement: currentRow.requirement });
  }

  return {
    ...refs,
    target: request?.target ?? {},
    scrollToGroup: (group) => scrollTo({ group }),
    trackRow: setTrackedRow,
  };
}
