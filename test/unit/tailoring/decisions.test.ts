import { describe, expect, it } from 'vitest';
import { getBody } from '@/domain/lines/lineText';
import {
  buildDecisionChanges,
  buildDiscardChanges,
  createDecision,
  createReviewedCv,
} from '@/domain/tailoring/decisions';
import { createReview, selectUndecidedReorderings } from '@/domain/tailoring/review';
import { buildRunDeletion, selectApplicationRuns } from '@/domain/tailoring/runRemoval';
import { evidence, ORIGINAL, SUGGESTED, buildReadyRunSeed } from '../../fixtures/tailoring';
import { ACCEPT, KEEP, RUN } from './reviewSession';

function loadReview(options, changeSections = (sections) => sections) {
  const records = buildReadyRunSeed(options).map(({ record }) => record);
  const stored = records.find(({ id }) => id === 'tailored');
  const cv = { ...stored, sections: changeSections(stored.sections) };
  const suggestions = records.filter(({ sectionKey }) => sectionKey);
  return { document: createReviewedCv(cv), review: createReview(cv.sections, RUN, suggestions) };
}

const decideFirst = ({ document, review }, choice) =>
  buildDecisionChanges(document, review, [createDecision(review.cards[0], choice, evidence)]);

const getKeys = (cards) => cards.map(({ section }) => section.key);

function getBodies(changes) {
  const { sections } = changes.find(({ path }) => path === 'cvs').record;
  return Object.fromEntries(sections.map(({ key, lines }) => [key, getBody(lines)]));
}

describe('a review', () => {
  it('has cards in the CV’s order, and none for a removed section', () => {
    const { review } = loadReview({}, (sections) => sections.slice(1).reverse());
    expect(getKeys(review.cards)).toEqual(['skills', 'job']);
  });

  it('does not wait for the card of a hidden section', () => {
    const { review } = loadReview({}, ([summary, ...others]) => [
      { ...summary, hidden: true },
      ...others,
    ]);
    expect(getKeys(review.undecided)).toEqual(['job', 'skills']);
  });

  it('tells a reordering from a rewording', () => {
    expect(getKeys(selectUndecidedReorderings(loadReview().review))).toEqual(['skills']);
  });
});

describe('a decision', () => {
  it.each([
    [ACCEPT, SUGGESTED.summary],
    [KEEP, ORIGINAL.summary],
    [{ decision: 'custom', customText: 'Mine' }, 'Mine'],
  ])('%j is stored, and changes only its own section', (choice, summary) => {
    const changes = decideFirst(loadReview(), choice);
    expect(changes[0]).toMatchObject({
      path: 'tailorRuns/run/suggestions',
      id: 'summary',
      record: choice,
    });
    expect(getBodies(changes)).toEqual({ ...ORIGINAL, summary });
  });

  it('throws if it would exceed a size limit', () => {
    const choice = { decision: 'custom', customText: 'x'.repeat(20_001) };
    expect(() => decideFirst(loadReview(), choice)).toThrow(RangeError);
  });

  it('marks the run reviewed when it is the last', () => {
    const changes = decideFirst(loadReview({ decisions: { job: 'kept', skills: 'kept' } }), KEEP);
    expect(changes.at(-1)).toMatchObject({ path: 'tailorRuns', record: { state: 'reviewed' } });
  });
});

describe('discarding a run', () => {
  const summary = SUGGESTED.summary.replace('weekly', 'daily');
  const { document, review } = loadReview({
    decisions: { summary: 'accepted', job: 'accepted' },
    handEdits: { summary },
  });
  const changes = buildDiscardChanges(document, review, evidence);

  it('restores the originals, except where the user has edited since', () => {
    expect(getBodies(changes)).toEqual({ ...ORIGINAL, summary });
  });

  it('deletes the run with its suggestions', () => {
    const deletions = changes.filter(({ action }) => action === 'delete');
    expect(deletions.map(({ id }) => id)).toEqual(['summary', 'job', 'skills', 'run']);
  });
});

it('deletes an application’s hints runs, letter runs and failed runs, and leaves the others', () => {
  const runs = [
    { id: 'hints', job: 'refineHints', state: 'ready' },
    { id: 'pending', job: 'refineHints', state: 'pending' },
    { id: 'letter', job: 'improveLetter', state: 'ready' },
    { id: 'failed', job: 'tailor', state: 'failed' },
    { id: 'ready', job: 'tailor', state: 'ready' },
  ].map((run) => ({ ...run, applicationId: 'role' }));
  const deletions = selectApplicationRuns(runs, 'role').flatMap((run) => buildRunDeletion(run, []));
  expect(deletions.map(({ id }) => id)).toEqual(['hints', 'letter', 'failed']);
});
