import { describe, expect, it } from 'vitest';
import { replaceItem } from '@/domain/importing/career/preview/previewEdits';
import { findUpdates } from '@/domain/importing/career/preview/updates';
import { buildRecords, createPreview, importText } from './previews';

const BULLET = 'Cut the cost of weekly reports by 5%';
const CURRENT_JOB = `Experience\nAnalyst, Northwind Ltd\tFeb 2021 - Present\n• ${BULLET}`;
const ENDED_JOB = CURRENT_JOB.replace('Present', 'Jun 2024');

function listUpdates(storedText: string, text: string) {
  const stored = importText(storedText);
  return findUpdates(createPreview(text, stored), stored);
}

describe('a difference from a stored record', () => {
  it('is shown with both values', () => {
    expect(listUpdates(CURRENT_JOB, ENDED_JOB)).toMatchObject([
      {
        storedText: expect.stringContaining('Present'),
        newText: expect.stringContaining('Jun 2024'),
      },
    ]);
  });

  it('ends the stored job', () => {
    expect(importText(ENDED_JOB, importText(CURRENT_JOB)).evidence).toMatchObject([
      { current: false, endDate: '2024-06' },
      { text: BULLET },
    ]);
  });

  it('renews the stored certificate', () => {
    const stored = importText('Certificates\nFirst Aid, Mar 2021');
    expect(importText('Certificates\nFirst Aid, Mar 2024', stored).evidence).toMatchObject([
      { completedDate: '2024-03' },
    ]);
  });

  it.each([
    ['a job that is current again', ENDED_JOB, CURRENT_JOB],
    ['another figure', CURRENT_JOB, CURRENT_JOB.replace('5%', '7%')],
    [
      'another phone number',
      'Ada Byron\n0113 496 0000\nSkills\nSQL',
      'Ada Byron\n0113 496 0001\nSkills\nSQL',
    ],
  ])(
    'is offered unselected for %s, since the file may be the older one',
    (_name, storedText, text) => {
      expect(listUpdates(storedText, text)).toMatchObject([{ selected: false }]);
    },
  );

  it('is not written once it is deselected', () => {
    const stored = importText(CURRENT_JOB);
    const preview = createPreview(ENDED_JOB, stored);
    const [{ key }] = findUpdates(preview, stored);
    expect(buildRecords({ ...preview, updateChoices: { [key]: false } }, stored)).toEqual([]);
  });

  it('does not exist between a year and a month in it', () => {
    expect(listUpdates(CURRENT_JOB, CURRENT_JOB.replace('Feb ', ''))).toEqual([]);
  });
});

describe('nothing is added twice', () => {
  it.each([
    ['a lone bullet has lost its mark', CURRENT_JOB, CURRENT_JOB.replace('• ', '')],
    ['a summary has become a bullet', CURRENT_JOB.replace('• ', ''), CURRENT_JOB],
    [
      'two bullets are fused',
      `${CURRENT_JOB}\n• Coached four graduates a year`,
      `${CURRENT_JOB} Coached four graduates a year`,
    ],
    [
      'a fused bullet is split',
      `${CURRENT_JOB} Coached four graduates a year`,
      `${CURRENT_JOB}\n• Coached four graduates a year`,
    ],
    [
      'the employer has a longer name',
      CURRENT_JOB,
      CURRENT_JOB.replace('Northwind', 'Northwind Foods'),
    ],
  ])('when %s', (_name, storedText, text) => {
    const stored = importText(storedText);
    expect(buildRecords(createPreview(text, stored), stored)).toEqual([]);
  });

  it('when a job is corrected to match a stored one', () => {
    const stored = importText(CURRENT_JOB);
    const preview = createPreview(CURRENT_JOB.replace('Northwind', 'Nrthwnd'), stored);
    const [{ id, fields }] = preview.items;
    const corrected = replaceItem(
      preview,
      id,
      [{ ...fields, employer: 'Northwind Ltd' }],
      stored.evidence,
    );
    expect(buildRecords(corrected, stored)).toEqual([]);
  });
});

it.each([
  [
    'a promotion in the same year',
    'Senior Analyst, Northwind Ltd\t2021 - Present\nAnalyst, Northwind Ltd\t2021',
  ],
  ['a second period in the same job', 'Analyst, Northwind Ltd\t2023 - 2024'],
])('%s is a new job', (_name, text) => {
  const stored = importText('Experience\nAnalyst, Northwind Ltd\t2021');
  expect(importText(`Experience\n${text}`, stored).evidence).toHaveLength(2);
});

it('a deleted job comes back with the achievement that it left behind', () => {
  const [, achievement] = importText(CURRENT_JOB).evidence;
  const stored = {
    evidence: [{ ...achievement, experienceId: undefined, updatedAt: '2026-01-01' }],
  };
  const { evidence } = importText(CURRENT_JOB, stored);
  expect(evidence).toMatchObject([
    { title: 'Analyst' },
    { id: achievement.id, experienceId: evidence[0].id },
  ]);
});
