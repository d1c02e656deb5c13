import type { Application } from '../../types/application.types';
import type { Change } from '../../types/records.types';
import type { SentCopy } from '../../types/snapshot.types';
import { deleteRecord, updateRecord } from '../records/changes';
import { collections } from '../records/collections';
import { findLatestCopy } from './latestSent';

const SENT_FIELDS = {
  cv: 'sentCvId',
  letter: 'sentLetterId',
  statement: 'sentStatementId',
} as const;
const DOCUMENT_KINDS = ['cv', 'letter', 'statement'] as const;

type SentFields = Pick<
  Application,
  'sentCvId' | 'sentLetterId' | 'sentStatementId' | 'assumedSentIds'
>;

export function wasSent(application: Application, copy: SentCopy): boolean {
  return application[SENT_FIELDS[copy.snapshot.kind]] === copy.id;
}

/** One document of each kind was sent at most, so marking a copy unmarks the one before. */
export function getMarkedFields(
  application: Application,
  copy: SentCopy,
  isSent: boolean,
): SentFields {
  const field = SENT_FIELDS[copy.snapshot.kind];
  return {
    [field]: isSent ? copy.id : undefined,
    assumedSentIds: application.assumedSentIds?.filter((id) => id !== application[field]),
  };
}

export function buildMarkSentChanges(
  application: Application,
  copy: SentCopy,
  sent: boolean,
): Change[] {
  if (wasSent(application, copy) === sent) return [];
  return [
    updateRecord(collections.applications, application, getMarkedFields(application, copy, sent)),
  ];
}

/** Keeps only the marks that the user set. */
export function clearAssumedCopies({
  sentCvId,
  sentLetterId,
  sentStatementId,
  assumedSentIds = [],
}: SentFields): SentFields {
  const omitAssumedId = (id: string | undefined): string | undefined =>
    id && assumedSentIds.includes(id) ? undefined : id;
  return {
    sentCvId: omitAssumedId(sentCvId),
    sentLetterId: omitAssumedId(sentLetterId),
    sentStatementId: omitAssumedId(sentStatementId),
    assumedSentIds: undefined,
  };
}

/** What a move to Applied records: the newest copy of each kind of which the user has marked none. */
export function assumeLatestCopies(
  application: Application,
  copies: readonly SentCopy[],
): SentFields {
  const fields = clearAssumedCopies(application);
  for (const kind of DOCUMENT_KINDS) {
    const copy = findLatestCopy(copies, kind);
    if (!copy || fields[SENT_FIELDS[kind]]) continue;
    fields[SENT_FIELDS[kind]] = copy.id;
    fields.assumedSentIds = [...(fields.assumedSentIds ?? []), copy.id];
  }
  return fields;
}

export function buildCopyDeletion(application: Application, copy: SentCopy): Change[] {
  return [
    ...buildMarkSentChanges(application, copy, false),
    deleteRecord(collections.sent(application.id), copy),
  ];
}

/** Returns, for each document kind, the copy marked as sent, or the latest if none is marked. */
export function selectPrimaryCopies(
  application: Application,
  copies: readonly SentCopy[],
): SentCopy[] {
  const markedCopies = copies.filter((copy) => wasSent(application, copy));
  return DOCUMENT_KINDS.flatMap(
    (kind) => findLatestCopy(markedCopies, kind) ?? findLatestCopy(copies, kind) ?? [],
  );
}
