import { router } from 'expo-router';
import { useMemo } from 'react';
import {
  buildImportBatches,
  describeImport,
  planImport,
  type ImportPlan,
} from '../../domain/importing/tracker/importPlan';
import type { OpenTracker } from '../../domain/importing/tracker/openTracker';
import { selectRows, type PreviewDraft } from '../../domain/importing/tracker/previewDraft';
import {
  buildPreviewRows,
  isIncomplete,
  type PreviewRow,
} from '../../domain/importing/tracker/previewRows';
import { getOpenQuestions } from '../../domain/importing/tracker/questions';
import type { TrackerReading } from '../../domain/importing/tracker/rows/readRows';
import { parseStatusCode } from '../../domain/importing/tracker/statuses/statusCodes';
import { collections } from '../../domain/records/collections';
import type { Application } from '../../types/application.types';
import { today } from '../../utils/days';
import { countOf } from '../../utils/text';
import { confirm, notify } from '../feedback';
import { useBatchSave, type BatchSaver } from '../useBatchSave';
import { useLatestRef } from '../useLatestRef';
import { useRowDifferences, type ComparisonState } from './useRowDifferences';
import { useSnapshotWhile } from './useSnapshotWhile';
import { deleteTrackerDraft, useTrackerDraft, type TrackerDraftState } from './useTrackerDraft';

interface Options {
  tracker: OpenTracker;
  fileName: string;
  applications: readonly Application[];
  onClose: () => void;
}

export interface TrackerPreviewState extends TrackerDraftState {
  reading: TrackerReading;
  /** A question about columns, dates or statuses is unanswered. `rows` is empty until it is. */
  hasOpenQuestion: boolean;
  rows: PreviewRow[];
  comparison: ComparisonState;
  plan: ImportPlan;
  /** `ids` are those of rows and of their differences. */
  setSelected: (ids: readonly string[], isSelected: boolean) => void;
  saver: BatchSaver;
  isSaving: boolean;
  importRows: () => void;
  restartImport: () => void;
}

function useReading(tracker: OpenTracker, draft: PreviewDraft): TrackerReading {
  const { columns, statusCodes, dayOrder, yearEnd, defaultStatus } = draft;
  return useMemo(() => {
    const statusesByWord = new Map(statusCodes.map(([key, code]) => [key, parseStatusCode(code)]));
    return tracker.read({ columns, statusesByWord, dayOrder, yearEnd, defaultStatus }, today());
  }, [tracker, columns, statusCodes, dayOrder, yearEnd, defaultStatus]);
}

/** A new row is selected by default. An explicit selection would outlast its becoming a duplicate. */
function omitDefaultSelections(draft: PreviewDraft, rows: readonly PreviewRow[]): PreviewDraft {
  const newRowIds = new Set(
    rows.filter((row) => row.duplicateOf === undefined).map(({ id }) => id),
  );
  const entries = Object.entries(draft.selection).filter(
    ([id, isSelected]) => !(isSelected && newRowIds.has(id)),
  );
  return { ...draft, selection: Object.fromEntries(entries) };
}

function confirmOmission(rowCount: number): Promise<boolean> {
  return confirm({
    title: `Leave out ${countOf(rowCount, 'row')}?`,
    message: 'A row that still needs a job title, an employer or a date can’t be imported.',
    confirmLabel: 'Import the rest',
    cancelLabel: 'Go back',
  });
}

function confirmDoubts(rowCount: number): Promise<boolean> {
  return confirm({
    title: `${countOf(rowCount, 'row')} may be wrong`,
    message: 'A status or a date is in doubt. You will find the reasons under “To check”.',
    confirmLabel: 'Import as shown',
    cancelLabel: 'Go back',
  });
}

function confirmRestart(): Promise<boolean> {
  return confirm({
    title: 'Start again?',
    message: 'The corrections that you made to this file’s preview will be lost.',
    confirmLabel: 'Start again',
    destructive: true,
  });
}

export function useTrackerPreview({
  tracker,
  fileName,
  applications,
  onClose,
}: Options): TrackerPreviewState {
  const draftState = useTrackerDraft(fileName, tracker.columns);
  const { draft, updateDraft, isEdited } = draftState;
  const { rowEdits, defaults, selection } = draft;
  const saver = useBatchSave('import', [collections.applications]);
  const isSaving = saver.progress !== undefined;
  const stored = useSnapshotWhile(isSaving, applications);

  const reading = useReading(tracker, draft);
  const hasOpenQuestion = getOpenQuestions(reading, draft).length > 0;
  const matchedRows = useMemo(
    () =>
      hasOpenQuestion
        ? []
        : buildPreviewRows(reading.rows, { rowEdits, defaults }, stored, today()),
    [hasOpenQuestion, reading, rowEdits, defaults, stored],
  );
  const { rows, comparison } = useRowDifferences(matchedRows);
  const plan = planImport(rows, selection);
  const planRef = useLatestRef(plan);

  const importRows = async (): Promise<void> => {
    const incompleteCount = rows.filter(isIncomplete).length;
    if (incompleteCount > 0 && !(await confirmOmission(incompleteCount))) return;
    if (plan.doubtfulCount > 0 && !(await confirmDoubts(plan.doubtfulCount))) return;
    const currentPlan = planRef.current;
    saver.save(buildImportBatches(currentPlan, selection, new Date()), () => {
      if (isEdited) deleteTrackerDraft();
      notify(describeImport(currentPlan));
      router.dismissTo('/applications');
    });
  };

  const restartImport = async (): Promise<void> => {
    if (isEdited) {
      if (!(await confirmRestart())) return;
      deleteTrackerDraft();
    }
    router.setParams({ view: undefined });
    onClose();
  };

  return {
    ...draftState,
    reading,
    hasOpenQuestion,
    rows,
    comparison,
    plan,
    setSelected: (ids, isSelected) =>
      updateDraft((current) => omitDefaultSelections(selectRows(current, ids, isSelected), rows)),
    saver,
    isSaving,
    importRows: () => void importRows(),
    restartImport: () => void restartImport(),
  };
}
