import { collections } from '../domain/records/collections';
import type { Application } from '../types/application.types';
import type { SentCopy } from '../types/snapshot.types';
import { readCollection } from './records';

export interface SentCv {
  application: Application;
  copy: SentCopy;
}

// A sent copy never changes, so it is fetched again only when its application does.
const copiesByApplication = new WeakMap<Application, SentCopy[]>();

async function readSentCv(application: Application): Promise<SentCv[]> {
  const collection = { ...collections.sent(application.id), onlyId: application.sentCvId };
  const copies = copiesByApplication.get(application) ?? (await readCollection(collection));
  copiesByApplication.set(application, copies);
  return copies.map((copy) => ({ application, copy }));
}

/** Reads the CV that was sent for each of `applications` that has one. */
export async function readSentCvs(applications: readonly Application[]): Promise<SentCv[]> {
  const sentApplications = applications.filter(({ sentCvId }) => sentCvId);
  return (await Promise.all(sentApplications.map(readSentCv))).flat();
}
