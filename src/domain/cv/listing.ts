import type { Application } from '../../types/application.types';
import type { Cv } from '../../types/cv.types';
import { createSearch } from '../../utils/search';

interface ListedCv {
  cv: Cv;
  application: Application | undefined;
}

/** Each CV with its application, the last worked on first. */
export function listCvs(cvs: readonly Cv[], applications: readonly Application[]): ListedCv[] {
  const byId = new Map(applications.map((application) => [application.id, application]));
  return cvs
    .map((cv) => ({ cv, application: byId.get(cv.applicationId ?? '') }))
    .sort((first, second) => second.cv.updatedAt.localeCompare(first.cv.updatedAt));
}

export const searchCvs = createSearch<ListedCv>(({ cv, application }) => [
  cv.name,
  application?.title,
  application?.employer,
]);
