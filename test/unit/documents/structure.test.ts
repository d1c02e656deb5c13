import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getContrastRatio, getReadableColor, parseHexColor } from '@/domain/documents/colors';
import { ACCENT_COLORS } from '@/domain/documents/designs';
import { layOut } from '@/domain/documents/layOut';
import { getPlainText, listTextParts } from '@/domain/documents/plainText';
import { joinSpanText } from '@/domain/documents/printable';
import { resolveDesign } from '@/domain/documents/resolveDesign';
import { DEFAULT_SETTINGS } from '@/domain/documents/settings';
import { createSeniorCv } from './seniorCv';
import {
  buildCvSnapshot,
  createJob,
  buildLetterSnapshot,
  createSection,
  createList,
} from './snapshots';

const listTexts = (cv, role: string) =>
  layOut(cv)
    .blocks.filter((block) => block.role === role)
    .map(({ spans }) => joinSpanText(spans));

describe('a CV built from evidence', () => {
  const text = getPlainText(createSeniorCv());

  it.each([
    ['the extra line', 'priya.example.org\nRight to work in the UK and the EU\n\nSummary'],
    ['volunteering under its heading', 'Volunteering\nMentor | Jan 2020 - Present\nCode Steps\n'],
    ['a project without an employer or dates', 'Projects\nTallybook\nAn open-source'],
    [
      'skill groups as labelled lines',
      'Skills\nProgramming: Go, Java, TypeScript, SQL\nData: PostgreSQL, Kafka, Redis\n',
    ],
    ['a lone tool in the list of skills', 'Incident command\nTools: Grafana\n'],
    ['languages with their level', 'Languages\nEnglish (Native), German (B2)'],
  ])('prints %s', (_, expected) => {
    expect(text).toContain(expected);
  });

  it('sets a group’s label in bold', () => {
    const spans = layOut(createSeniorCv()).blocks.flatMap((block) => block.spans);
    expect(spans).toContainEqual({ text: 'Data:', style: { face: 'SemiBold' } });
  });

  it('underlines web and e-mail links, but not the phone number', () => {
    const spans = layOut(createSeniorCv()).blocks.flatMap((block) => block.spans);
    expect(spans.filter(({ style }) => style?.underlineColor).map((span) => span.text)).toEqual([
      'priya@example.com',
      'github.example/priyarw',
      'priya.example.org',
      'https://tallybook.example.org',
    ]);
  });
});

describe('roles at one employer', () => {
  const printGrouped = (...jobs) =>
    getPlainText(buildCvSnapshot(jobs, { settings: { groupsRolesByEmployer: true } })).replace(
      / \| .*/g,
      '',
    );

  it('print under its name once', () => {
    expect(printGrouped(createJob('Lead', ['One']), createJob('Analyst', ['Two']))).toContain(
      'Experience\nNorthwind\nLead\n• One\n\nAnalyst\n• Two',
    );
  });

  it('keep their own locations if those differ', () => {
    expect(
      printGrouped(
        createJob('Lead', [], { location: 'York' }),
        createJob('Analyst', [], { location: 'Leeds' }),
      ),
    ).toContain('Northwind\nLead, York\n\nAnalyst, Leeds');
  });

  it('stay apart if another employer came between them', () => {
    const text = printGrouped(
      createJob('Lead', []),
      createJob('Clerk', [], { organisation: 'Contoso' }),
      createJob('Analyst', []),
    );
    expect(text.match(/Northwind/g)).toHaveLength(2);
  });
});

describe('a section of one word', () => {
  const createCv = (body: string, inlinesShortSections: boolean) =>
    buildCvSnapshot([createSection('Interests', body)], { settings: { inlinesShortSections } });

  it('prints as a labelled line', () => {
    expect(listTexts(createCv('Chess', true), 'text')).toEqual(['Interests: Chess']);
  });

  it('has a heading if the option is off', () => {
    expect(listTexts(createCv('Chess', false), 'heading')).toEqual(['Interests']);
  });

  it('has a heading once it has a second word', () => {
    expect(listTexts(createCv('Chess, rowing', true), 'heading')).toEqual(['Interests']);
  });
});

