import { accountSchema, aiUsageSchema, planSchema } from '../../types/account.types';
import {
  applicationSchema,
  noteSchema,
  postingSchema,
  statusEventSchema,
} from '../../types/application.types';
import { cvSchema } from '../../types/cv.types';
import { evidenceSchema } from '../../types/evidence.types';
import { assessmentSchema } from '../../types/fit.types';
import { letterSchema } from '../../types/letter.types';
import { sentCopySchema } from '../../types/snapshot.types';
import { profileSchema } from '../../types/profile.types';
import type { Identified, CollectionDefinition } from '../../types/records.types';
import { aiHintSchema, suggestionSchema, tailorRunSchema } from '../../types/tailoring.types';

/** The id of the only document on the profile, posting and letter collections. */
export const MAIN = 'main';

function collection<Item extends Identified>(
  path: string,
  schema: CollectionDefinition<Item>['schema'],
  onlyId?: string,
): CollectionDefinition<Item> {
  return { path, schema, onlyId };
}

function under<Item extends Identified>(
  parent: string,
  name: string,
  schema: CollectionDefinition<Item>['schema'],
): (parentId: string) => CollectionDefinition<Item> {
  return (parentId) => collection(`${parent}/${parentId}/${name}`, schema);
}

/** All that is stored under an application, and goes with it when it is deleted. */
export const applicationCollections = {
  posting: under('applications', 'posting', postingSchema),
  events: under('applications', 'events', statusEventSchema),
  notes: under('applications', 'notes', noteSchema),
  assessments: under('applications', 'assessments', assessmentSchema),
  aiHints: under('applications', 'aiHints', aiHintSchema),
  letter: under('applications', 'letter', letterSchema),
  sent: under('applications', 'sent', sentCopySchema),
};

export const collections = {
  account: (userId: string) => collection('/accounts', accountSchema, userId),
  plan: (planId: string) => collection('/plans', planSchema, planId),
  usage: collection('usage', aiUsageSchema),
  profile: collection('profile', profileSchema),
  evidence: collection('evidence', evidenceSchema),
  applications: collection('applications', applicationSchema),
  cvs: collection('cvs', cvSchema),
  tailorRuns: collection('tailorRuns', tailorRunSchema),
  suggestions: under('tailorRuns', 'suggestions', suggestionSchema),
  ...applicationCollections,
};

/** The Firestore path of a collection's collection. */
export function getCollectionPath(userId: string, { path }: { path: string }): string {
  return path.startsWith('/') ? path.slice(1) : `accounts/${userId}/${path}`;
}

export function getCollectionKey({ path, onlyId }: CollectionDefinition): string {
  return onlyId ? `${path}/${onlyId}` : path;
}

/** Whether the collection belongs to one application or run, and not to the account as a whole. */
export function isNested({ path }: CollectionDefinition): boolean {
  return path.includes('/', 1);
}
