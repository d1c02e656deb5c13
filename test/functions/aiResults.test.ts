import { describe, expect, it } from 'vitest';
import { standInModel } from '../../dev/functions/standInModel';
import { insertRecord } from '../../src/domain/records/changes';
import { collections } from '../../src/domain/records/collections';
import { aiUser, answering, cv, REWRITE, SUMMARY } from './aiUser';

describe('a tailoring run', () => {
  it('stores undecided suggestions, charges once and leaves the CV alone', async () => {
    const user = await aiUser();
    expect(await user.tailor('run')).toEqual({ state: 'ready' });
    expect(await user.run('run')).toMatchObject({ cvId: 'cv', mode: 'guided', state: 'ready' });
    expect(await user.suggestions('run')).toMatchObject([
      {
        sectionKey: 'summary',
        original: SUMMARY,
        suggested: REWRITE.sections[0].body,
        decision: 'undecided',
      },
    ]);
    expect(await user.records.one(collections.cvs, 'cv')).toEqual(cv);
    expect(await user.used()).toBe(1);
  });

  it.each([
    ['guided', '• Trained staff at Fabrikam\n• Wrote SQL reports', 'employer'],
    ['light', '• Wrote SQL reports\n• Coached staff', 'beyondLight'],
  ])('in %s mode says what it left out', async (mode, body, reason) => {
    const user = await aiUser();
    await user.tailor(
      'run',
      { model: answering({ sections: [...REWRITE.sections, { ref: 's2', body }] }) },
      mode,
    );
    expect((await user.run('run')).leftOut).toEqual([{ sectionKey: 'job', reasons: [reason] }]);
    expect(await user.suggestions('run')).toMatchObject([{ sectionKey: 'summary' }]);
  });

  it('is never made for a base CV', async () => {
    const user = await aiUser();
    await user.write(insertRecord(collections.cvs, { ...cv, kind: 'base' }));
    await expect(user.tailor('run')).rejects.toMatchObject({ details: { reason: 'missing' } });
  });

  it.each(['guided', 'light'])('by the stand-in passes every check in %s mode', async (mode) => {
    const user = await aiUser();
    await user.tailor('run', { model: standInModel }, mode);
    expect(await user.suggestions('run')).toMatchObject([
      { suggested: '• Wrote SQL reports\n• Trained staff', flags: [] },
      { suggested: `${SUMMARY} Strengths include SQL.`, flags: [] },
    ]);
  });
});

describe('refining hints', () => {
  const HINT = 'Name one report that you wrote in SQL.';
  const hinting = (...hints) => ({
    model: answering({
      hints: hints.map((hint, index) => ({ ref: `r${index + 1}`, hint, coverage: 'covered' })),
    }),
  });
  const storedHints = (user) => user.records.all(collections.aiHints('role'));

  it.each([
    'You have a good chance.',
    'This is an 80% match.',
    'Mention your time at Fabrikam.',
    'Mention the 140 dashboards that you built.',
  ])('stores a sound hint with no label, and not “%s”', async (unsound) => {
    const user = await aiUser();
    expect(await user.refineHints('run', hinting(HINT, unsound))).toEqual({ state: 'ready' });
    expect(await storedHints(user)).toEqual([
      { id: 'r1', requirement: 'Advanced SQL', evidenceIds: ['sql'], hint: HINT },
    ]);
    expect(await user.used()).toBe(1);
  });

  it('keeps the earlier hints, and charges nothing, when no new one can be shown', async () => {
    const user = await aiUser();
    await user.refineHints('first', { model: standInModel });
    expect(await user.refineHints('second', hinting('A good chance.'))).toEqual({
      state: 'failed',
      failure: 'unusable',
    });
    expect(await storedHints(user)).toHaveLength(2);
    expect(await user.used()).toBe(1);
  });

  it('charges a repeated request once', async () => {
    const user = await aiUser();
    await user.refineHints('run', hinting(HINT));
    await user.refineHints('run', hinting(HINT));
    expect(await user.used()).toBe(1);
  });

  it('needs the plan’s assess feature', async () => {
    const user = await aiUser({ aiFeatures: ['guided', 'light'] });
    await expect(user.refineHints('run')).rejects.toMatchObject({
      details: { reason: 'notInPlan' },
    });
  });
});
