// One definition for each collection. They drive sync, deletion, the download and the restore.
import { accountSchema, aiUsageSchema, planSchema } from '../../types/account.types';
import {
  applicationSchema,
  noteSchema,
  postingSchema,
  statusEventSchema,
} from '../../types/application.types';
import { cvSchema, cvSummarySchema, type Cv } from '../../types/cv.types';
import { cvVersionSchema, versionSummarySchema } from '../../types/cvVersion.types';
import type { DocumentAddress } from '../../types/database.types';
import { evidenceSchema } from '../../types/evidence.types';
import { assessmentSchema, fitAnswersSchema } from '../../types/fit.types';
import { formAnswersSchema } from '../../types/formAnswer.types';
import { letterSchema } from '../../types/letter.types';
import { profileSchema } from '../../types/profile.types';
import type { CollectionDefinition, Identified } from '../../types/records.types';
import { sentCopySchema } from '../../types/snapshot.types';
import { suggestionSchema } from '../../types/suggestion.types';
import { aiHintSchema, tailorRunSchema } from '../../types/tailoring.types';
import { summarizeCv } from '../cv/summarizeCv';
import { defineCollection, defineDocument, defineNestedCollection } from './defineCollection';
import { migrateRun, migrateSuggestion } from './migrations/aiRecords';
import { migrateCv, migrateLetter, migrateSentCopy } from './migrations/documents';

/** The id of the only document in the profile, posting and letter collections. */
export const MAIN = 'main';

export const applicationCollections = {
  posting: defineNestedCollection('applications', {
    name: 'posting',
    label: 'posting',
    schema: postingSchema,
  }),
  events: defineNestedCollection('applications', {
    name: 'events',
    label: 'timeline entry',
    schema: statusEventSchema,
  }),
  notes: defineNestedCollection('applications', {
    name: 'notes',
    label: 'note',
    schema: noteSchema,
  }),
  assessments: defineNestedCollection('applications', {
    name: 'assessments',
    label: 'fit assessment',
    schema: assessmentSchema,
    isAutomatic: true,
    isWriteOnce: true,
  }),
  aiHints: defineNestedCollection('applications', {
    name: 'aiHints',
    label: 'AI hint',
    schema: aiHintSchema,
    writer: 'server',
  }),
  letter: defineNestedCollection('applications', {
    name: 'letter',
    label: 'cover letter',
    schema: letterSchema,
    migrate: migrateLetter,
    lastWriteWins: ['settings', 'dismissedWarnings', 'earlierNames'],
  }),
  sent: defineNestedCollection('applications', {
    name: 'sent',
    label: 'sent copy',
    schema: sentCopySchema,
    isWriteOnce: true,
    migrate: migrateSentCopy,
  }),
};

