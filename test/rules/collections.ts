import { collections, getCollectionPath, MAIN } from '../../src/domain/records/collections';
import * as samples from './samples';

export const OPERATIONS = ['get', 'list', 'create', 'update', 'delete'];
const READ = ['get', 'list'];
const WRITE_ONCE = [...READ, 'create', 'delete'];

function createEditableCase(name: string, collection, data: object, id = 'one') {
  return { name, collection, id, data, edit: {}, ownerMay: OPERATIONS };
}

function createLimitedCase(
  name: string,
  collection,
  data: object,
  edit: object,
  ownerMay: string[],
) {
  return { name, collection, id: 'one', data, edit, ownerMay };
}

const LATER = '2028-01-01T00:00:00.000Z';

/** Each kind of document under an account: a sample, an edit to try, and what its owner may do. */
export const COLLECTIONS = [
  createEditableCase('profile', collections.profile, samples.PROFILE, MAIN),
  ...samples.EVIDENCE.map((item) => createEditableCase(item.kind, collections.evidence, item)),
  createEditableCase('CV', collections.cvs, samples.CV),
  createEditableCase('application', collections.applications, samples.APPLICATION),
  createEditableCase('fit answers', collections.fitAnswers, samples.FIT_ANSWERS),
  createEditableCase('form answers', collections.formAnswers, samples.FORM_ANSWERS),
  createEditableCase('posting', collections.posting('parent'), samples.POSTING, MAIN),
  createEditableCase('note', collections.notes('parent'), samples.NOTE),
  createEditableCase('letter', collections.letter('parent'), samples.LETTER, MAIN),
  createEditableCase('status event', collections.events('parent'), samples.EVENT),
  createEditableCase('CV summary', collections.cvSummaries, samples.CV_SUMMARY),
  createLimitedCase(
    'CV version',
    collections.versions('parent'),
    samples.CV_VERSION,
    { sections: [] },
    WRITE_ONCE,
  ),
  createLimitedCase(
    'version summary',
    collections.versionSummaries('parent'),
    samples.VERSION_SUMMARY,
    { createdAt: LATER },
    WRITE_ONCE,
  ),
  createLimitedCase(
    'assessment',
    collections.assessments('parent'),
    samples.ASSESSMENT,
    { rows: [] },
    WRITE_ONCE,
  ),
  ...samples.SENT_COPIES.map((copy) =>
    createLimitedCase(
      `sent ${copy.snapshot.kind}`,
      collections.sent('parent'),
      copy,
      { exportedAt: LATER },
      WRITE_ONCE,
    ),
  ),
  createLimitedCase('usage', collections.usage, samples.USAGE, { runs: 0 }, READ),
  createLimitedCase('AI hint', collections.aiHints('parent'), samples.AI_HINT, { hint: '' }, [
    ...READ,
    'delete',
  ]),
  createLimitedCase('run', collections.tailorRuns, samples.RUN, { state: 'reviewed' }, [
    ...READ,
    'update',
    'delete',
  ]),
  createLimitedCase(
    'suggestion',
    collections.suggestions('parent'),
    samples.SUGGESTION,
    { decision: 'kept' },
    [...READ, 'update', 'delete'],
  ),
  createLimitedCase(
    'ledger of AI attempts',
    { path: 'aiLedger' },
    { attempts: 20 },
    { attempts: 0 },
    [],
  ),
  createLimitedCase('unknown collection', { path: 'roles' }, { admin: false }, { admin: true }, []),
];

export const USER_WRITTEN = COLLECTIONS.filter(({ ownerMay }) => ownerMay.includes('create'));

export function getDocumentPath(collection: { path: string }, id: string, userId = 'owner') {
  return `${getCollectionPath(userId, collection)}/${id}`;
}
