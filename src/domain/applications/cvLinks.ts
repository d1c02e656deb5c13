import type { Application } from '../../types/application.types';
import type { Cv } from '../../types/cv.types';
import type { Change } from '../../types/records.types';
import type { SentCopy } from '../../types/snapshot.types';
import { insertRecord, updateRecord } from '../records/changes';
import { collections } from '../records/collections';
import { getMarkedFields } from '../sent/markSent';
import { buildFieldChanges } from './edits';

/**
 * Links `cv` and, if given, stores `sentCopy` as the CV that was sent. A base CV can serve several
 * applications, so only a tailored CV that has no application gets a link back.
 */
export function buildLinkCvChanges(
  application: Application,
  cv: Cv,
  sentCopy?: SentCopy,
): Change[] {
  const sentFields = sentCopy && getMarkedFields(application, sentCopy, true);
  const changes = buildFieldChanges(application, { cvId: cv.id, ...sentFields });
  if (cv.kind === 'tailored' && !cv.applicationId) {
    changes.push(updateRecord(collections.cvs, cv, { applicationId: application.id }));
  }
  if (sentCopy) changes.push(insertRecord(collections.sent(application.id), sentCopy));
  return changes;
}

/** The CV and the application's sent copies are kept. */
export function buildUnlinkCvChanges(application: Application, cv: Cv | undefined): Change[] {
  const changes = buildFieldChanges(application, { cvId: undefined });
  if (cv?.applicationId === application.id) {
    changes.push(updateRecord(collections.cvs, cv, { applicationId: undefined }));
  }
  return changes;
}
