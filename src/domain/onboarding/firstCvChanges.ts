import type { Cv } from '../../types/cv.types';
import type { Change } from '../../types/records.types';
import { planImport } from '../importing/career/preview/careerChanges';
import { createCareerPreview, type StoredCareer } from '../importing/career/preview/careerPreview';
import { buildFirstCv } from '../importing/career/preview/firstCv';
import { createRecord, insertRecord, upsertRecord } from '../records/changes';
import { collections, MAIN } from '../records/collections';
import type { FirstCvAnswers } from './firstCvForm';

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
  const { changes, career } = planImport(preview, stored, new Date());
  const cv = buildFirstCv(cvFields, { ...career, profile: createRecord(MAIN, profile) });
  if (!cv) throw new RangeError('That is more than one CV can hold. Shorten what you wrote.');
  return [
    upsertRecord(collections.profile, stored.profile, MAIN, profile),
    ...changes,
    insertRecord(collections.cvs, cv),
  ];
}
