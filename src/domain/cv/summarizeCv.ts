import type { Cv, CvSummary } from '../../types/cv.types';
import { buildUsageIndex } from '../corrections/usageIndex';

/** What lists need of a CV. It must stay under 2 KB on the wire. */
export function summarizeCv(cv: Cv): CvSummary {
  const { id, createdAt, updatedAt, name, kind, applicationId, lastExportedAt } = cv;
  const { design, paper } = cv.settings;
  return {
    id,
    createdAt,
    updatedAt,
    name,
    kind,
    applicationId,
    lastExportedAt,
    design,
    paper,
    usageIndex: buildUsageIndex(cv.sections),
  };
}
