import type { DocumentKind, SentCopy } from '../../types/snapshot.types';
import { formatInstant } from '../../utils/instants';

export const DOCUMENT_NOUNS: Record<DocumentKind, string> = {
  cv: 'CV',
  letter: 'cover letter',
  statement: 'supporting statement',
};

/** Returns `Sent CV` or `Exported cover letter`, for example. */
export function getCopyTitle({ snapshot }: SentCopy, isSent: boolean): string {
  return `${isSent ? 'Sent' : 'Exported'} ${DOCUMENT_NOUNS[snapshot.kind]}`;
}

/** Formats `exportedAt` as `1 Mar 2027, 14:05` in the local time zone. */
export function formatExportTime({ exportedAt }: SentCopy): string {
  return formatInstant(exportedAt);
}
