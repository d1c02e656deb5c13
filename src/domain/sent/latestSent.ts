import type { Application } from '../../types/application.types';
import type { DocumentKind, SentCopy } from '../../types/snapshot.types';

export function newestFirst(copies: readonly SentCopy[]): SentCopy[] {
  return [...copies].sort((a, b) => Date.parse(b.exportedAt) - Date.parse(a.exportedAt));
}

export function latestCopy(copies: readonly SentCopy[], kind: DocumentKind): SentCopy | undefined {
  return newestFirst(copies).find((copy) => copy.snapshot.kind === kind);
}

/** What a move to Applied records: the newest copy of each kind is taken to be the one sent. */
export function latestSent(
  copies: readonly SentCopy[],
): Pick<Application, 'sentCvId' | 'sentLetterId'> {
  return { sentCvId: latestCopy(copies, 'cv')?.id, sentLetterId: latestCopy(copies, 'letter')?.id };
}
