import type { Application } from '../../types/application.types';
import type { CvSummary } from '../../types/cv.types';
import { dayOf, formatDay } from '../../utils/days';
import { compareByLastUpdate } from '../../utils/instants';
import { createSearch } from '../../utils/search';

interface CardRow {
  type: 'card';
  key: string;
  cv: CvSummary;
  application: Application | undefined;
}

export type CvListRow = CardRow | { type: 'heading'; key: string; kind: CvSummary['kind'] };

const KIND_ORDER = ['base', 'tailored'] as const;

/** Each CV with its application, most recently updated first. */
export function listCvs(
  cvs: readonly CvSummary[],
  applications: readonly Application[],
): CardRow[] {
  const applicationsById = new Map(
    applications.map((application) => [application.id, application]),
  );
  return cvs
    .map((cv): CardRow => ({
      type: 'card',
      key: cv.id,
      cv,
      application: applicationsById.get(cv.applicationId ?? ''),
    }))
    .sort((first, second) => compareByLastUpdate(first.cv, second.cv));
}

export const searchCvs = createSearch<CardRow>(({ cv, application }) => [
  cv.name,
  application?.title,
  application?.employer,
]);

/** Groups `cards` by kind, with a heading row before each non-empty group. */
export function groupCvsByKind(cards: readonly CardRow[]): CvListRow[] {
  return KIND_ORDER.flatMap((kind): CvListRow[] => {
    const group = cards.filter(({ cv }) => cv.kind === kind);
    return group.length > 0 ? [{ type: 'heading', key: `heading:${kind}`, kind }, ...group] : [];
  });
}

export function describeLastExport({ lastExportedAt }: CvSummary): string {
  return lastExportedAt ? `Exported ${formatDay(dayOf(lastExportedAt))}` : 'Not exported yet';
}
