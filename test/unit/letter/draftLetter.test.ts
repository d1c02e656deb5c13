import { readFileSync } from 'node:fs';
import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import { findCorrections } from '@/domain/corrections/findCorrections';
import { indexWordings } from '@/domain/cv/wording';
import { blocksExport, checkDocument } from '@/domain/exportCheck/checkDocument';
import { getOmissionRemedy } from '@/domain/exportCheck/warningRemedies';
import { draftLetter } from '@/domain/letter/draftLetter';
import { selectAchievements } from '@/domain/letter/selectAchievements';
import { getSources } from '@/domain/lines/lineSources';
import { getBody } from '@/domain/lines/lineText';
import { wrapInSection } from '@/domain/lines/singleSection';
import { LANGUAGES } from '@/types/documentSettings.types';
import { caseEvidenceSchema } from '~/dev/try/fitCases';
import { evidence, updateEvidence } from '../../fixtures/smallCareer';
import { createAchievement, createExperience, createSkill, createTool } from '../evidence/builders';
import { confirmItems, dismissItems } from '../fit/builders';
import { createDraftContext } from './builders';

const draftLines = (items, options?) => draftLetter(createDraftContext(items, options)).lines;
const draftBody = (items, options?) => getBody(draftLines(items, options));
const createContext = (items) => ({ wordings: indexWordings(undefined, items), language: 'en-GB' });

test('a draft addresses the contact, and keeps each achievement under its job', () => {
  const body = draftBody(evidence, {
    requirements: ['Month-end close', 'Stock forecasts', 'Coaching graduates'],
    contacts: [{ name: 'Jo Friend' }, { name: 'Sam Lee', role: 'Hiring manager' }],
  });
  expect(body.split('\n\n')).toEqual([
    'Dear Sam Lee,',
    'I am writing to apply for the position of Planner at Fabrikam.',
    'As Junior Analyst at Contoso, I built stock forecasts in Python.',
    'In my current role as Analyst at Northwind, I cut the month-end close by 30% with SQL. I also coached four graduates.',
    'I would welcome the chance to talk about what I could bring to Fabrikam. Thank you for considering my application.',
    'Yours sincerely,',
    'Ada Byron',
  ]);
});

describe.each(LANGUAGES)('in %s, the draft for every career of the corpus', (language) => {
  const drafts = JSON.parse(readFileSync('test/fixtures/marks.json', 'utf8')).map((career) => {
    const items = v.parse(caseEvidenceSchema, career.evidence);
    return { ...career.posting, items, lines: draftLines(items, { ...career.posting, language }) };
  });

  test('names the role and the employer', () => {
    for (const { lines, title, employer } of drafts) {
      expect(getBody(lines)).toContain(title.replace(/ \(m\/w\/d\)$/, ''));
      expect(getBody(lines)).toContain(employer);
    }
  });

  test('states two or three achievements', () => {
    for (const { lines, items } of drafts) {
      const ids = getSources(lines).map(({ evidenceId }) => evidenceId);
      const stated = items.filter(({ id, kind }) => kind === 'achievement' && ids.includes(id));
      expect([2, 3]).toContain(stated.length);
    }
  });

  test('gives the check nothing to raise but the prompt', () => {
    for (const { lines, items } of drafts) {
      const document = { sections: [wrapInSection('Letter', lines)], knownTexts: [] };
      expect(checkDocument(document, createContext(items))).toMatchObject({
        corrections: [],
        warnings: [{ kind: 'prompt' }],
      });
    }
  });
});

describe('the selection', () => {
  const items = ['Audited payroll', 'Welded frames', 'Hung doors', 'Laid 40 floors'].map((text) =>
    createAchievement(text),
  );
  const [payroll, welding, doors, floors] = items;
  const selectItems = (options) =>
    selectAchievements('Planner', createDraftContext(items, options).rows, items);

  test('puts a confirmed achievement before a suggested one', () => {
    const requirements = ['Payroll audits', 'Care'];
    expect(selectItems({ requirements, answers: [confirmItems('Care', doors)] })).toEqual([
      doors,
      payroll,
    ]);
  });

  test('puts an essential before a desirable', () => {
    const requirements = ['Payroll audits', 'Welding'];
    expect(selectItems({ requirements, desirableRequirements: ['Payroll audits'] })).toEqual([
      welding,
      payroll,
    ]);
  });

  test('answers another requirement before it repeats one', () => {
    const answers = [confirmItems('Care', payroll, welding), confirmItems('Pace', doors)];
    expect(selectItems({ requirements: ['Care', 'Pace'], answers })).toEqual([
      payroll,
      doors,
      welding,
    ]);
  });

  test('leaves out a dismissed achievement', () => {
    const answers = [dismissItems('Payroll audits', payroll)];
    expect(selectItems({ requirements: ['Payroll audits'], answers })).not.toContain(payroll);
  });

  test('without requirements, starts with an achievement that has a figure', () => {
    expect(selectItems({})).toEqual([floors, payroll, welding]);
  });
});

