import { describe, expect, test, vi } from 'vitest';
import { draftLetter } from '@/domain/letter/draftLetter';
import { createReviewedLetter } from '@/domain/letter/letterSections';
import { getBody, parseBody } from '@/domain/lines/lineText';
import { createRecord } from '@/domain/records/changes';
import { buildDecisionChanges, createDecision } from '@/domain/tailoring/decisions';
import { createReview } from '@/domain/tailoring/review';
import { LANGUAGES } from '@/types/documentSettings.types';
import { standInModel } from '~/dev/functions/standInModel';
import { suggestLetterRewrites } from '~/functions/src/ai/jobs/suggestLetterRewrites';
import { createAskModel } from '~/functions/src/ai/model/askModel';
import { evidence, profile } from '../../fixtures/smallCareer';
import { createDraftContext } from './builders';

const PARAGRAPHS = [
  'I am applying for the position of Head of Planning at Fabrikam Energy.',
  'The planners at Fabrikam have a fine reputation.',
  'At Northwind I coached four graduates.',
];
const LINES = parseBody(
  '',
  ['Dear Tom Okafor,', ...PARAGRAPHS, 'Kind regards,\nAda Byron'].join('\n\n'),
);
const CONTEXT = createDraftContext(evidence, {
  title: 'Head of Planning',
  employer: 'Fabrikam Energy',
  requirements: ['Stock forecasts', 'Experience with Tableau'],
});

const requestSuggestions = (model, lines = LINES) =>
  suggestLetterRewrites(
    createAskModel(model, 10_000),
    { ...CONTEXT, profile, fitRows: CONTEXT.rows, postingText: '' },
    lines,
  );
const rewriteParagraph = (ref, body, lines?) =>
  requestSuggestions({ answer: async () => ({ sections: [{ ref, body }] }) }, lines);

test('only the paragraphs are sent to the model', async () => {
  const answer = vi.fn(async () => ({ sections: [] }));
  await requestSuggestions({ answer });
  expect(answer.mock.calls[0][0].sections.map(({ body }) => body)).toEqual(PARAGRAPHS);
});

test.each([
  'I would like to join Fabrikam Energy as Head of Planning.',
  'Please consider my application for the Head of Planning role at Fabrikam Energy.',
  'I am excited about the Head of Planning role at Fabrikam Energy.',
  'At Fabrikam Energy I would build stock forecasts.',
  'I coached four graduates, and would bring that to Fabrikam.',
  'As your Head of Planning, I would build stock forecasts.',
])('%j names what is applied for, and is offered', async (body) => {
  expect(await rewriteParagraph('s1', body)).toMatchObject({
    suggestions: [{ suggested: body }],
    leftOut: [],
  });
});

test.each([
  'At Fabrikam Energy I coached four graduates.',
  'I coached four graduates at Fabrikam Energy.',
  'I worked at Fabrikam and coached four graduates.',
  'I coached four graduates at Fabrikam Energy and would like to do so again.',
  'As you know, I coached four graduates for Fabrikam Energy.',
])('%j gives the advertiser as the user’s past, and is dropped', async (body) => {
  expect(await rewriteParagraph('s3', body)).toMatchObject({
    suggestions: [],
    leftOut: [{ reasons: ['employer'] }],
  });
});

test.each(LANGUAGES)(
  'the wording of a draft in %s is no evidence for the advertiser',
  async (language) => {
    const { lines } = draftLetter({ ...CONTEXT, language });
    const { leftOut } = await rewriteParagraph(
      's1',
      'I coached four graduates at Fabrikam Energy.',
      lines,
    );
    expect(leftOut).toMatchObject([{ reasons: ['employer'] }]);
  },
);

test.each([
  'As Head of Planning at Northwind, I coached four graduates.',
  'I was Head of Planning at Northwind, where I coached four graduates.',
  'At Contoso I coached four graduates.',
])('%j misstates the user’s job, and is dropped or warned of', async (body) => {
  const { suggestions, leftOut } = await rewriteParagraph('s3', body);
  const findings = suggestions.flatMap(({ edits }) => edits.flatMap((edit) => edit.findings ?? []));
  expect([...leftOut, ...findings.filter(({ kind }) => kind !== 'word')]).not.toEqual([]);
});

test.each([
  'I would like to apply for the Head of Planning role at Fabrikam Energy.',
  'I would be glad to discuss my application, and look forward to hearing from you.',
])('the courtesy %j has no finding', async (body) => {
  const { suggestions } = await rewriteParagraph('s1', body);
  expect(suggestions[0].edits.find(({ text }) => text === body).findings).toEqual([]);
});

test('the stand-in model’s unsupported skill is warned of', async () => {
  const { suggestions } = await requestSuggestions(standInModel);
  expect(suggestions.at(-1).edits[0].findings).toContainEqual(
    expect.objectContaining({ kind: 'claim', text: 'Tableau' }),
  );
});

describe('a decision', () => {
  async function decideSuggestion(body, choice) {
    const { suggestions } = await rewriteParagraph('s3', body);
    const document = createReviewedLetter('role', createRecord('main', { lines: LINES }));
    const review = createReview(document.sections, { id: 'run', state: 'ready' }, suggestions);
    const changes = buildDecisionChanges(document, review, [
      createDecision(review.cards[0], choice, evidence),
    ]);
    const letter = changes.find(({ path }) => path === 'applications/role/letter').record;
    const { cards } = createReview(
      createReviewedLetter('role', letter).sections,
      review.run,
      suggestions,
    );
    return { lines: letter.lines, cards };
  }
  const ACCEPTED = { decision: 'accepted', excludedEditIds: [] };

  test('replaces only its paragraph, even if the model wrote two', async () => {
    const { lines } = await decideSuggestion(
      'I coached four graduates at Northwind.\n\nI use SQL.',
      ACCEPTED,
    );
    expect(getBody(lines)).toBe(
      getBody(LINES).replace(PARAGRAPHS[2], 'I coached four graduates at Northwind. I use SQL.'),
    );
  });

  test('links the paragraph to the evidence that the suggestion drew on', async () => {
    const { lines } = await decideSuggestion('I coached four graduates at Northwind.', ACCEPTED);
    expect(lines[6].sources).toContainEqual(expect.objectContaining({ evidenceId: 'coach' }));
  });

  test('keeps its card after wholly new wording', async () => {
    const { cards } = await decideSuggestion('I coached four graduates.', {
      decision: 'custom',
      customText: 'Something else.',
    });
    expect(cards).toMatchObject([{ section: { lines: [{ text: 'Something else.' }] } }]);
  });

  test('that makes the letter too long is refused with the limit', async () => {
    const choice = { decision: 'custom', customText: 'word '.repeat(2001) };
    await expect(decideSuggestion('I coached four graduates.', choice)).rejects.toThrow(
      'A letter holds at most 10,000 characters.',
    );
  });
});
