import type { Application } from '../../types/application.types';
import type { Cv } from '../../types/cv.types';
import { dayOf, formatDay } from '../../utils/days';
import { countOf } from '../../utils/text';

export interface TailorSource {
  value: string;
  label: string;
  detail: string;
  /** Absent for the evidence. A tailored CV is worked on as it is, and a base CV is copied. */
  cv?: Cv;
}

/** What tailoring for this application can start from, the likeliest first. */
export function tailorSources(
  application: Application,
  cvs: readonly Cv[],
  evidenceCount: number,
): TailorSource[] {
  const sourceOf = (cv: Cv, detail: string): TailorSource => ({
    value: `cv:${cv.id}`,
    label: cv.name,
    detail,
    cv,
  });
  const own = cvs
    .filter(({ kind, applicationId }) => kind === 'tailored' && applicationId === application.id)
    .map((cv) => sourceOf(cv, 'This role’s tailored CV, with your changes so far'));
  const bases = cvs
    .filter(({ kind }) => kind === 'base')
    .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt))
    .map((cv) => sourceOf(cv, `Base CV, updated ${formatDay(dayOf(cv.updatedAt))}`));
  const evidence = {
    value: 'evidence',
    label: 'Your evidence',
    detail: `A new CV from ${countOf(evidenceCount, 'item')}`,
  };
  return [...own, ...bases, ...(evidenceCount > 0 ? [evidence] : [])];
}