export const collections = {
  account: defineDocument({
    name: 'accounts',
    label: 'AI consent',
    schema: accountSchema,
    lastWriteWins: ['aiConsent', 'aiConsentAt'],
  }),
  plan: defineDocument({ name: 'plans', label: 'plan', schema: planSchema }),
  usage: defineCollection({
    name: 'usage',
    label: 'usage count',
    schema: aiUsageSchema,
    writer: 'server',
  }),
  profile: defineCollection({ name: 'profile', label: 'profile', schema: profileSchema }),
  evidence: defineCollection({
    name: 'evidence',
    label: 'evidence item',
    schema: evidenceSchema,
    fieldGroups: [['startDate', 'endDate', 'current']],
  }),
  applications: defineCollection({
    name: 'applications',
    label: 'application',
    schema: applicationSchema,
    fieldGroups: [
      [
        'status',
        'statusDate',
        'previousStatus',
        'outcome',
        'appliedDate',
        'interviewingDate',
        'offerDate',
      ],
    ],
    lastWriteWins: ['cvId', 'sentCvId', 'sentLetterId', 'sentStatementId', 'assumedSentIds'],
  }),
  fitAnswers: defineCollection({
    name: 'fitAnswers',
    label: 'fit answer',
    schema: fitAnswersSchema,
    keyedBy: 'applications',
  }),
  formAnswers: defineCollection({
    name: 'formAnswers',
    label: 'form answer',
    schema: formAnswersSchema,
    keyedBy: 'applications',
  }),
  cvs: defineCollection({
    name: 'cvs',
    label: 'CV',
    schema: cvSchema,
    migrate: migrateCv,
    isReadById: true,
    lastWriteWins: ['applicationId', 'lastExportedAt', 'settings', 'dismissedWarnings'],
  }),
  cvSummaries: defineCollection({
    name: 'cvSummaries',
    label: 'CV',
    schema: cvSummarySchema,
    writer: 'derived',
  }),
  versions: defineNestedCollection('cvs', {
    name: 'versions',
    label: 'CV version',
    schema: cvVersionSchema,
    isAutomatic: true,
    isReadById: true,
    isWriteOnce: true,
  }),
  versionSummaries: defineNestedCollection('cvs', {
    name: 'versionSummaries',
    label: 'CV version',
    schema: versionSummarySchema,
    isAutomatic: true,
    isWriteOnce: true,
  }),
  tailorRuns: defineCollection({
    name: 'tailorRuns',
    label: 'AI run',
    schema: tailorRunSchema,
    migrate: migrateRun,
    writer: 'server',
  }),
  suggestions: defineNestedCollection('tailorRuns', {
    name: 'suggestions',
    label: 'suggestion',
    schema: suggestionSchema,
    migrate: migrateSuggestion,
    writer: 'server',
    fieldGroups: [['decision', 'excludedEditIds', 'customText']],
  }),
  ...applicationCollections,
};

/** Every definition, for the nested collections under the record `parentId`. */
function listCollections(parentId: string): CollectionDefinition[] {
  return Object.values(collections).map((entry) =>
    typeof entry === 'function' ? entry(parentId) : entry,
  );
}

const COLLECTIONS_BY_NAME = new Map(
  listCollections('*').map((collection) => [collection.name, collection]),
);

/** All that is stored under an account. A nested collection's path has `*` for its parent's id. */
export const ACCOUNT_COLLECTIONS = [...COLLECTIONS_BY_NAME.values()].filter(
  ({ path }) => !path.startsWith('/'),
);

export function getCollectionAt(path: string): CollectionDefinition {
  const collection = COLLECTIONS_BY_NAME.get(path.slice(path.lastIndexOf('/') + 1));
  if (!collection) throw new Error(`No collection is defined for the path ${path}.`);
  return { ...collection, path, onlyId: undefined };
}

/** The collections whose records belong to the record `id` of `owner`, and are deleted with it. */
export function listDependentCollections(
  owner: CollectionDefinition,
  id: string,
): CollectionDefinition[] {
  return listCollections(id).flatMap((collection) => {
    if (collection.keyedBy === owner.name) return { ...collection, onlyId: id };
    return collection.parent === owner.name ? collection : [];
  });
}

/** The record that another belongs to, if there is one. */
export function getParentAddress({ path, id }: DocumentAddress): DocumentAddress | undefined {
  const { keyedBy, parent } = getCollectionAt(path);
  if (keyedBy) return { path: keyedBy, id };
  const [, parentId] = path.split('/');
  return parent && parentId ? { path: parent, id: parentId } : undefined;
}

/** What is written together with the `record` at `path`, or with its tombstone. */
export function getDerivedRecord(
  path: string,
  record?: Identified,
): { path: string; record: Identified | undefined } | undefined {
  if (path !== collections.cvs.path) return undefined;
  return { path: collections.cvSummaries.path, record: record && summarizeCv(record as Cv) };
}

/** The collection's path from the root of the database. */
export function getCollectionPath(userId: string, { path }: { path: string }): string {
  return path.startsWith('/') ? path.slice(1) : `accounts/${userId}/${path}`;
}

export function getCollectionKey({ path, onlyId }: CollectionDefinition): string {
  return onlyId ? `${path}/${onlyId}` : path;
}
