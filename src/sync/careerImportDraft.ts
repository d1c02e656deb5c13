import * as v from 'valibot';
import type {
  CareerImportDraft,
  CareerPreview,
} from '../domain/importing/career/preview/careerPreview';
import { restorePreview } from '../domain/importing/career/preview/previewEdits';
import { dropDraft, keepDraft, readDraft } from './drafts';
import { EVIDENCE_KINDS, type Evidence } from '../types/evidence.types';

const DRAFT_KEY = 'import:evidence';

// Checks the structure only, because a preview holds fields that fail validation.
const previewStructureSchema = v.object({
  items: v.array(
    v.object({ id: v.string(), fields: v.object({ kind: v.picklist(EVIDENCE_KINDS) }) }),
  ),
  unplaced: v.array(v.string()),
  problems: v.array(v.string()),
});

const draftSchema = v.object({
  sourceName: v.string(),
  isEdited: v.boolean(),
  preview: v.custom<CareerPreview>((preview) => v.is(previewStructureSchema, preview)),
});

export function readImportDraft(evidence: readonly Evidence[]): CareerImportDraft | undefined {
  const draft = readDraft(DRAFT_KEY, draftSchema);
  return draft && { ...draft, preview: restorePreview(draft.preview, evidence) };
}

export function writeImportDraft(draft: CareerImportDraft): void {
  keepDraft(DRAFT_KEY, draft);
}

export function deleteImportDraft(): void {
  dropDraft(DRAFT_KEY);
}
