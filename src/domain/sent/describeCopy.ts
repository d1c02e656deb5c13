import type { DocumentKind, SentCopy } from '../../types/snapshot.types';

export const DOCUMENT_NOUNS: Record<DocumentKind, string> = {
  cv: 'CV',
  letter: 'cover letter',
  statement: 'supporting statement',
};

/** Returns `Sent CV` or `Exported cover letter`, for example. */
export function getCopyTitle({ snapshot }: SentCopy, isSent: boolean): string {
  return `${isSent ? 'Sent' : 'Exported'} ${DOCUMENT_NOUNS[snapshot.kind]}`;
}
