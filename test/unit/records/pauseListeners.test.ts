import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { insertRecord } from '@/domain/records/changes';
import { collections } from '@/domain/records/collections';
import { getCollectionState } from '@/store/recordsStore';
import { closeCollections, pauseListeners, showConfirmed, watchCollection } from '@/sync/records';
import { application } from '../applications/builders';

const activePaths = new Set<string>();

function listen(_userId, { path }, observer) {
  activePaths.add(path);
  observer.onRecords([]);
  return () => activePaths.delete(path);
}

vi.mock('@/services/firebase/loadDatabase', () => ({
  loadDatabase: () => Promise.resolve({ listen }),
}));
vi.mock('@/services/storage/mirror', () => ({
  readMirror: vi.fn(),
  writeMirror: vi.fn(),
}));
vi.mock('@/store/sessionStore', () => ({ getUserId: () => 'user' }));
vi.mock('@/sync/connection', () => ({}));

const PAUSED_PATHS = new Set(['applications']);

beforeEach(async () => {
  watchCollection(collections.applications);
  watchCollection(collections.cvs);
  await expect.poll(() => activePaths.size).toBe(2);
});

afterEach(closeCollections);

test('pausing stops only the listeners of the given paths', () => {
  pauseListeners(PAUSED_PATHS);
  expect([...activePaths]).toEqual(['cvs']);
});

test('a confirmed write reaches the store while its listener is paused', () => {
  pauseListeners(PAUSED_PATHS);
  showConfirmed([insertRecord(collections.applications, application({ id: 'a1' }))]);
  expect(getCollectionState('applications').records).toMatchObject([{ id: 'a1' }]);
});

test('the returned function restarts the listeners', async () => {
  const resumeListeners = pauseListeners(PAUSED_PATHS);
  resumeListeners();
  await expect.poll(() => activePaths.has('applications')).toBe(true);
});
