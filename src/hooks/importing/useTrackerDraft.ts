import { useEffect, useState } from 'react';
import {
  createPreviewDraft,
  isSameFile,
  previewDraftSchema,
  type PreviewDraft,
} from '../../domain/importing/tracker/previewDraft';
import type { TrackerColumn } from '../../domain/importing/tracker/tracker';
import { dropDraft, keepDraft, readDraft } from '../../sync/drafts';

export interface TrackerDraftState {
  draft: PreviewDraft;
  updateDraft: (update: (draft: PreviewDraft) => PreviewDraft) => void;
  isEdited: boolean;
  /** The draft was loaded from the device and has not changed since. */
  isRestored: boolean;
  resetDraft: () => void;
}

const DRAFT_KEY = 'import:applications';

export function readTrackerDraft(): PreviewDraft | undefined {
  return readDraft(DRAFT_KEY, previewDraftSchema);
}

export function deleteTrackerDraft(): void {
  dropDraft(DRAFT_KEY);
}

/** Persists the corrections on the device, and restores them when the same file is chosen again. */
export function useTrackerDraft(fileName: string, columns: TrackerColumn[]): TrackerDraftState {
  const [blankDraft] = useState(() => createPreviewDraft(fileName, columns));
  const [storedDraft] = useState(readTrackerDraft);
  const [draft, setDraft] = useState(() =>
    storedDraft && isSameFile(storedDraft, blankDraft) ? storedDraft : blankDraft,
  );
  const isEdited = draft !== blankDraft;

  useEffect(() => {
    if (isEdited) keepDraft(DRAFT_KEY, draft);
  }, [draft, isEdited]);

  const resetDraft = (): void => {
    deleteTrackerDraft();
    setDraft(blankDraft);
  };

  return { draft, updateDraft: setDraft, isEdited, isRestored: draft === storedDraft, resetDraft };
}
