import type { Application } from '../../types/application.types';
import type { Cv, CvSummary } from '../../types/cv.types';
import type { Change } from '../../types/records.types';
import { createRecord, insertRecord, updateRecord } from '../records/changes';
import { collections } from '../records/collections';
import { findUnusedName } from './names';

/** A duplicate belongs to no application, so it is a base CV that any role can start from. */
export function buildDuplicateCvChanges(id: string, cv: Cv, cvs: readonly CvSummary[]): Change[] {
  const { settings, headline, sections, dismissedWarnings } = cv;
  const copy: Cv = createRecord(id, {
    name: findUnusedName(cv.name, cvs),
    kind: 'base',
    settings,
    headline,
    sections,
    dismissedWarnings,
  });
  return [insertRecord(collections.cvs, copy)];
}

export function buildUnlinkChanges(cvId: string, applications: readonly Application[]): Change[] {
  return applications
    .filter((application) => application.cvId === cvId)
    .map((application) => updateRecord(collections.applications, application, { cvId: undefined }));
}
