import { lightFormat } from 'date-fns/lightFormat';
import type { DocumentKind, SentCopy } from '../../types/manuscript.types';
import { dayOf, formatDay } from '../../utils/days';

export const DOCUMENT_NOUNS: Record<DocumentKind, string> = { cv: 'CV', letter: 'cover letter' };

/** Returns `Sent CV` or `Exported cover letter`, for example. */
export function getCopyTitle({ manuscript }: SentCopy, isSent: boolean): string {
  return `${isSent ? 'Sent' : 'Exported'} ${DOCUMENT_NOUNS[manuscript.kind]}`;
}

/** Formats `exportedAt` as `1 Mar 2027, 14:05` in the local time zone. */
export function formatExportTime({ exportedAt }: SentCopy): string {
  return `${formatDay(dayOf(exportedAt))}, ${lightFormat(exportedAt, 'HH:mm')}`;
}
