import { getBody, parseBody } from '@/domain/lines/lineText';
import { createRecord } from '@/domain/records/changes';
import { buildDecisionChanges, discardChanges, overwritesEdit } from '@/domain/tailoring/decisions';
import { selectAcceptableReorderings } from '@/domain/tailoring/reorderings';
import { reviewOf } from '@/domain/tailoring/review';
import { runRemovalChanges } from '@/domain/tailoring/runRemoval';
import { describe, expect, it } from 'vitest';

const run = {
  id: 'run',
  cvId: 'cv',
  mode: 'guided',
  state: 'ready',
  createdAt: '2027-01-01T00:00:00.000Z',
};
const suggestion = (key, fields = {}) => ({
  id: key,
  sectionKey: key,
  original: `old ${key}`,
  suggested: `new ${key}`,
  flags: [],
  decision: 'undecided',
  ...fields,
});
const cvWith = (bodies) =>
  createRecord('cv', {
    sections: Object.entries(bodies).map(([key, body]) => ({
      key,
      kind: 'custom',
      heading: key,
      lines: parseBody(key, body),
    })),
  });
const bodiesAfter = (changes) =>
  changes.find(({ path }) => path === 'cvs').record.sections.map(({ lines }) => getBody(lines));

describe('a review', () => {
  it('has cards in the CV’s order, and none for a removed or untouched section', () => {
    const cv = cvWith({ b: 'old b', plain: 'as it was', a: 'old a' });
    const review = reviewOf(cv, run, [
      suggestion('a'),
      suggestion('b', { decision: 'kept' }),
      suggestion('gone'),
    ]);
    expect(review.cards.map(({ section }) => section.key)).toEqual(['b', 'a']);
    expect(review.undecided.map(({ section }) => section.key)).toEqual(['a']);
  });
});

describe('a decision', () => {
  const cv = cvWith({ a: 'old a', b: 'old b' });
  const decide = (onCv, suggestions, choice) => {
    const review = reviewOf(onCv, run, suggestions);
    return buildDecisionChanges(onCv, review, [review.cards[0]], choice);
  };

  it.each([
    [{ decision: 'accepted' }, 'new a'],
    [{ decision: 'kept' }, 'old a'],
    [{ decision: 'custom', customText: 'mine' }, 'mine'],
  ])('%j changes its own section only', (choice, body) => {
    const changes = decide(cv, [suggestion('a'), suggestion('b')], choice);
    expect(bodiesAfter(changes)).toEqual([body, 'old b']);
    expect(changes.filter(({ path }) => path !== 'cvs')).toMatchObject([
      { action: 'update', path: 'tailorRuns/run/suggestions', id: 'a', record: choice },
    ]);
  });

  it('can be changed back', () => {
    const changes = decide(cvWith({ a: 'new a' }), [suggestion('a', { decision: 'accepted' })], {
      decision: 'kept',
    });
    expect(bodiesAfter(changes)).toEqual(['old a']);
  });

  it('throws if it would take the CV over its size limit', () => {
    const fullBodies = [...'bcdefg'].map((key) => [key, 'x'.repeat(20_000)]);
    const fullCv = cvWith({ a: '', ...Object.fromEntries(fullBodies) });
    expect(() => decide(fullCv, [suggestion('a')], { decision: 'accepted' })).toThrow(RangeError);
  });

  it('marks the run reviewed when it is the last', () => {
    const changes = decide(cv, [suggestion('a'), suggestion('b', { decision: 'kept' })], {
      decision: 'kept',
    });
    expect(changes.at(-1)).toMatchObject({
      action: 'update',
      path: 'tailorRuns',
      id: 'run',
      record: { state: 'reviewed' },
    });
  });

  it('knows when it would replace a hand edit', () => {
    const [edited, untouched] = reviewOf(cvWith({ a: 'by hand', b: 'old b' }), run, [
      suggestion('a'),
      suggestion('b'),
    ]).cards;
    expect(overwritesEdit(edited, { decision: 'accepted' })).toBe(true);
    expect(overwritesEdit(edited, { decision: 'kept' })).toBe(true);
    expect(overwritesEdit(edited, { decision: 'custom', customText: 'by hand' })).toBe(false);
    expect(overwritesEdit(untouched, { decision: 'accepted' })).toBe(false);
  });
});

describe('accepting the reorderings together', () => {
  const original = '• Ran payroll\n• Wrote SQL';
  const reordered = '• Wrote SQL\n• Ran payroll';

  /** Section `a` is a plain reordering. `fields` and `body` override section `b`. */
  function acceptReorderings({ fields = {}, body = original } = {}) {
    const cv = cvWith({ a: original, b: body });
    const review = reviewOf(cv, run, [
      suggestion('a', { original, suggested: reordered }),
      suggestion('b', { original, suggested: reordered, ...fields }),
    ]);
    const cards = selectAcceptableReorderings(review);
    return buildDecisionChanges(cv, review, cards, { decision: 'accepted' });
  }

  it('applies each of them', () => {
    expect(bodiesAfter(acceptReorderings())).toEqual([reordered, reordered]);
  });

  it('marks the run reviewed when no other suggestion is undecided', () => {
    expect(acceptReorderings().at(-1)).toMatchObject({ id: 'run', record: { state: 'reviewed' } });
  });

  it('skips a suggestion that also changes a word', () => {
    const changes = acceptReorderings({ record: { suggested: '• Wrote SQL\n• Led payroll' } });
    expect(bodiesAfter(changes)).toEqual([reordered, original]);
  });

  it('skips a suggestion that is already decided', () => {
    const changes = acceptReorderings({ record: { decision: 'kept' } });
    expect(bodiesAfter(changes)).toEqual([reordered, original]);
  });

  it('skips a section that was edited after the run', () => {
    expect(bodiesAfter(acceptReorderings({ body: 'edited' }))).toEqual([reordered, 'edited']);
  });
});

describe('discarding a run', () => {
  it('brings back the originals, and keeps what the user wrote', () => {
    const cv = cvWith({ a: 'new a', b: 'mine', c: 'new c, then edited', d: 'old d' });
    const changes = discardChanges(
      cv,
      reviewOf(cv, run, [
        suggestion('a', { decision: 'accepted' }),
        suggestion('b', { decision: 'custom', customText: 'mine' }),
        suggestion('c', { decision: 'accepted' }),
        suggestion('d'),
        suggestion('gone'),
      ]),
    );
    expect(bodiesAfter(changes)).toEqual(['old a', 'mine', 'new c, then edited', 'old d']);
    expect(changes.filter(({ action }) => action === 'delete').map(({ id }) => id)).toEqual([
      'a',
      'b',
      'c',
      'd',
      'gone',
      'run',
    ]);
  });

  it('leaves a pending run to the server', () => {
    expect(runRemovalChanges({ ...run, state: 'pending' }, [])).toEqual([]);
  });
});
