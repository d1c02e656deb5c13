import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { put } from '../../../src/domain/records/changes';
import { shelves } from '../../../src/domain/records/shelves';
import { shelfState } from '../../../src/store/recordsStore';
import { closeShelves, pauseListeners, showConfirmed, watchShelf } from '../../../src/sync/records';
import { application } from '../applications/builders';

const activePaths = new Set<string>();

function listen(_userId, { path }, observer) {
  activePaths.add(path);
  observer.onRecords([]);
  return () => activePaths.delete(path);
}

vi.mock('../../../src/services/firebase/loadDatabase', () => ({
  loadDatabase: () => Promise.resolve({ listen }),
}));
vi.mock('../../../src/services/storage/mirror', () => ({
  readMirror: vi.fn(),
  writeMirror: vi.fn(),
}));
vi.mock('../../../src/store/sessionStore', () => ({ memberId: () => 'user' }));
vi.mock('../../../src/sync/connection', () => ({}));

const PAUSED_PATHS = new Set(['applications']);

beforeEach(async () => {
  watchShelf(shelves.applications);
  watchShelf(shelves.cvs);
  await expect.poll(() => activePaths.size).toBe(2);
});

afterEach(closeShelves);

test('pausing stops only the listeners of the given paths', () => {
  pauseListeners(PAUSED_PATHS);
  expect([...activePaths]).toEqual(['cvs']);
});

test('a confirmed write reaches the store while its listener is paused', () => {
  pauseListeners(PAUSED_PATHS);
  showConfirmed([put(shelves.applications, application({ id: 'a1' }))]);
  expect(shelfState('applications').records).toMatchObject([{ id: 'a1' }]);
});

test('the returned function restarts the listeners', async () => {
  const resumeListeners = pauseListeners(PAUSED_PATHS);
  resumeListeners();
  await expect.poll(() => activePaths.has('applications')).toBe(true);
});
