import { describe, expect, it, vi } from 'vitest';
import { standInModel } from '../../dev/functions/standInModel';
import { insertRecord } from '../../src/domain/records/changes';
import { collections } from '../../src/domain/records/collections';
import {
  createAiUser,
  createStubModel,
  createDelayedModel,
  application,
  cv,
  db,
  createSection,
  REWRITE,
  SUMMARY,
} from './aiUser';
import { createCompletion, startModelServer } from './modelServer';

vi.mock('firebase-functions/logger');

describe('a tailoring run', () => {
  it('stores undecided suggestions, charges once and leaves the CV alone', async () => {
    const user = await createAiUser();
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
    expect(await user.records.readRecord(collections.cvs, 'cv')).toEqual(cv);
    expect(await user.used()).toBe(1);
  });

  it('drops one line, quotes its words, and offers the rest of the section', async () => {
    const user = await createAiUser();
    const body = '• Wrote reports in SQL\n• Trained staff at Fabrikam';
    await user.tailor('run', { model: createStubModel({ sections: [{ ref: 's2', body }] }) });
    expect((await user.run('run')).leftOut).toEqual([
      { sectionKey: 'job', reasons: ['employer'], quotes: ['Fabrikam'] },
    ]);
    expect(await user.suggestions('run')).toMatchObject([
      { suggested: '• Wrote reports in SQL\n• Trained staff' },
    ]);
  });

  it('ignores a null body among good ones', async () => {
    const user = await createAiUser();
    const content = JSON.stringify({ sections: [{ ref: 's2', body: null }, ...REWRITE.sections] });
    const { model } = await startModelServer((response) => response.end(createCompletion(content)));
    await user.tailor('run', { model });
    expect(await user.suggestions('run')).toMatchObject([{ sectionKey: 'summary' }]);
  });

  it('stores a body without the model’s Markdown', async () => {
    const user = await createAiUser();
    const content = JSON.stringify({
      sections: [{ ref: 's2', body: '1. Wrote **SQL** reports\n2. _Trained_ staff' }],
    });
    const { model } = await startModelServer((response) => response.end(createCompletion(content)));
    await user.tailor('run', { model });
    expect(await user.suggestions('run')).toMatchObject([
      { suggested: '• Wrote SQL reports\n• Trained staff' },
    ]);
  });

  it('does not trust wording that was accepted from a format 1 run', async () => {
    const user = await createAiUser();
    const suggested = 'Analyst who builds Tableau reports.';
    const run = db.doc(`accounts/${user.id}/tailorRuns/old`);
    await run.set({ cvId: 'cv', mode: 'guided', state: 'reviewed', createdAt: cv.createdAt });
    await run.collection('suggestions').doc('summary').set({
      sectionKey: 'summary',
      original: SUMMARY,
      suggested,
      flags: [],
      decision: 'accepted',
    });
    await user.write(
      insertRecord(collections.cvs, {
        ...cv,
        sections: [createSection('summary', 'summary', suggested)],
      }),
    );

    await user.tailor('run', {
      model: createStubModel({
        sections: [{ ref: 's1', body: 'Analyst who builds reports in Tableau.' }],
      }),
    });
    expect(await user.suggestions('run')).toMatchObject([
      {
        edits: [
          {
            findings: [
              { kind: 'word', text: 'builds reports' },
              { kind: 'skill', text: 'Tableau' },
            ],
          },
        ],
      },
    ]);
  });

  it('is never made for a base CV', async () => {
    const user = await createAiUser();
    await user.write(insertRecord(collections.cvs, { ...cv, kind: 'base' }));
    await expect(user.tailor('run')).rejects.toMatchObject({ details: { reason: 'missing' } });
  });

  it.each(['guided', 'light'])('by the stand-in passes every check in %s mode', async (mode) => {
    const user = await createAiUser();
    await user.tailor('run', { model: standInModel }, mode);
    expect(await user.suggestions('run')).toMatchObject([
      { suggested: '• Wrote SQL reports\n• Trained staff' },
      { suggested: `${SUMMARY} Strengths include SQL.` },
    ]);
  });
});

