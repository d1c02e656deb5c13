import { describe, expect, test } from 'vitest';
import { assessFit } from '@/domain/fit/assessFit';
import { suggestEvidenceKind } from '@/domain/fit/checks';
import { excerptOf, sortHitsForDisplay } from '@/domain/fit/excerpts';
import { splitAtPhrases } from '@/domain/fit/phrases';
import { achievement, experience, skill, tool } from '../evidence/builders';

const rowFor = (requirement, ...evidence) => assessFit([requirement], evidence)[0];
const padded = (text, words) => text + ' word'.repeat(words - text.split(' ').length);

describe('matches', () => {
  test('the item that shares most comes first', () => {
    const [one, three] = [achievement('Ran payroll'), achievement('Monthly payroll audits')];
    expect(rowFor('Monthly payroll audit', one, skill('Welding'), three).evidenceIds).toEqual([
      three.id,
      one.id,
    ]);
  });

  test('an item that adds a keyword is shown before one that repeats a keyword', () => {
    const evidence = ['Payroll audits', 'More payroll audits', 'Pensions'].map((text) =>
      achievement(text),
    );
    const hits = sortHitsForDisplay(rowFor('Payroll audits and pensions', ...evidence).hits);
    expect(hits.map(({ passage }) => passage.text)).toEqual([
      'Payroll audits',
      'Pensions',
      'More payroll audits',
    ]);
  });

  test('the matched words are marked in the requirement as it was typed', () => {
    const row = rowFor('Power BI’s dashboards, up to 25% in SQL', tool('Power BI'), skill('sql'));
    expect(splitAtPhrases(row.requirement, row.matchedWords)).toEqual([
      '',
      'Power BI’s',
      ' dashboards, up to 25% in ',
      'SQL',
      '',
    ]);
  });

  test('a job is quoted by the sentence that matched, cut to length', () => {
    const quote = (summary) =>
      excerptOf(rowFor('Stock audits', experience('Stock clerk', { summary })).hits[0]);
    expect(quote('Opened the shop. Ran stock audits. Ordered stock.')).toBe('Ran stock audits.');
    expect(quote(`${'before '.repeat(50)}stock ${'after '.repeat(50)}`)).toMatch(
      /^…(before ){6}stock( after){16}…$/,
    );
    expect(quote('Opened the shop.')).toBeUndefined();
  });
});

describe('hints', () => {
  test('a covered row has one until its matched text reaches 15 words', () => {
    const hint = (words) => rowFor('Stock audits', achievement(padded('Stock audits', words))).hint;
    expect(hint(14)).toBe('More detail may help. Say what you did, and what came of it.');
    expect(hint(15)).toBeUndefined();
  });

  test('a partial row always has one, which names what has no evidence', () => {
    expect(
      rowFor(
        'Payroll, tax law and pensions in a modern environment',
        achievement(padded('Ran payroll', 40)),
      ).hint,
    ).toBe('More detail may help. Nothing in your evidence mentions “tax law” or “pensions”.');
  });

  test('a skill that is only listed asks for an achievement, until one shows it', () => {
    expect(rowFor('Strong SQL', skill('SQL')).hint).toBe(
      'More detail may help. SQL is listed as a skill; add an achievement that shows it in use.',
    );
    expect(rowFor('Strong SQL', skill('SQL'), achievement('Tuned SQL')).hint).not.toContain(
      'listed',
    );
  });

  test('a one-word requirement that is mentioned asks to be listed', () => {
    expect(rowFor('Docker', achievement('Moved billing into Docker')).hint).toContain('list it');
  });

  test('a missing word is quoted within its whole term', () => {
    expect(
      rowFor('Java for back-end services', achievement('Wrote end-to-end tests')).hint,
    ).toContain('“Java” or “back-end services”');
  });

  test('a tool listed under a longer name is pointed out', () => {
    expect(rowFor('Excel', tool('Microsoft Excel')).hint).toContain(
      'Only part of “Microsoft Excel” matches.',
    );
  });

  test('another form of a word is pointed out, and never counted', () => {
    expect(rowFor('Managing', achievement('Managed a shop'))).toMatchObject({
      coverage: 'none',
      hint: 'You wrote “Managed” where this says “Managing”, and only the same word counts.',
    });
  });

  test.each([
    ['Mentor', 'Mentored'],
    ['Leadership', 'Leading'],
    ['Administer', 'Administered'],
    ['Planning', 'Plans'],
  ])('"%s" has the other form "%s"', (requirement, text) => {
    expect(rowFor(requirement, achievement(text)).hint).toContain(`You wrote “${text}”`);
  });

  test('a requirement made of filler says that there is nothing to look for', () => {
    expect(rowFor('5+ years of relevant experience', skill('SQL')).hint).toContain('no keywords');
  });

  test('none repeats a word of chance, score or percentage', () => {
    const rows = assessFit(
      [
        'Travel up to 25%',
        'Travel, with the chance to score a percentage',
        'Credit scoring',
        '100% uptime',
      ],
      [achievement('Travel'), achievement('Scored'), skill('Credit scoring'), skill('100% uptime')],
    );
    expect(rows[0].requirement).toBe('Travel up to 25%');
    for (const { hint } of rows) expect(hint).not.toMatch(/chance|scor|percent|%/i);
  });
});

describe('what to check', () => {
  test.each([
    ['5+ years of nursing', 'length of time'],
    ['Nursing for at least three (3) years', 'length of time'],
    ['Nursing, mindestens 3 Jahre', 'length of time'],
    ['Bachelor’s in nursing', 'degree'],
    ['A nursing qualification', 'degree'],
    ['A nursing degree', 'degree'],
    ['NVQ Level 3 in nursing', 'degree'],
    ['State nursing license', 'licence'],
    ['Nursing with NMC registration', 'licence'],
  ])('"%s" names a %s', (requirement, what) => {
    expect(rowFor(requirement, skill('Nursing')).checks).toEqual([expect.stringContaining(what)]);
  });

  test.each([
    'Nursing with a high degree of care',
    'Nursing at year end',
    'Scrum Master in nursing',
    'Nursing within the NMC Code',
    'Coaching nursing graduates',
  ])('"%s" names none', (requirement) =>
    expect(rowFor(requirement, skill('Nursing')).checks).toEqual([]),
  );

  test('a match on general words alone is flagged', () => {
    const { checks } = rowFor(
      'Webpack or similar build tools',
      achievement('Chose tools for a house build'),
    );
    expect(checks).toEqual([expect.stringContaining('Only general words')]);
  });

  test('words that met only across unrelated items are flagged, and a job’s own story is not', () => {
    const job = experience('Shift supervisor');
    const checks = (other) => rowFor('Shift management', job, other).checks;
    expect(checks(skill('Vendor management'))).toEqual([expect.stringContaining('unrelated')]);
    expect(checks(achievement('Took on management', { experienceId: job.id }))).toEqual([]);
  });
});

test.each([
  ['Current BLS certification', 'course'],
  ['Degree in nursing', 'education'],
  ['18 months post registration', 'achievement'],
  ['Wound care', 'achievement'],
])('the form for "%s" starts with the kind %s', (requirement, expectedKind) => {
  expect(suggestEvidenceKind(requirement)).toBe(expectedKind);
});
