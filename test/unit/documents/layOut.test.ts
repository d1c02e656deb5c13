import { describe, expect, it } from 'vitest';
import { FONT_NAMES, measureFont } from '~/dev/assets/fontFiles';
import fontWidths from '@/domain/documents/fontWidths.json';
import { layOut } from '@/domain/documents/layOut';
import { findMissingCharacters } from '@/domain/documents/measure';
import {
  toPrintableText,
  readsRightToLeft,
  joinSpanText,
  splitAtLinks,
} from '@/domain/documents/printable';
import { getLetterheadWarning, getEmptyMessage } from '@/domain/documents/readiness';
import { DESIGNS } from '@/types/documentSettings.types';
import {
  buildCvSnapshot,
  createJob,
  buildLetterSnapshot,
  createSection,
  createList,
  createTwoLineBullet,
} from './snapshots';

const getBlockTexts = (snapshot) =>
  layOut(snapshot).blocks.map((block) => joinSpanText(block.spans));
const getLineTexts = (snapshot) =>
  layOut(snapshot)
    .pages.flat()
    .flatMap((fragment) => fragment.lines.map(joinSpanText));
const createFillerSection = (lines: number) =>
  createSection('Summary', createList(lines, (n) => `Line ${n}`).join('\n'));

it.each(FONT_NAMES)('the width table agrees with %s', (name) => {
  expect(fontWidths[name]).toEqual(measureFont(name));
});

describe.each(DESIGNS)('pages in %s', (design) => {
  it.each(['a4', 'letter'])('never end on a heading or a job’s title, on %s', (paper) => {
    const jobs = createList(3, (n) =>
      createJob(`Analyst ${n}`, createList(4, createTwoLineBullet)),
    );
    const lastRoles = createList(70, (lines) =>
      layOut(
        buildCvSnapshot([createFillerSection(lines), ...jobs], { settings: { design, paper } }),
      ).pages.map((page) => page.at(-1).block.role),
    );
    expect(new Set(lastRoles.flat())).toEqual(new Set(['text']));
  });

  it('never leave one line of a paragraph by itself', () => {
    const paragraph = createSection('Work', createList(8, createTwoLineBullet).join(' '));
    const fragments = createList(
      60,
      (lines) =>
        layOut(buildCvSnapshot([createFillerSection(lines), paragraph], { settings: { design } }))
          .pages,
    )
      .flat(2)
      .filter(({ block }) => joinSpanText(block.spans).startsWith('Rebuilt'));

    expect(fragments.some((fragment) => fragment.continued)).toBe(true);
    expect(Math.min(...fragments.map((fragment) => fragment.lines.length))).toBe(2);
  });

  it('close up a little sooner than end with one or two lines on a page', () => {
    const overflowCounts = createList(
      70,
      (lines) =>
        layOut(buildCvSnapshot([createFillerSection(lines)], { settings: { design } })).pages[1]
          ?.length,
    );
    expect(overflowCounts.find(Boolean)).toBeGreaterThan(2);
  });

  it('let a long job start on the first page and flow on', () => {
    const { pages } = layOut(
      buildCvSnapshot([createFillerSection(5), createJob('Analyst', createList(70, String))], {
        settings: { design },
      }),
    );
    expect(pages).toHaveLength(2);
    expect(pages[0].filter(({ block }) => block.bullet).length).toBeGreaterThan(25);
  });
});

describe('lines', () => {
  it('never end on a hyphen', () => {
    const body = createList(300, (n) => `pre- and post-sale ${'x'.repeat(n % 7)}`).join(' ');
    expect(
      getLineTexts(buildCvSnapshot([createSection('', body)])).filter((line) => /- ?$/.test(line)),
    ).toEqual([]);
  });

  it('cut a word only when it is wider than the page, and lose none of it', () => {
    const [, ...lines] = getLineTexts(buildCvSnapshot([createSection('', 'W'.repeat(20_000))]));
    expect(lines.join('')).toHaveLength(20_000);
    expect(lines[0].length).toBeLessThan(60);
  });

  it('do not end a paragraph with one short word', () => {
    const lastLines = createList(60, (wordCount) =>
      getLineTexts(
        buildCvSnapshot([createSection('', `${'raised '.repeat(wordCount)}sales by 7%`)]),
      ).at(-1),
    );
    expect(lastLines.filter((line) => !line.endsWith('sales by 7%'))).toEqual([]);
  });

  it('keep a line-wide URL intact when a short word follows it', () => {
    const url = `https://example.com/${'n'.repeat(54)}`;
    const [, ...lines] = getLineTexts(buildCvSnapshot([createSection('', `See ${url} (2019)`)]));
    expect(lines.map((line) => line.trim())).toEqual(['See', url, '(2019)']);
  });

  it('lead up to their dates with pairs of spaces, so that a parser sees one column', () => {
    const dated = layOut(buildCvSnapshot([createJob('BSc', [])])).pages[0].find(
      (fragment) => fragment.dates,
    );
    expect(dated.dates).toMatch(/^( {2}){50,}Feb 2023 - May 2023$/);
  });

  it('move the dates down from a title that leaves no room', () => {
    const long = createTwoLineBullet('');
    expect(
      layOut(buildCvSnapshot([createJob(long, [])])).blocks.find((block) => block.dates).role,
    ).toBe('subtitle');
    expect(
      getBlockTexts(buildCvSnapshot([createJob(long, [], { organisation: long })])).at(-1),
    ).toBe('Feb 2023 - May 2023');
  });
});

