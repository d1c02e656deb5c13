import { collectionPath, MAIN, shelves } from '../../src/domain/records/shelves';
import * as samples from './samples';

export const OPERATIONS = ['get', 'list', 'create', 'update', 'delete'];
const READ = ['get', 'list'];
const WRITE_ONCE = [...READ, 'create', 'delete'];

function editable(name: string, shelf, data: object, id = 'one') {
  return { name, shelf, id, data, edit: { revision: 2 }, ownerMay: OPERATIONS };
}

function limited(name: string, shelf, data: object, edit: object, ownerMay: string[]) {
  return { name, shelf, id: 'one', data, edit, ownerMay };
}

const LATER = '2028-01-01T00:00:00.000Z';

/** Each kind of document under an account: a sample, an edit to try, and what its owner may do. */
export const COLLECTIONS = [
  editable('profile', shelves.profile, samples.PROFILE, MAIN),
  ...samples.EVIDENCE.map((item) => editable(item.kind, shelves.evidence, item)),
  editable('CV', shelves.cvs, samples.CV),
  editable('application', shelves.applications, samples.APPLICATION),
  editable('posting', shelves.posting('parent'), samples.POSTING, MAIN),
  editable('note', shelves.notes('parent'), samples.NOTE),
  editable('letter', shelves.letter('parent'), samples.LETTER, MAIN),
  limited('status event', shelves.events('parent'), samples.EVENT, { note: '' }, WRITE_ONCE),
  limited(
    'assessment',
    shelves.assessments('parent'),
    samples.ASSESSMENT,
    { rows: [] },
    WRITE_ONCE,
  ),
  ...samples.SENT_COPIES.map((copy) =>
    limited(
      `sent ${copy.manuscript.kind}`,
      shelves.sent('parent'),
      copy,
      { exportedAt: LATER },
      WRITE_ONCE,
    ),
  ),
  limited('usage', shelves.usage, samples.USAGE, { runs: 0 }, READ),
  limited('AI hint', shelves.aiHints('parent'), samples.AI_HINT, { hint: '' }, [...READ, 'delete']),
  limited('run', shelves.tailorRuns, samples.RUN, { state: 'reviewed' }, [
    ...READ,
    'update',
    'delete',
  ]),
  limited('suggestion', shelves.suggestions('parent'), samples.SUGGESTION, { decision: 'kept' }, [
    ...READ,
    'update',
    'delete',
  ]),
  limited('ledger of AI attempts', { path: 'aiLedger' }, { attempts: 20 }, { attempts: 0 }, []),
  limited('unknown collection', { path: 'roles' }, { admin: false }, { admin: true }, []),
];

export const USER_WRITTEN = COLLECTIONS.filter(({ ownerMay }) => ownerMay.includes('create'));

export function pathOf(shelf: { path: string }, id: string, userId = 'owner') {
  return `${collectionPath(userId, shelf)}/${id}`;
}
