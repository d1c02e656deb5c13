import { useCallback, useEffect, useState } from 'react';
import { buildCareerChanges } from '../../domain/importing/career/preview/careerChanges';
import type {
  CareerPreview,
  StoredCareer,
} from '../../domain/importing/career/preview/careerPreview';
import { inBatches } from '../../domain/records/batches';
import { confirm } from '../feedback';
import { useBatchSave, type BatchSaver } from '../useBatchSave';
import { deleteImportDraft, writeImportDraft, type CareerImportDraft } from './careerImportDraft';
import { deletePastedCv } from './usePastedCv';

interface CareerPreviewState {
  preview: CareerPreview;
  updatePreview: (update: (preview: CareerPreview) => CareerPreview) => void;
  saver: BatchSaver;
  saveSelection: () => void;
  isSaved: boolean;
  /** Asks for confirmation if the preview was edited, then calls `onDiscarded`. */
  discardPreview: () => void;
}

const START_AGAIN_QUESTION = {
  title: 'Start again?',
  message: 'The changes that you made to this preview will be lost.',
  confirmLabel: 'Start again',
  destructive: true,
};

/** Holds an editable preview. An edited preview is stored as a draft until it is saved. */
export function useCareerPreview(
  initialDraft: CareerImportDraft,
  stored: StoredCareer,
  onDiscarded: () => void,
): CareerPreviewState {
  const [draft, setDraft] = useState(initialDraft);
  const [isSaved, setIsSaved] = useState(false);
  const saver = useBatchSave('import');

  useEffect(() => {
    if (draft.isEdited) writeImportDraft(draft);
  }, [draft]);

  const updatePreview = useCallback<CareerPreviewState['updatePreview']>((update) => {
    setDraft((current) => ({ ...current, preview: update(current.preview), isEdited: true }));
  }, []);

  const saveSelection = (): void => {
    const changes = buildCareerChanges(draft.preview, stored, new Date());
    saver.save(inBatches(changes.map((change) => [change])), () => {
      deleteImportDraft();
      deletePastedCv();
      setIsSaved(true);
    });
  };

  const discardPreview = async (): Promise<void> => {
    if (draft.isEdited && !(await confirm(START_AGAIN_QUESTION))) return;
    deleteImportDraft();
    onDiscarded();
  };

  return {
    preview: draft.preview,
    updatePreview,
    saver,
    saveSelection,
    isSaved,
    discardPreview: () => void discardPreview(),
  };
}
