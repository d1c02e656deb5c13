import type { Cv } from '../../types/cv.types';
import type { DocumentSnapshot, SentCopy } from '../../types/snapshot.types';
import type { Change } from '../../types/records.types';
import { layOut } from '../documents/layOut';
import { insertRecord, updateRecord } from '../records/changes';
import { collections } from '../records/collections';
import { findLatestCopy } from './latestSent';

interface Export extends SentCopy {
  /** The stored CV, when that is what was exported. */
  cv?: Cv;
  /** The application that the document belongs to, with the copies that it already has. */
  application?: { id: string; copies: readonly SentCopy[] };
}

/** All that reaches the file. A stray space, or a section that prints nothing, is no change. */
function getAppearanceKey(snapshot: DocumentSnapshot): string {
  const { title, blocks } = layOut(snapshot);
  return JSON.stringify([title, snapshot.settings, blocks]);
}

function buildCopyChanges({ id, exportedAt, snapshot, application }: Export): Change[] {
  if (!application) return [];
  const latest = findLatestCopy(application.copies, snapshot.kind);
  if (latest && getAppearanceKey(latest.snapshot) === getAppearanceKey(snapshot)) return [];
  return [insertRecord(collections.sent(application.id), { id, exportedAt, snapshot })];
}

/** What a finished export leaves behind: its date on the CV, and a frozen copy. */
export function buildExportChanges(finished: Export): Change[] {
  const { cv, exportedAt } = finished;
  const dated = cv ? [updateRecord(collections.cvs, cv, { lastExportedAt: exportedAt })] : [];
  return [...dated, ...buildCopyChanges(finished)];
}
