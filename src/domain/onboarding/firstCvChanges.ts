import type { Cv } from '../../types/cv.types';
import type { Change } from '../../types/records.types';
import { planImport } from '../importing/career/preview/careerChanges';
import {
  createCareerPreview,
  type CareerPreview,
  type StoredCareer,
} from '../importing/career/preview/careerPreview';
import { buildFirstCv } from '../importing/career/preview/firstCv';
import { setItemsSelected } from '../importing/career/preview/previewEdits';
import { findUpdates } from '../importing/career/preview/updates';
import { createRecord, insertRecord, upsertRecord } from '../records/changes';
import { collections, MAIN } from '../records/collections';
import type { FirstCvAnswers } from './firstCvForm';

/** What was just typed is newer than what is stored. A similar duty is added, and replaces none. */
function acceptDifferences(preview: CareerPreview, stored: StoredCareer): CareerPreview {
  const updates = findUpdates(preview, stored);
  const similarDutyIds = preview.items
    .filter(({ duplicateId }) =>
      updates.some(({ record, values }) => record.id === duplicateId && 'text' in values),
    )
    .map(({ id }) => id);
  return {
    ...setItemsSelected(preview, similarDutyIds, true),
    updateChoices: Object.fromEntries(updates.map(({ key }) => [key, true])),
  };
}

/** Saves the answers as an import would, so that nothing is added twice, and then a CV of them. */
export function buildFirstCvChanges(
  { profile, findings }: FirstCvAnswers,
  cvFields: Pick<Cv, 'id' | 'name' | 'settings'>,
  stored: StoredCareer,
): Change[] {
  const preview = createCareerPreview(
    { profile: {}, findings, unplaced: [], problems: [] },
    stored,
  );
  const { changes, career } = planImport(acceptDifferences(preview, stored), stored, new Date());
  const cv = buildFirstCv(cvFields, { ...career, profile: createRecord(MAIN, profile) });
  if (!cv) throw new RangeError('That is more than one CV can hold. Shorten what you wrote.');
  return [
    upsertRecord(collections.profile, stored.profile, MAIN, profile),
    ...changes,
    insertRecord(collections.cvs, cv),
  ];
}
