import type { Cv } from '../../types/cv.types';
import type { Manuscript, SentCopy } from '../../types/manuscript.types';
import type { Change } from '../../types/records.types';
import { layOut } from '../documents/layOut';
import { put, revised } from '../records/changes';
import { shelves } from '../records/shelves';
import { latestCopy } from './latestSent';

interface Export extends SentCopy {
  /** The stored CV, when that is what was exported. */
  cv?: Cv;
  /** The application that the document belongs to, with the copies that it already has. */
  application?: { id: string; copies: readonly SentCopy[] };
}

/** All that reaches the file. A stray space, or a section that prints nothing, is no change. */
function appearance(manuscript: Manuscript): string {
  const { title, blocks } = layOut(manuscript);
  return JSON.stringify([title, manuscript.design, manuscript.paper, blocks]);
}

function freezeChanges({ id, exportedAt, manuscript, application }: Export): Change[] {
  if (!application) return [];
  const latest = latestCopy(application.copies, manuscript.kind);
  if (latest && appearance(latest.manuscript) === appearance(manuscript)) return [];
  return [put(shelves.sent(application.id), { id, exportedAt, manuscript })];
}

/** What a finished export leaves behind: its date on the CV, and a frozen copy. */
export function exportChanges(finished: Export): Change[] {
  const { cv, exportedAt } = finished;
  const dated = cv ? [put(shelves.cvs, revised(cv, { lastExportedAt: exportedAt }))] : [];
  return [...dated, ...freezeChanges(finished)];
}