describe('the wording', () => {
  const job = createExperience('Buyer');
  const createJobEvidence = (...texts) => [
    job,
    ...texts.map((text) => createAchievement(text, { experienceId: job.id })),
  ];

  test('keeps an achievement that has its own subject as a sentence', () => {
    expect(draftBody(createJobEvidence('Cut costs by 5%', 'Missed deliveries fell'))).toContain(
      'As Buyer at Northwind, I cut costs by 5%. Missed deliveries fell.',
    );
  });

  test('names the job before such a sentence if nothing else does', () => {
    expect(draftBody(createJobEvidence('Missed deliveries fell by 20%'))).toContain(
      'I have worked as Buyer at Northwind. Missed deliveries fell by 20%.',
    );
  });

  test.each(['Buyer of the year', 'A rota that is used daily'])(
    'lists a job’s achievements if one is the fragment “%s”',
    (fragment) => {
      expect(draftBody(createJobEvidence('Cut costs by 5%', fragment))).toContain(
        `\n• ${fragment}\n`,
      );
    },
  );

  test('lists several fragments', () => {
    expect(draftBody(createJobEvidence('Buyer of the year', 'Zero stock-outs'))).toContain(
      'as Buyer at Northwind:\n• Buyer of the year\n• Zero stock-outs',
    );
  });

  test('does not present volunteering as a job', () => {
    const [, item] = createJobEvidence('Ran the food bank');
    expect(draftBody([{ ...job, category: 'volunteering', current: true }, item])).toContain(
      'As a volunteer with Northwind, I ran the food bank.',
    );
  });

  test('names only the supporting skills that are above basic', () => {
    const items = [
      createTool('Excel'),
      createSkill('Negotiation'),
      createSkill('SQL', { level: 'basic' }),
      createTool('Git'),
    ];
    expect(draftBody(items, { requirements: ['Excel', 'Strong negotiation', 'SQL'] })).toContain(
      'My skills include Excel and negotiation.',
    );
  });

  test('gives a name that ends with a full stop no second one', () => {
    expect(draftBody([], { employer: 'Acme Inc.' })).not.toContain('..');
  });

  test('asks for an example if there is no achievement', () => {
    expect(draftLines([job]).filter(({ prompt }) => prompt)).toHaveLength(2);
  });
});

describe('the empty prompt', () => {
  const sections = [wrapInSection('Letter', draftLines(evidence))];
  const checkLetter = (document) =>
    checkDocument({ sections, knownTexts: [], ...document }, createContext(evidence));

  test('blocks export', () => {
    expect(blocksExport(checkLetter({}))).toBe(true);
  });

  test('stops blocking once it is left out', () => {
    const remedy = getOmissionRemedy(checkLetter({}).warnings[0]);
    expect(blocksExport(checkLetter({ sections: remedy.apply(sections) }))).toBe(false);
  });
});

describe('a correction', () => {
  const lines = draftLines(evidence, { requirements: ['Month-end close', 'Coaching graduates'] });
  const correctEvidence = (id, fields) =>
    findCorrections([wrapInSection('Letter', lines)], createContext(updateEvidence(id, fields)));

  test('of a figure is proposed in the paragraph', () => {
    expect(
      correctEvidence('close', { text: 'Cut the month-end close by 25% with SQL' }),
    ).toMatchObject([
      { proposedText: expect.stringContaining('Northwind, I cut the month-end close by 25%') },
    ]);
  });

  test.each([
    [{ title: 'Trainee' }, 'Trainee, Northwind (current)'],
    [{ current: false, endDate: '2026-12' }, 'Analyst, Northwind'],
  ])('of the job to %j reaches the paragraph that names it', (fields, text) => {
    expect(correctEvidence('northwind', fields)).toMatchObject([{ current: { text } }]);
  });

  test('of the job’s summary does not concern the letter', () => {
    expect(correctEvidence('northwind', { summary: 'Other work.' })).toEqual([]);
  });
});
