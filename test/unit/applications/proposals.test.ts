import { describe, expect, it } from 'vitest';
import { applyProposals } from '@/domain/applications/proposals';

const NONE = { found: [], added: [] };

describe('proposed requirements', () => {
  it('go after the lines that the user typed, without repeating one', () => {
    expect(applyProposals('sql\nA licence', NONE, ['SQL', 'Python']).text).toBe(
      'sql\nA licence\nPython',
    );
  });

  it('give way to those of another posting, unless they were edited', () => {
    const { proposals } = applyProposals('Mine', NONE, ['SQL', 'Python']);
    expect(applyProposals('Mine\nSQL\nPython 3', proposals, ['Welding']).text).toBe(
      'Mine\nPython 3\nWelding',
    );
  });

  it('never take away a typed line that the posting happened to share', () => {
    const { text, proposals } = applyProposals('SQL', NONE, ['SQL', 'Python']);
    expect(applyProposals(text, proposals, []).text).toBe('SQL');
  });

  it('stay deleted when the posting is touched up', () => {
    const { proposals } = applyProposals('', NONE, ['SQL', 'Python']);
    expect(applyProposals('SQL', proposals, ['SQL', 'Python', 'Excel']).text).toBe('SQL\nExcel');
  });

  it('leave the field exactly as typed when there is nothing to add', () => {
    expect(applyProposals(' Mine \n\n', NONE, []).text).toBe(' Mine \n\n');
  });
});
