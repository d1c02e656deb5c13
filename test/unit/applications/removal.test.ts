import { describe, expect, it } from 'vitest';
import { removalChanges } from '@/domain/applications/removal';
import { written } from './builders';

const cvs = [
  { id: 'linked', revision: 3, applicationId: 'a1' },
  { id: 'other', revision: 1, applicationId: 'a2' },
];

describe('deleting an application', () => {
  it('removes all that is under it, and keeps its CV without the link', async () => {
    const changes = await removalChanges('a1', cvs, async () => [{ id: 'x' }]);
    const removed = changes.filter(({ action }) => action === 'remove');
    expect(removed.map(({ path, id }) => `${path}/${id}`).sort()).toEqual([
      'applications/a1',
      'applications/a1/aiHints/x',
      'applications/a1/assessments/x',
      'applications/a1/events/x',
      'applications/a1/letter/x',
      'applications/a1/notes/x',
      'applications/a1/posting/x',
      'applications/a1/sent/x',
    ]);
    expect(written(changes, 'cvs')).toEqual([
      { id: 'linked', revision: 4, updatedAt: expect.any(String) },
    ]);
  });

  it('does not start when something under it cannot be read', async () => {
    const readCollection = ({ path }) =>
      path.endsWith('notes') ? Promise.reject(new Error('offline')) : Promise.resolve([]);
    await expect(removalChanges('a1', cvs, readCollection)).rejects.toThrow('offline');
  });
});
