import type { Application } from '../../types/application.types';
import type { Change } from '../../types/records.types';
import type { SentCopy } from '../../types/snapshot.types';
import { deleteRecord, updateRecord } from '../records/changes';
import { collections } from '../records/collections';
import { latestCopy } from './latestSent';

const SENT_FIELDS = { cv: 'sentCvId', letter: 'sentLetterId' } as const;

export function wasSent(application: Application, copy: SentCopy): boolean {
  return application[SENT_FIELDS[copy.snapshot.kind]] === copy.id;
}

/** One CV and one letter were sent at most, so marking a copy unmarks the one before. */
export function markSentChanges(application: Application, copy: SentCopy, sent: boolean): Change[] {
  if (wasSent(application, copy) === sent) return [];
  const fields = { [SENT_FIELDS[copy.snapshot.kind]]: sent ? copy.id : undefined };
  return [updateRecord(collections.applications, application, fields)];
}

export function copyRemovalChanges(application: Application, copy: SentCopy): Change[] {
  return [
    ...markSentChanges(application, copy, false),
    deleteRecord(collections.sent(application.id), copy),
  ];
}

/** Returns, for each document kind, the copy marked as sent, or the latest if none is marked. */
export function selectPrimaryCopies(
  application: Application,
  copies: readonly SentCopy[],
): SentCopy[] {
  const markedCopies = copies.filter((copy) => wasSent(application, copy));
  return (['cv', 'letter'] as const).flatMap(
    (kind) => latestCopy(markedCopies, kind) ?? latestCopy(copies, kind) ?? [],
  );
}
