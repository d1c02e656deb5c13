import { useCallback, useEffect, useMemo, useState } from 'react';
import { planImport } from '../../domain/importing/career/preview/careerChanges';
import type {
  CareerImportDraft,
  CareerPreview,
  StoredCareer,
} from '../../domain/importing/career/preview/careerPreview';
import { packBatches } from '../../domain/records/batches';
import { getDefaultCvName } from '../../domain/cv/names';
import { buildFirstCv } from '../../domain/importing/career/preview/firstCv';
import {
  countSelectedItems,
  describeSelection,
} from '../../domain/importing/career/preview/previewGroups';
import { rebasePreview } from '../../domain/importing/career/preview/rebasePreview';
import { findUpdates, type Update } from '../../domain/importing/career/preview/updates';
import { insertRecord } from '../../domain/records/changes';
import { collections } from '../../domain/records/collections';
import { newId } from '../../services/device/newId';
import { getLocalSettings } from '../../services/locale/localSettings';
import { useCvSummaries } from '../cv/useCvSummaries';
import { confirm, dismissToast, notify } from '../feedback';
import { useBatchSave, type BatchSaver } from '../useBatchSave';
import { deleteImportDraft, writeImportDraft } from '../../sync/careerImportDraft';
import { deletePastedCv } from './usePastedCv';
import { useSnapshotWhile } from './useSnapshotWhile';

export interface ImportResult {
  itemCount: number;
  /** Such as `2 jobs`. */
  labels: string[];
  firstCvId?: string;
}

type PreviewEdit = (preview: CareerPreview) => CareerPreview;

export interface CareerPreviewState {
  preview: CareerPreview;
  updates: Update[];
  /** With `undoMessage`, a snackbar offers to take the edit back. */
  updatePreview: (edit: PreviewEdit, undoMessage?: string) => void;
  /** The file is a CV, and the account has none yet. */
  offersFirstCv: boolean;
  saver: BatchSaver;
  saveSelection: () => void;
  /** Set once the selection is saved. */
  result?: ImportResult;
  /** Asks for confirmation if the preview was edited, then calls `onDiscarded`. */
  discardPreview: () => void;
}

const START_AGAIN_QUESTION = {
  title: 'Start again?',
  message: 'The changes that you made to this preview will be lost.',
  confirmLabel: 'Start again',
  destructive: true,
};

/** Holds an editable preview that follows `currentCareer`. An edited one is stored as a draft. */
export function useCareerPreview(
  initialDraft: CareerImportDraft,
  currentCareer: StoredCareer,
  onDiscarded: () => void,
): CareerPreviewState {
  const [{ draft }, setHistory] = useState({ draft: initialDraft, undoDraft: initialDraft });
  const [result, setResult] = useState<ImportResult>();
  const [firstCvId] = useState(newId);
  const hasNoCv = useCvSummaries().value?.length === 0;
  const saver = useBatchSave('import', [
    collections.profile,
    collections.evidence,
    collections.cvSummaries,
  ]);
  const { profile, evidence } = useSnapshotWhile(saver.progress !== undefined, currentCareer);
  const stored = useMemo(() => ({ profile, evidence }), [profile, evidence]);

  useEffect(() => {
    if (draft.isEdited) writeImportDraft(draft);
  }, [draft]);

  const preview = useMemo(() => rebasePreview(draft.preview, stored), [draft.preview, stored]);
  const updates = useMemo(() => findUpdates(preview, stored), [preview, stored]);
  const offersFirstCv = hasNoCv && preview.outline !== undefined;

  const updatePreview = useCallback<CareerPreviewState['updatePreview']>(
    (edit, undoMessage) => {
      setHistory((history) => ({
        draft: {
          ...history.draft,
          preview: edit(rebasePreview(history.draft.preview, stored)),
          isEdited: true,
        },
        undoDraft: undoMessage ? { ...history.draft, isEdited: true } : history.undoDraft,
      }));
      const undoEdit = (): void => setHistory(({ undoDraft }) => ({ draft: undoDraft, undoDraft }));
      if (undoMessage) notify(undoMessage, { label: 'Undo', onPress: undoEdit });
      // Undoing an earlier edit would lose this one.
      else dismissToast();
    },
    [stored],
  );

  const saveSelection = (): void => {
    const { changes, career } = planImport(preview, stored, new Date());
    const cvFields = {
      id: firstCvId,
      name: getDefaultCvName(career.profile),
      settings: getLocalSettings(),
    };
    const firstCv =
      offersFirstCv && !preview.skipsFirstCv
        ? buildFirstCv(cvFields, career, preview.outline)
        : undefined;
    if (firstCv) changes.push(insertRecord(collections.cvs, firstCv));
    dismissToast();
    saver.save(packBatches(changes.map((change) => [change])), () => {
      deleteImportDraft();
      deletePastedCv();
      setResult({
        itemCount: countSelectedItems(preview, updates),
        labels: describeSelection(preview, updates),
        firstCvId: firstCv?.id,
      });
    });
  };

  const discardPreview = async (): Promise<void> => {
    if (draft.isEdited && !(await confirm(START_AGAIN_QUESTION))) return;
    deleteImportDraft();
    onDiscarded();
  };

  return {
    preview,
    updates,
    updatePreview,
    offersFirstCv,
    saver,
    saveSelection,
    result,
    discardPreview: () => void discardPreview(),
  };
}
