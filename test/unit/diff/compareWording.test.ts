import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseBodyLines } from '@/domain/cv/body';
import { compareWording } from '@/domain/diff/compareWording';

const formatSegment = ({ text, changed }) => (changed ? `[${text}]` : text);
const formatLines = (lines) =>
  lines
    .map(
      ({ bullet, segments, moved }) =>
        (bullet ? '• ' : '') + segments.map(formatSegment).join('') + (moved ? ` (${moved})` : ''),
    )
    .join('\n');
const compareTexts = (before, after) =>
  Object.values(compareWording(before, after)).map(formatLines);

describe('comparing wording', () => {
  it.each([
    [
      'Made weekly reports',
      'Built and ran weekly reports',
      '[Made] weekly reports',
      '[Built and ran] weekly reports',
    ],
    [
      'Создал отчёты для банка',
      'Создала отчёты для банка',
      '[Создал] отчёты для банка',
      '[Создала] отчёты для банка',
    ],
    [
      'Served 1,200 of O’Neill’s users',
      'Served 1,900 of O’Neill’s users',
      'Served [1,200] of O’Neill’s users',
      'Served [1,900] of O’Neill’s users',
    ],
    ['売上を分析した', '売上を改善した', '売上を[分析]した', '売上を[改善]した'],
    ['', 'A new summary.', '', '[A new summary.]'],
    ['Same  words', 'Same words ', 'Same  words', 'Same words'],
  ])('marks whole words between “%s” and “%s”', (before, after, ...expected) => {
    expect(compareTexts(before, after)).toEqual(expected);
  });

  it('merges a lone common word into the rewritten text around it', () => {
    expect(
      compareTexts(
        'Retail analyst who turns messy data into reports that managers read',
        'Retail analyst with broad experience of data modelling and dashboards that guide pricing',
      ),
    ).toEqual([
      'Retail analyst [who turns messy data into reports that managers read]',
      'Retail analyst [with broad experience of data modelling and dashboards that guide pricing]',
    ]);
  });

  it('keeps a common word between two short edits unchanged', () => {
    expect(compareTexts('Made weekly reports', 'Built weekly dashboards')[1]).toBe(
      '[Built] weekly [dashboards]',
    );
  });

  it('keeps a common number unchanged inside rewritten text', () => {
    expect(compareTexts('Looked after 14 people', 'Supervised 14 nurses')[1]).toBe(
      '[Supervised] 14 [nurses]',
    );
  });

  it('marks only the new words when two lines are joined', () => {
    const lines = ['Manager of a web team.', 'Nine years of database work.'];
    expect(compareTexts(lines.join('\n'), `${lines.join(' ')} Strong in SQL`)).toEqual([
      lines.join('\n'),
      `${lines.join(' ')} [Strong in SQL]`,
    ]);
  });

  it('shows a reordered bullet as moved, not as rewritten', () => {
    expect(
      compareTexts(
        '• Ran payroll\n• Trained staff\n• Wrote SQL',
        '• Wrote SQL\n• Ran payroll\n• Trained staff',
      ),
    ).toEqual([
      '• Ran payroll\n• Trained staff\n• Wrote SQL',
      '• Wrote SQL (up)\n• Ran payroll\n• Trained staff',
    ]);
  });

  it('follows a bullet that was both moved and reworded', () => {
    const [, after] = compareTexts(
      '• Ran the payroll\n• Wrote SQL reports',
      '• Wrote daily SQL reports\n• Ran the payroll',
    );
    expect(after).toBe('• Wrote [daily] SQL reports (up)\n• Ran the payroll');
  });

  it('shows both texts as a CV prints them', () => {
    const text = fc
      .array(fc.oneof(fc.constantFrom('\n', ' ', '• ', 'data'), fc.string({ unit: 'grapheme' })))
      .map((parts) => parts.join(''));
    const joinSegments = (lines) =>
      lines.map(({ bullet, segments }) => ({
        bullet,
        text: segments.map((part) => part.text).join(''),
      }));
    fc.assert(
      fc.property(text, text, (before, after) => {
        expect(Object.values(compareWording(before, after)).map(joinSegments)).toEqual(
          [before, after].map(parseBodyLines),
        );
      }),
    );
  });

  it('pairs hundreds of changed lines in their order', () => {
    const lines = (verb) =>
      Array.from({ length: 300 }, (_, index) => `${verb} report ${index}`).join('\n');
    expect(compareTexts(lines('Made'), lines('Built'))).toEqual([
      lines('[Made]'),
      lines('[Built]'),
    ]);
  });
});
