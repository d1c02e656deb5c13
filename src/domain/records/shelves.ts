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
import { sentCopySchema } from '../../types/manuscript.types';
import { profileSchema } from '../../types/profile.types';
import type { Identified, Shelf } from '../../types/records.types';
import { aiHintSchema, suggestionSchema, tailorRunSchema } from '../../types/tailoring.types';

/** The id of the only document on the profile, posting and letter shelves. */
export const MAIN = 'main';

function shelf<Item extends Identified>(
  path: string,
  schema: Shelf<Item>['schema'],
  onlyId?: string,
): Shelf<Item> {
  return { path, schema, onlyId };
}

function under<Item extends Identified>(
  parent: string,
  name: string,
  schema: Shelf<Item>['schema'],
): (parentId: string) => Shelf<Item> {
  return (parentId) => shelf(`${parent}/${parentId}/${name}`, schema);
}

/** All that is stored under an application, and goes with it when it is deleted. */
export const applicationShelves = {
  posting: under('applications', 'posting', postingSchema),
  events: under('applications', 'events', statusEventSchema),
  notes: under('applications', 'notes', noteSchema),
  assessments: under('applications', 'assessments', assessmentSchema),
  aiHints: under('applications', 'aiHints', aiHintSchema),
  letter: under('applications', 'letter', letterSchema),
  sent: under('applications', 'sent', sentCopySchema),
};

export const shelves = {
  account: (userId: string) => shelf('/accounts', accountSchema, userId),
  plan: (planId: string) => shelf('/plans', planSchema, planId),
  usage: shelf('usage', aiUsageSchema),
  profile: shelf('profile', profileSchema),
  evidence: shelf('evidence', evidenceSchema),
  applications: shelf('applications', applicationSchema),
  cvs: shelf('cvs', cvSchema),
  tailorRuns: shelf('tailorRuns', tailorRunSchema),
  suggestions: under('tailorRuns', 'suggestions', suggestionSchema),
  ...applicationShelves,
};

/** The Firestore path of a shelf's collection. */
export function collectionPath(userId: string, { path }: { path: string }): string {
  return path.startsWith('/') ? path.slice(1) : `accounts/${userId}/${path}`;
}

export function shelfKey({ path, onlyId }: Shelf): string {
  return onlyId ? `${path}/${onlyId}` : path;
}

/** Whether the shelf belongs to one application or run, and not to the account as a whole. */
export function isNested({ path }: Shelf): boolean {
  return path.includes('/', 1);
}
