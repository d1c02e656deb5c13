import type { CvSummary } from '../../types/cv.types';
import { dayOf, formatDay } from '../../utils/days';
import { compareByLastUpdate } from '../../utils/instants';
import { countOf } from '../../utils/text';

export interface TailorSource {
  value: string;
  label: string;
  detail: string;
  /** `undefined` for the evidence. The role's own tailored CV is edited in place. Any other is copied. */
  cv?: CvSummary;
}

function createCvSource(cv: CvSummary, detail: string): TailorSource {
  return { value: `cv:${cv.id}`, label: cv.name, detail, cv };
}

const MAX_RECENT_CV_COUNT = 5;

export function findTailoredCv(
  applicationId: string,
  cvs: readonly CvSummary[],
): CvSummary | undefined {
  return cvs.find((cv) => cv.kind === 'tailored' && cv.applicationId === applicationId);
}

/** Lists the CV tailored for `applicationId`, the base CVs, then other roles' recent CVs. */
export function listCvSources(applicationId: string, cvs: readonly CvSummary[]): TailorSource[] {
  const ownCv = findTailoredCv(applicationId, cvs);
  const listSources = (kind: CvSummary['kind'], description: string): TailorSource[] =>
    cvs
      .filter((cv) => cv.kind === kind && cv !== ownCv)
      .sort(compareByLastUpdate)
      .map((cv) => createCvSource(cv, `${description}, updated ${formatDay(dayOf(cv.updatedAt))}`));
  return [
    ...(ownCv ? [createCvSource(ownCv, 'This role’s tailored CV, with your changes so far')] : []),
    ...listSources('base', 'Base CV'),
    ...listSources('tailored', 'Tailored for another role').slice(0, MAX_RECENT_CV_COUNT),
  ];
}

export function createEvidenceSource(evidenceCount: number): TailorSource {
  const detail =
    evidenceCount > 0
      ? `A new CV from ${countOf(evidenceCount, 'item')}`
      : 'Nothing recorded yet, so the CV starts blank';
  return { value: 'evidence', label: 'Your evidence', detail };
}
