import { useMemo } from 'react';
import type { PreviewItem } from '../../domain/importing/career/preview/careerPreview';
import { joinWithNextAchievement } from '../../domain/importing/career/preview/itemCorrections';
import { replaceItem, setItemsSelected } from '../../domain/importing/career/preview/previewEdits';
import type { Evidence, EvidenceFields } from '../../types/evidence.types';
import type { CareerPreviewState } from './useCareerPreview';

export interface ItemActions {
  selectItems: (ids: readonly string[], selected: boolean) => void;
  /** Several `fieldsList` elements split the item. */
  replaceFields: (item: PreviewItem, fieldsList: EvidenceFields[], undoMessage?: string) => void;
  joinWithNext: (item: PreviewItem) => void;
}

/** Returns the edits of one item of a preview. The result is stable, so rows can be memoised. */
export function useItemActions(
  updatePreview: CareerPreviewState['updatePreview'],
  evidence: readonly Evidence[],
): ItemActions {
  return useMemo(
    () => ({
      selectItems: (ids, selected) =>
        updatePreview((preview) => setItemsSelected(preview, ids, selected)),
      replaceFields: ({ id }, fieldsList, undoMessage) =>
        updatePreview((preview) => replaceItem(preview, id, fieldsList, evidence), undoMessage),
      joinWithNext: (item) =>
        updatePreview((preview) => joinWithNextAchievement(preview, item, evidence), 'Joined'),
    }),
    [updatePreview, evidence],
  );
}
