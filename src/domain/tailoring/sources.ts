import type { CvSummary } from '../../types/cv.types';
import { dayOf, formatDay } from '../../utils/days';
import { countOf } from '../../utils/text';

export interface TailorSource {
  value: string;
  label: string;
  detail: string;
  /** `undefined` for the evidence. A tailored CV is edited in place, and a base CV is copied. */
  cv?: CvSummary;
}

function createCvSource(cv: CvSummary, detail: string): TailorSource {
  return { value: `cv:${cv.id}`, label: cv.name, detail, cv };
}

/** Lists the CV tailored for `applicationId`, then the base CVs, most recently updated first. */
export function listCvSources(applicationId: string, cvs: readonly CvSummary[]): TailorSource[] {
  const tailoredSources = cvs
    .filter((cv) => cv.kind === 'tailored' && cv.applicationId === applicationId)
    .map((cv) => createCvSource(cv, 'This role’s tailored CV, with your changes so far'));
  const baseSources = cvs
    .filter(({ kind }) => kind === 'base')
    .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt))
    .map((cv) => createCvSource(cv, `Base CV, updated ${formatDay(dayOf(cv.updatedAt))}`));
  return [...tailoredSources, ...baseSources];
}

export function createEvidenceSource(evidenceCount: number): TailorSource {
  const detail =
    evidenceCount > 0
      ? `A new CV from ${countOf(evidenceCount, 'item')}`
      : 'Nothing recorded yet, so the CV starts blank';
  return { value: 'evidence', label: 'Your evidence', detail };
}
