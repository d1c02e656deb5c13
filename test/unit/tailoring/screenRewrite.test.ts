import { describe, expect, it } from 'vitest';
import { parseBody } from '@/domain/lines/lineText';
import { isWarning } from '@/domain/tailoring/findings';
import { ORIGINAL, screenAnswer } from '../../fixtures/tailoring';

const screenBody = (mode, original, body, kind = 'custom') =>
  screenAnswer('k', body, {
    mode,
    sections: [{ key: 'k', kind, heading: '', lines: parseBody('k', original) }],
  });
const createRejection = (...reasons) => ({
  suggestions: [],
  leftOut: [{ sectionKey: 'k', reasons }],
});

describe('guided improvement', () => {
  it('restores the original of a dropped sentence, and keeps the other sentences', () => {
    const { suggestions } = screenAnswer(
      'summary',
      'Analyst with a PhD who turns messy data into decisions. Writes SQL.',
    );
    expect(suggestions[0].suggested).toBe(`${ORIGINAL.summary} Writes SQL.`);
  });

  it('removes nothing if a dropped line resembles no original', () => {
    expect(screenAnswer('summary', 'Holds a PhD.').suggestions).toEqual([]);
  });

  it('restores a name that was given a certificate', () => {
    expect(screenAnswer('skills', 'SQL (certified), Forecasting').suggestions[0].suggested).toBe(
      'SQL, Forecasting',
    );
  });

  it('names a removed bullet', () => {
    const { edits } = screenAnswer('job', '• Trained 4 new starters').suggestions[0];
    expect(edits[1]).toMatchObject({
      text: '',
      originals: [{ text: expect.stringContaining('Wrote SQL') }],
    });
  });

  it.each([
    ['trusts wording that the user typed', undefined, []],
    ['does not trust wording from an earlier run', true, ['Tableau']],
  ])('%s', (_, isSuggested, expectedTexts) => {
    const sections = [
      {
        key: 'k',
        kind: 'custom',
        lines: [{ id: 'a', text: 'Wrote SQL reports in Tableau', isSuggested }],
      },
    ];
    const { edits } = screenAnswer('k', 'Built SQL reports in Tableau', { sections })
      .suggestions[0];
    expect(edits[0].findings.filter(isWarning).map(({ text }) => text)).toEqual(expectedTexts);
  });

  it('keeps the user’s own asterisks, and removes the model’s', () => {
    const { suggestions } = screenBody(
      'guided',
      'Won five **stars** twice',
      '**Twice** won five **stars**',
    );
    expect(suggestions[0].suggested).toBe('Twice won five **stars**');
  });

  it.each(['', ' \n', '- Built reports\n'])('asks for no decision on the answer %j', (body) => {
    expect(screenBody('guided', '• Built reports', body)).toEqual({ suggestions: [], leftOut: [] });
  });

  it('leaves out a body that exceeds a section’s limit', () => {
    expect(screenBody('guided', 'Built reports', 'a '.repeat(10_001))).toEqual(
      createRejection('tooLong'),
    );
  });
});

describe('light tailoring', () => {
  const bullets = [...'abcdefghi'].map((letter) => `• Did task ${letter}`);
  const nine = bullets.join('\n');

  it('may reword the summary, under the same guard', () => {
    expect(
      screenBody('light', 'An analyst.', 'An analyst who uses Excel.', 'summary').suggestions,
    ).toHaveLength(1);
    expect(screenBody('light', 'An analyst.', 'An analyst with a PhD.', 'summary')).toMatchObject(
      createRejection('qualification'),
    );
  });

  it('reorders the user’s own lines, with their marks and blank lines', () => {
    const { suggestions } = screenBody(
      'light',
      'Ran reporting.\n\n- One thing\n- Another',
      'Ran reporting.\n• Another\n• One thing',
    );
    expect(suggestions[0].suggested).toBe('Ran reporting.\n\n• Another\n• One thing');
  });

  it.each([
    ['returns seven of nine', nine, bullets.slice(2).join('\n')],
    ['rewords one', nine, nine.replace('Did task c', 'Finished task c')],
    ['adds one', nine, `${nine}\n• Did more`],
    ['repeats one in place of another', nine, nine.replace('task c', 'task a')],
    ['rewords a paragraph', 'Ran it.\n• a\n• b', 'Ran it well.\n• b\n• a'],
    ['swaps paragraphs', 'First.\nSecond.', 'Second.\nFirst.'],
    [
      'moves a bullet under another sub-heading',
      'Sales:\n• a\nStock:\n• b',
      'Sales:\n• b\nStock:\n• a',
    ],
  ])('is left out when it %s', (_, original, body) => {
    expect(screenBody('light', original, body)).toEqual(createRejection('beyondLight'));
  });
});
