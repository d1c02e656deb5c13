import { useMemo, useState } from 'react';
import { findNextUnanswered, sortForAnswering } from '../../domain/fit/answerQueue';
import type { FitRow } from '../../domain/fit/assessFit';

interface QueueState {
  openRequirement?: string;
  /** The open row has no answer. When it gets one, the next row opens. */
  isAwaitingAnswer: boolean;
  /** Stays among the pending rows until the next answer, so that it is easy to change. */
  lastAnswered?: string;
  /** The row to bring into view, and a number that differs for each request. */
  scrollRequest?: { requirement: string; id: number };
}

export interface AnswerQueue extends Pick<QueueState, 'openRequirement' | 'scrollRequest'> {
  pendingRows: FitRow[];
  answeredRows: FitRow[];
  unansweredCount: number;
  toggleRow: (row: FitRow) => void;
}

function createInitialState(rows: readonly FitRow[], requirement: string | undefined): QueueState {
  const requestedRow = rows.find((row) => row.requirement === requirement);
  const row = requestedRow ?? findNextUnanswered(rows);
  return {
    openRequirement: row?.requirement,
    isAwaitingAnswer: !row?.answer,
    scrollRequest: requestedRow && { requirement: requestedRow.requirement, id: 0 },
  };
}

/** Keeps one row open, and moves to the next unanswered row after each answer. */
export function useAnswerQueue(rows: readonly FitRow[], initialRequirement?: string): AnswerQueue {
  const sortedRows = useMemo(() => sortForAnswering(rows), [rows]);
  const [state, setState] = useState(() => createInitialState(sortedRows, initialRequirement));
  const requestScroll = ({ requirement }: FitRow): QueueState['scrollRequest'] => ({
    requirement,
    id: (state.scrollRequest?.id ?? 0) + 1,
  });

  const openRow = sortedRows.find(({ requirement }) => requirement === state.openRequirement);
  if (openRow?.answer && state.isAwaitingAnswer) {
    setState({
      openRequirement: findNextUnanswered(sortedRows, openRow)?.requirement,
      isAwaitingAnswer: true,
      lastAnswered: openRow.requirement,
      scrollRequest: requestScroll(openRow),
    });
  } else if (openRow && !openRow.answer && !state.isAwaitingAnswer) {
    setState({ ...state, isAwaitingAnswer: true, scrollRequest: requestScroll(openRow) });
  }

  const unansweredCount = sortedRows.filter(({ answer }) => !answer).length;
  const isPending = ({ answer, requirement }: FitRow): boolean =>
    !answer || (unansweredCount > 0 && requirement === state.lastAnswered);
  return {
    openRequirement: state.openRequirement,
    scrollRequest: state.scrollRequest,
    pendingRows: sortedRows.filter(isPending),
    answeredRows: rows.filter((row) => sortedRows.includes(row) && !isPending(row)),
    unansweredCount,
    toggleRow: (row) =>
      setState(
        row === openRow
          ? { ...state, openRequirement: undefined }
          : {
              ...state,
              openRequirement: row.requirement,
              isAwaitingAnswer: !row.answer,
              scrollRequest: requestScroll(row),
            },
      ),
  };
}
