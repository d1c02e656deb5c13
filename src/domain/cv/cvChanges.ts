import type { Application } from '../../types/application.types';
import type { Cv } from '../../types/cv.types';
import type { Change } from '../../types/records.types';
import { createRecord, insertRecord, remove, updateRecord } from '../records/changes';
import { collections } from '../records/collections';
import { unusedName } from './names';

/** A duplicate belongs to no application, so it is a base CV that any role can start from. */
export function duplicateCvChanges(id: string, cv: Cv, cvs: readonly Cv[]): Change[] {
  const { settings, headline, sections } = cv;
  const copy: Cv = createRecord(id, {
    name: unusedName(cv.name, cvs),
    kind: 'base',
    settings,
    headline,
    sections,
  });
  return [insertRecord(collections.cvs, copy)];
}

export function cvRemovalChanges(cvId: string, applications: readonly Application[]): Change[] {
  const linked = applications.filter((application) => application.cvId === cvId);
  return [
    remove(collections.cvs, cvId),
    ...linked.map((application) =>
      updateRecord(collections.applications, application, { cvId: undefined }),
    ),
  ];
}