describe('pages', () => {
  it('break before a section that starts a new one', () => {
    const { pages } = layOut(
      buildCvSnapshot([
        createJob('Analyst', []),
        createSection('Talks', 'One', { startsNewPage: true }),
      ]),
    );
    expect(joinSpanText(pages[1][0].block.spans)).toBe('Talks');
  });

  it('never start with a job’s last bullet alone', () => {
    const pageStarts = createList(20, (n) => {
      const sections = [
        createSection('', createList(25 + n, String).join('\n')),
        createJob('Lead', ['A', 'B', 'Last']),
        createJob('Analyst', createList(20, String)),
      ];
      return joinSpanText(layOut(buildCvSnapshot(sections)).pages[1][0].block.spans);
    });
    expect(pageStarts).toContain('B');
    expect(pageStarts).not.toContain('Last');
  });

  it('keep the running header of a very long name on one line', () => {
    const cv = buildCvSnapshot([createSection('', createList(60, String).join('\n'))], {
      letterhead: { name: 'Wilhelmina '.repeat(18), links: [] },
      settings: { hasRunningHeader: true },
    });
    expect(layOut(cv).pages[1][0].lines.map(joinSpanText)).toEqual([
      expect.stringMatching(/Wilhelmina…$/),
    ]);
  });
});

it('a name that is wider than the page breaks at its hyphen', () => {
  const letterhead = { name: 'Wolfeschlegelsteinhausen-Featherstonehaugh', links: [] };
  expect(layOut(buildCvSnapshot([], { letterhead })).pages[0][0].lines.map(joinSpanText)).toEqual([
    'Wolfeschlegelsteinhausen-',
    'Featherstonehaugh',
  ]);
});

describe('the accent colour', () => {
  it('is readable on its band, whatever was chosen', () => {
    const colors = fc
      .integer({ min: 0, max: 0xffffff })
      .map((value) => `#${value.toString(16).padStart(6, '0')}`);
    const ratios = [...fc.sample(colors, { seed: 1, numRuns: 300 }), '#FFFFFF'].map(
      (accentColor) => {
        const { styles, headingBand } = resolveDesign({
          ...DEFAULT_SETTINGS,
          design: 'compact',
          accentColor,
        });
        return getContrastRatio(styles.heading.color, headingBand.color);
      },
    );
    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  });

  it.each(Object.entries(ACCENT_COLORS))('%s prints as its swatch shows', (_, color) => {
    expect(getReadableColor(color)).toBe(color);
  });

  it.each([
    [' 1c4478 ', '#1C4478'],
    ['#17a', '#1177AA'],
    ['red', undefined],
    ['#12345', undefined],
  ])('typed as %j is %s', (typed, expected) => {
    expect(parseHexColor(typed)).toBe(expected);
  });
});

describe('plain text', () => {
  it('of a section has no heading or letterhead', () => {
    expect(listTextParts(buildCvSnapshot([createJob('Analyst', ['Ran reports'])]))).toMatchObject([
      { label: 'Name and contact details', text: 'Ada Reid' },
      {
        label: 'Analyst, Northwind',
        text: 'Analyst | Feb 2023 - May 2023\nNorthwind\n• Ran reports',
      },
    ]);
  });

  it('gives the address of a labelled link', () => {
    const formats = [{ kind: 'link', start: 4, text: 'my talk', url: 'https://example.com/talk' }];
    const cv = buildCvSnapshot([
      createSection('', '', {
        lines: [{ id: 'line', text: 'See my talk or www.example.org', formats }],
      }),
    ]);
    expect(getPlainText(cv)).toMatch(
      /See my talk \(https:\/\/example.com\/talk\) or www.example.org$/,
    );
  });

  it('of a letter keeps its paragraphs, whatever the spacing', () => {
    const letter = buildLetterSnapshot('Dear Sam,\n\nHello.\n\nYours,\nAda', {
      settings: { spacing: -3 },
    });
    expect(getPlainText(letter)).toBe(
      'Ada Reid\n\n1 March 2027\n\nSam Cole\nNorthwind\n\nData Analyst\n\nDear Sam,\n\nHello.\n\nYours,\nAda',
    );
  });
});
