import { describe, expect, it } from 'vitest';
import { buildSections } from '@/domain/cv/buildSections';
import { updateSections } from '@/domain/cv/outline';
import { describeSelection, proposeSelection, revertSelection } from '@/domain/cv/proposeSelection';
import { createRelevance, listLeastRelevantLines } from '@/domain/cv/relevance';
import { hideItem } from '@/domain/cv/unusedEvidence';
import { createContext, findLine, retypeLine } from '../../fixtures/corrections';
import {
  createAchievement,
  getSectionBody,
  createItem,
  createJob,
  profile,
  getSection,
} from '../../fixtures/smallCareer';

const EVIDENCE = [
  createJob('job', 'Analyst', 'Northwind', '2021', undefined, 'Intro'),
  ...['Tea', 'Cake', 'Rota', 'Python', 'Reports'].map((text) =>
    createAchievement(text, text, 'job'),
  ),
  ...[
    ['Word', 'Office'],
    ['R', 'Data'],
    ['SQL', 'Data'],
  ].map(([name, group]) => createItem(name, { kind: 'skill', name, group })),
];
const getItem = (id) => EVIDENCE.find((other) => other.id === id);
const createRow = (requirement, priority, supportIds) => ({
  requirement,
  priority,
  support: supportIds.map(getItem),
  evidence: [],
});
const ROWS = [
  createRow('Reporting', 'essential', ['Reports', 'SQL']),
  createRow('Coding', 'desirable', ['Python', 'SQL']),
];

const relevance = createRelevance(ROWS);
const sections = buildSections(profile, EVIDENCE);
const getProposal = (cvSections) =>
  proposeSelection(cvSections, relevance, createContext(EVIDENCE));
const PROPOSED_JOB = 'Intro\n• Reports\n• Python\n• Tea';

it('a line answers the requirements of its evidence, however it is worded', () => {
  const line = findLine(retypeLine(sections, 'SQL', 'Datenbanken'), 'Datenbanken');
  expect(relevance.getRequirements(line)).toEqual(['Reporting', 'Coding']);
});

describe('the proposal', () => {
  it('puts essentials first under the paragraph, and fills a job to three bullets', () => {
    expect(getSectionBody(getProposal(sections), 'job')).toBe(PROPOSED_JOB);
  });

  it('keeps what it unticks', () => {
    expect(
      getSection(getProposal(sections), 'job').lines.filter(({ hidden }) => hidden),
    ).toMatchObject([{ text: 'Cake' }, { text: 'Rota' }]);
  });

  it('orders skills, and their groups', () => {
    expect(getSectionBody(getProposal(sections), 'skills')).toBe('Data: SQL, R\nOffice: Word');
  });

  it.each([
    ['unticked', hideItem(sections, getItem('Reports'))],
    [
      'not on the CV',
      buildSections(
        profile,
        EVIDENCE.filter(({ id }) => id !== 'Reports'),
      ),
    ],
  ])('ticks relevant evidence that was %s', (_, cvSections) => {
    expect(getSectionBody(getProposal(cvSections), 'job')).toBe(PROPOSED_JOB);
  });

  it('never unticks a line that rests on no evidence', () => {
    expect(
      getSectionBody(getProposal(retypeLine(sections, 'Rota', 'Rota\nMine')), 'job'),
    ).toContain('• Mine');
  });

  it('leaves a hidden section as it is', () => {
    const hidden = updateSections(sections, ['job'], { hidden: true });
    expect(getSection(getProposal(hidden), 'job')).toBe(getSection(hidden, 'job'));
  });

  it('changes nothing the second time', () => {
    expect(getProposal(getProposal(sections))).toEqual(getProposal(sections));
  });

  it('says what it did', () => {
    expect(describeSelection(sections, getProposal(sections))).toBe(
      'The most relevant lines now come first. Unticked 2 lines.',
    );
  });

  it('is undone without undoing a later edit', () => {
    const proposed = getProposal(sections);
    const editSummary = (cvSections) => retypeLine(cvSections, profile.summary, 'Typed since');
    expect(revertSelection(editSummary(proposed), sections, proposed)).toEqual(
      editSummary(sections),
    );
  });
});

it('the least relevant bullets are the last of those that answer nothing', () => {
  expect(listLeastRelevantLines(sections, ROWS).map(({ text }) => text)).toEqual([
    'Rota',
    'Cake',
    'Tea',
    'Python',
  ]);
});
