import { describe, expect, test } from 'vitest';
import { assessRequirement, assessRequirements } from './builders';
import { suggestEvidenceKind } from '@/domain/fit/requirementDemands';
import { findExcerpt } from '@/domain/fit/excerpts';
import { splitAtPhrases } from '@/domain/fit/phrases';
import { createAchievement, createExperience, createSkill, createTool } from '../evidence/builders';

const padText = (text, words) => text + ' word'.repeat(words - text.split(' ').length);

describe('matches', () => {
  test('the item that shares most comes first', () => {
    const [one, three] = [
      createAchievement('Ran payroll'),
      createAchievement('Monthly payroll audits'),
    ];
    expect(
      assessRequirement('Monthly payroll audit', one, createSkill('Welding'), three).evidenceIds,
    ).toEqual([three.id, one.id]);
  });

  test('the matched words are marked in the requirement as it was typed', () => {
    const row = assessRequirement(
      'Power BI’s dashboards, up to 25% in SQL',
      createTool('Power BI'),
      createSkill('sql'),
    );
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
      findExcerpt(createExperience('Stock clerk', { summary }), 'Stock audits');
    expect(quote('Opened the shop. Ran stock audits. Moved stock.')).toBe('Ran stock audits.');
    expect(quote(`${'before '.repeat(50)}stock ${'after '.repeat(50)}`)).toMatch(
      /^…(before ){6}stock( after){16}…$/,
    );
    expect(quote('Opened the shop.')).toBeUndefined();
  });
});

describe('hints', () => {
  test('a covered row has one until its matched text reaches 15 words', () => {
    const getHint = (words) =>
      assessRequirement('Stock audits', createAchievement(padText('Stock audits', words))).hint;
    expect(getHint(14)).toBe('More detail may help. Say what you did, and what came of it.');
    expect(getHint(15)).toBeUndefined();
  });

  test('a partial row always has one, which names what has no evidence', () => {
    expect(
      assessRequirement(
        'Payroll, tax law and pensions in a modern environment',
        createAchievement(padText('Ran payroll', 40)),
      ).hint,
    ).toBe('More detail may help. Nothing in your evidence mentions “tax law” or “pensions”.');
  });

  test('a skill that is only listed asks for an achievement, until one shows it', () => {
    expect(assessRequirement('Strong SQL', createSkill('SQL')).hint).toBe(
      'More detail may help. SQL is listed as a skill; add an achievement that shows it in use.',
    );
    expect(
      assessRequirement('Strong SQL', createSkill('SQL'), createAchievement('Tuned SQL')).hint,
    ).not.toContain('listed');
  });

  test('a one-word requirement that is mentioned asks to be listed', () => {
    expect(
      assessRequirement('Docker', createAchievement('Moved billing into Docker')).hint,
    ).toContain('list it');
  });

  test('a missing word is quoted within its whole term', () => {
    expect(
      assessRequirement('Java for back-end services', createAchievement('Wrote end-to-end tests'))
        .hint,
    ).toContain('“Java” or “back-end services”');
  });

  test('a tool listed under a longer name is pointed out', () => {
    expect(assessRequirement('Excel', createTool('Microsoft Excel')).hint).toContain(
      'Only part of “Microsoft Excel” matches.',
    );
  });

  test('another form of a word is pointed out, and never counted', () => {
    expect(
      assessRequirement('Mentoring students', createAchievement('Mentored students')),
    ).toMatchObject({
      coverage: 'partial',
      hint: 'More detail may help. You wrote “Mentored” where this says “Mentoring”, and only the same word counts.',
    });
  });

  test('a requirement made of filler says that there is nothing to look for', () => {
    expect(
      assessRequirement('5+ years of relevant experience', createSkill('SQL')).remark,
    ).toContain('no keywords');
  });

  test('none repeats a word of chance, score or percentage', () => {
    const rows = assessRequirements(
      [
        'Travel up to 25%',
        'Travel, with the chance to score a percentage',
        'Credit scoring',
        '100% uptime',
      ],
      [
        createAchievement('Travel'),
        createAchievement('Scored'),
        createSkill('Credit scoring'),
        createSkill('100% uptime'),
      ],
    );
    expect(rows[0].requirement).toBe('Travel up to 25%');
    for (const { hint } of rows) expect(hint).not.toMatch(/chance|scor|percent|%/i);
  });
});

