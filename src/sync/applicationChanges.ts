// Changes to an application that can be built only after other records have been read.
import { buildLinkCvChanges, buildUnlinkCvChanges } from '../domain/applications/cvLinks';
import {
  buildQueuedMoveChanges,
  getMoveKind,
  type StatusMove,
} from '../domain/applications/statusMoves';
import { buildReasonChanges } from '../domain/applications/timelineEdits';
import { createCvSnapshot } from '../domain/documents/snapshots';
import { collections } from '../domain/records/collections';
import { newId } from '../services/device/newId';
import { mapInChunks } from '../utils/arrays';
import { now } from '../utils/days';
import { readCollection, readRecord } from './records';
import type { Application } from '../types/application.types';
import type { Change } from '../types/records.types';

/** Each request has a timeout, so a bulk action must not send all of its requests at once. */
const MAX_CONCURRENT_COUNT = 10;

/** Makes a request only to correct the closing entry of a timeline that is not on screen. */
export async function prepareMoveChanges(
  application: Application,
  move: StatusMove,
): Promise<Change[]> {
  if (
    getMoveKind(application, move.to) === 'changeReason' &&
    move.outcome === application.outcome
  ) {
    const events = await readCollection(collections.events(application.id));
    return buildReasonChanges(application, events, move, newId());
  }
  return buildQueuedMoveChanges(application, move, newId());
}

export async function prepareLinkChanges(
  application: Application,
  cvId: string,
  isSent: boolean,
): Promise<Change[]> {
  const [cv, [profile]] = await Promise.all([
    readRecord(collections.cvs, cvId),
    readCollection(collections.profile),
  ]);
  if (!cv) throw new Error(`No CV has the id ${cvId}.`);
  if (!isSent) return buildLinkCvChanges(application, cv);
  const sentCopy = { id: newId(), exportedAt: now(), snapshot: createCvSnapshot(cv, profile) };
  return buildLinkCvChanges(application, cv, sentCopy);
}

export async function prepareUnlinkChanges(
  application: Application,
  cvId: string,
): Promise<Change[]> {
  return buildUnlinkCvChanges(application, await readRecord(collections.cvs, cvId));
}

export function prepareChangeGroups(
  applications: readonly Application[],
  prepareChanges: (application: Application) => Promise<Change[]>,
): Promise<Change[][]> {
  return mapInChunks(applications, MAX_CONCURRENT_COUNT, prepareChanges);
}