describe('blocks', () => {
  it('give an empty section no heading, and neighbours one between them', () => {
    const sections = [
      createSection('Summary', ' \n• '),
      createJob('A', []),
      createSection('Gap', ''),
      createJob('B', []),
    ];
    expect(getBlockTexts(buildCvSnapshot(sections))).toEqual([
      'Ada Reid',
      'Experience',
      'A',
      'Northwind',
      'B',
      'Northwind',
    ]);
  });

  it('keep each contact detail whole, with no separator at a line’s end', () => {
    const links = createList(10, (n) => `https://example.com/portfolio/${n}`);
    const lines = getLineTexts(
      buildCvSnapshot([], { letterhead: { name: '', phone: '0113 496 0000', links } }),
    );

    expect(lines[0]).toBe('0113 496 0000');
    expect(lines.slice(1).flatMap((line) => line.split(/\s+\|\s+/))).toEqual(
      links.map((link) => link.slice(8)),
    );
  });

  it('date a letter in its language', () => {
    expect(
      getBlockTexts(buildLetterSnapshot('Hello', { settings: { language: 'en-US' } })),
    ).toContain('March 1, 2027');
  });

  it('name the characters that need the device’s fonts', () => {
    expect(
      findMissingCharacters(layOut(buildCvSnapshot([createJob('Łucja 東京', ['東 🙂 Нова'])]))),
    ).toEqual(['東', '京', '🙂']);
  });
});

describe('pasted text', () => {
  it.each([
    ['o\uFB03ce \uFB02ow', 'office flow'],
    ['Nguye\u0302\u0303n', 'Nguyễn'],
    ['man\u00ADage\u200Bment\uFEFF', 'management'],
    ['a\tb\u2009c\vd \0\uD800 e', 'a b c d e'],
    ['\u202D+44 113\u202C', '+44 113'],
    ['full\u2011time', 'full-time'],
    ['می\u200Cخواهم', 'می\u200Cخواهم'],
  ])('%j prints as %j', (typed, printed) => {
    expect(toPrintableText(typed)).toBe(printed);
  });

  it.each([
    ['طورت تقارير SQL', true],
    ['SQL طورت تقارير', true],
    ['Taught العربية to adults', false],
  ])('%s reads from the right: %s', (text, expected) => {
    expect(readsRightToLeft(text)).toBe(expected);
  });

  it('links only web addresses', () => {
    const spans = splitAtLinks('Node.js javascript:alert(1) (https://example.com/a?b=1), then');
    expect(spans.flatMap((span) => span.link ?? [])).toEqual(['https://example.com/a?b=1']);
  });
});

describe('before an export', () => {
  it.each([
    [{ name: 'Ada', phone: '1', links: [] }, undefined],
    [{ name: 'Ada', location: 'Leeds', links: [] }, 'Your contact details are missing.'],
    [{ name: '', links: ['https://example.com'] }, 'Your name is missing.'],
    [{ name: '', links: [] }, 'Your name and contact details are missing.'],
  ])('%j: %s', (letterhead, gap) => {
    expect(getLetterheadWarning(letterhead)).toBe(gap);
  });

  it('a name is enough for a CV, but a letter needs words', () => {
    expect(getEmptyMessage(buildCvSnapshot([]))).toBeUndefined();
    expect(getEmptyMessage(buildCvSnapshot([], { letterhead: { name: '', links: [] } }))).toMatch(
      /empty/,
    );
    expect(getEmptyMessage(buildLetterSnapshot(' \n'))).toMatch(/Write the letter/);
  });

  it('a letter with only a greeting and a closing is empty', () => {
    const letter = buildLetterSnapshot('Dear Sam,\n\n\n\nYours sincerely,\nAda Reid');
    expect(getEmptyMessage(letter)).toMatch(/Write the letter/);
  });
});