describe('a tailoring run that starts from another CV', () => {
  async function tailorCopy(createModel) {
    const user = await createAiUser();
    await user.write(
      insertRecord(collections.applications, { ...application, cvId: 'cv' }),
      insertRecord(collections.cvs, { ...cv, id: 'base', kind: 'base', applicationId: undefined }),
    );
    const copy = { applicationId: 'role', sourceCvId: 'base', defaultSettings: cv.settings };
    await user.call(
      { action: 'tailor', runId: 'run', cvId: 'copy', mode: 'guided', copy },
      { model: createModel(user) },
    );
    const cvs = await user.records.readCollection(collections.cvSummaries);
    return {
      linkedCvId: (await user.records.readRecord(collections.applications, 'role')).cvId,
      applicationIds: Object.fromEntries(cvs.map(({ id, applicationId }) => [id, applicationId])),
    };
  }

  it('creates and links the copy when it succeeds', async () => {
    expect(await tailorCopy(() => createStubModel(REWRITE))).toStrictEqual({
      linkedCvId: 'copy',
      applicationIds: { base: undefined, copy: 'role', cv: undefined },
    });
  });

  it.each([
    ['fails', () => createStubModel({})],
    [
      'is cancelled',
      (user) => createDelayedModel(() => user.call({ action: 'cancel', runId: 'run' })),
    ],
  ])('changes nothing when it %s', async (_, createModel) => {
    expect(await tailorCopy(createModel)).toStrictEqual({
      linkedCvId: 'cv',
      applicationIds: { base: undefined, cv: 'role' },
    });
  });
});

describe('refining hints', () => {
  const HINT = 'Name one report that you wrote in SQL.';
  const createHintOptions = (...hints) => ({
    model: createStubModel({
      hints: hints.map((hint, index) => ({ ref: `r${index + 1}`, hint, coverage: 'covered' })),
    }),
  });
  const readStoredHints = (user) => user.records.readCollection(collections.aiHints('role'));

  it.each([
    'You have a good chance.',
    'This is an 80% match.',
    'Mention your time at Fabrikam.',
    'Mention the 140 dashboards that you built.',
  ])('stores a sound hint with no label, and not “%s”', async (unsound) => {
    const user = await createAiUser();
    expect(await user.refineHints('run', createHintOptions(HINT, unsound))).toEqual({
      state: 'ready',
    });
    expect((await user.run('run')).leftOut).toHaveLength(1);
    expect(await readStoredHints(user)).toMatchObject([
      { id: 'r1', requirement: 'Advanced SQL', evidenceIds: ['sql'], hint: HINT },
    ]);
    expect(await user.used()).toBe(1);
  });

  it('keeps the earlier hints, and charges nothing, when no new one can be shown', async () => {
    const user = await createAiUser();
    await user.refineHints('first', { model: standInModel });
    expect(await user.refineHints('second', createHintOptions('A good chance.'))).toEqual({
      state: 'failed',
      failure: 'unusable',
    });
    expect(await readStoredHints(user)).toHaveLength(2);
    expect(await user.used()).toBe(1);
  });

  it('stores the known items that the model names as support', async () => {
    const user = await createAiUser();
    await user.refineHints('run', {
      model: createStubModel({ hints: [{ ref: 'r2', hint: HINT, support: ['e1', 'e9'] }] }),
    });
    expect(await readStoredHints(user)).toMatchObject([{ supportIds: ['job'] }]);
  });

  it('has a pending run while the model works', async () => {
    const user = await createAiUser();
    const readRun = vi.fn(() => user.run('run'));
    await user.refineHints('run', { model: createDelayedModel(readRun) });
    expect(readRun).toHaveResolvedWith(
      expect.objectContaining({ job: 'refineHints', applicationId: 'role', state: 'pending' }),
    );
  });

  it('refuses a second run for the application while one is pending', async () => {
    const user = await createAiUser();
    const startSecondRun = vi.fn(() =>
      user.refineHints('second', createHintOptions(HINT)).catch(({ details }) => details),
    );
    await user.refineHints('first', {
      model: createDelayedModel(startSecondRun, { hints: [{ ref: 'r1', hint: HINT }] }),
    });
    expect(startSecondRun).toHaveResolvedWith({ reason: 'alreadyRunning' });
    expect(await user.used()).toBe(1);
  });

  it('can be cancelled without a charge', async () => {
    const user = await createAiUser();
    const cancelRun = () => user.call({ action: 'cancel', runId: 'run' });
    await user.refineHints('run', {
      model: createDelayedModel(cancelRun, { hints: [{ ref: 'r1', hint: HINT }] }),
    });
    expect([await readStoredHints(user), await user.used()]).toEqual([[], 0]);
  });

  it('charges a repeated request once', async () => {
    const user = await createAiUser();
    await user.refineHints('run', createHintOptions(HINT));
    await user.refineHints('run', createHintOptions(HINT));
    expect(await user.used()).toBe(1);
  });

  it('needs the plan’s assess feature', async () => {
    const user = await createAiUser({ aiFeatures: ['guided', 'light'] });
    await expect(user.refineHints('run')).rejects.toMatchObject({
      details: { reason: 'notInPlan' },
    });
  });
});