describe('what to check', () => {
  test.each([
    ['5+ years of nursing', 'your dates'],
    ['Nursing for at least three (3) years', 'your dates'],
    ['Nursing, mindestens 3 Jahre', 'your dates'],
    ['Bachelor’s in nursing', 'your qualification'],
    ['A nursing qualification', 'your qualification'],
    ['A nursing degree', 'your qualification'],
    ['NVQ Level 3 in nursing', 'your qualification'],
    ['State nursing license', 'you hold this'],
    ['Nursing with NMC registration', 'you hold this'],
  ])('"%s" asks to check %s', (requirement, what) => {
    expect(
      assessRequirement(requirement, createSkill('Nursing'), createAchievement(requirement)).remark,
    ).toContain(`Check that ${what}`);
  });

  test.each([
    'Nursing with a high degree of care',
    'Nursing at year end',
    'Scrum Master in nursing',
    'Nursing within the NMC Code',
    'Coaching nursing graduates',
  ])('"%s" names none', (requirement) =>
    expect(
      assessRequirement(requirement, createSkill('Nursing'), createAchievement(requirement)).remark,
    ).not.toContain('Check'),
  );

  test('a match on general words alone is flagged', () => {
    const { remark } = assessRequirement(
      'You thrive on building tools that delight',
      createAchievement('Chose building tools'),
    );
    expect(remark).toContain('Only general words');
  });

  test('words that match only across unrelated items are flagged', () => {
    const { remark } = assessRequirement(
      'Shift management',
      createExperience('Shift supervisor'),
      createSkill('Vendor management'),
    );
    expect(remark).toContain('unrelated');
  });

  test('words that match across a job and its achievement are not flagged', () => {
    const job = createExperience('Shift supervisor');
    const achievement = createAchievement('Took on management', { experienceId: job.id });
    expect(assessRequirement('Shift management', job, achievement).remark).not.toContain(
      'unrelated',
    );
  });
});

describe('missing terms', () => {
  const getRemark = (requirement, ...names) =>
    assessRequirement(requirement, ...names.map((name) => createTool(name))).missingTermsRemark;

  test('a covered row names the thing that is missing', () => {
    const row = assessRequirement(
      'SQL and Tableau',
      createTool('SQL'),
      createAchievement(padText('Tuned SQL', 20)),
    );
    expect(row).toMatchObject({
      coverage: 'covered',
      remark: 'Nothing in your evidence mentions “Tableau”.',
    });
  });

  test.each([
    'Oracle or SAP',
    'Oracle, NetSuite or SAP',
    'Oracle/SAP',
    'Finance packages such as Oracle, SAP and NetSuite',
    'Kenntnisse in Oracle oder SAP',
  ])('"%s" has no gap when one alternative is met', (requirement) => {
    expect(getRemark(requirement, 'SAP')).toBeUndefined();
  });

  test('an alternative does not excuse a term outside it', () => {
    expect(getRemark('Oracle or SAP, and Tableau', 'SAP')).toBe(
      'Nothing in your evidence mentions “Tableau”.',
    );
  });

  test('a term that the evidence has as an acronym is not missing', () => {
    expect(getRemark('Epic and Basic Life Support', 'Epic', 'BLS')).toBeUndefined();
  });

  test('a similar product does not stand in for a named one', () => {
    expect(getRemark('SQL and Power BI', 'SQL', 'Tableau')).toContain('“Power BI”');
  });

  test.each([
    'You will therefore be able to rapidly deploy SQL',
    'Sie verfügen über Erfahrungen mit SQL',
    'Vous maîtrisez parfaitement SQL',
    'Pleasant and articulate, with SQL',
    'Reliable, organised, SQL',
  ])('"%s" names nothing else worth having', (requirement) => {
    expect(getRemark(requirement, 'SQL')).toBeUndefined();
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
