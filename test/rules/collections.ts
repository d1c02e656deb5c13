import { collections, getCollectionPath, MAIN } from '../../src/domain/records/collections';
import * as samples from './samples';

export const OPERATIONS = ['get', 'list', 'create', 'update', 'delete'];
const READ = ['get', 'list'];
const WRITE_ONCE = [...READ, 'create', 'delete'];

function editable(name: string, collection, data: object, id = 'one') {
  return { name, collection, id, data, edit: {}, ownerMay: OPERATIONS };
}

function limited(name: string, collection, data: object, edit: object, ownerMay: string[]) {
  return { name, collection, id: 'one', data, edit, ownerMay };
}

const LATER = '2028-01-01T00:00:00.000Z';

/** Each kind of document under an account: a sample, an edit to try, and what its owner may do. */
export const COLLECTIONS = [
  editable('profile', collections.profile, samples.PROFILE, MAIN),
  ...samples.EVIDENCE.map((item) => editable(item.kind, collections.evidence, item)),
  editable('CV', collections.cvs, samples.CV),
  editable('application', collections.applications, samples.APPLICATION),
  editable('fit answers', collections.fitAnswers, samples.FIT_ANSWERS),
  editable('form answers', collections.formAnswers, samples.FORM_ANSWERS),
  editable('posting', collections.posting('parent'), samples.POSTING, MAIN),
  editable('note', collections.notes('parent'), samples.NOTE),
  editable('letter', collections.letter('parent'), samples.LETTER, MAIN),
  editable('status event', collections.events('parent'), samples.EVENT),
  editable('CV summary', collections.cvSummaries, samples.CV_SUMMARY),
  limited(
    'CV version',
    collections.versions('parent'),
    samples.CV_VERSION,
    { sections: [] },
    WRITE_ONCE,
  ),
  limited(
    'version summary',
    collections.versionSummaries('parent'),
    samples.VERSION_SUMMARY,
    { createdAt: LATER },
    WRITE_ONCE,
  ),
  limited(
    'assessment',
    collections.assessments('parent'),
    samples.ASSESSMENT,
    { rows: [] },
    WRITE_ONCE,
  ),
  ...samples.SENT_COPIES.map((copy) =>
    limited(
      `sent ${copy.snapshot.kind}`,
      collections.sent('parent'),
      copy,
      { exportedAt: LATER },
      WRITE_ONCE,
    ),
  ),
  limited('usage', collections.usage, samples.USAGE, { runs: 0 }, READ),
  limited('AI hint', collections.aiHints('parent'), samples.AI_HINT, { hint: '' }, [
    ...READ,
    'delete',
  ]),
  limited('run', collections.tailorRuns, samples.RUN, { state: 'reviewed' }, [
    ...READ,
    'update',
    'delete',
  ]),
  limited(
    'suggestion',
    collections.suggestions('parent'),
    samples.SUGGESTION,
    { decision: 'kept' },
    [...READ, 'update', 'delete'],
  ),
  limited('ledger of AI attempts', { path: 'aiLedger' }, { attempts: 20 }, { attempts: 0 }, []),
  limited('unknown collection', { path: 'roles' }, { admin: false }, { admin: true }, []),
];

export const USER_WRITTEN = COLLECTIONS.filter(({ ownerMay }) => ownerMay.includes('create'));

export function pathOf(collection: { path: string }, id: string, userId = 'owner') {
  return `${getCollectionPath(userId, collection)}/${id}`;
}
