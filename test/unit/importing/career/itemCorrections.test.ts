import { describe, expect, it } from 'vitest';
import {
  convertSummaryToBullets,
  convertToGroup,
  joinWithNextAchievement,
  splitAchievement,
  swapNames,
} from '@/domain/importing/career/preview/itemCorrections';
import { replaceItem } from '@/domain/importing/career/preview/previewEdits';
import { buildRecords, createPreview } from './previews';

const JOB_TEXT = 'Experience\nAnalyst, Northwind\t2019 - 2021';

const getBullets = (preview) => buildRecords(preview).flatMap(({ text }) => text ?? []);

it('a swap exchanges the title and the employer', () => {
  const [{ fields }] = createPreview(JOB_TEXT).items;
  expect(swapNames(fields)).toMatchObject({ title: 'Northwind', employer: 'Analyst' });
});

describe('a bullet', () => {
  it.each([
    ['Cut costs. Coached graduates.', undefined, ['Cut costs.', 'Coached graduates.']],
    ['Cut costs Coached graduates', 2, ['Cut costs', 'Coached graduates']],
    ['Worked with Dr. Okafor', undefined, ['Worked with Dr. Okafor']],
  ])('%j split at word %s is %j', (text, wordIndex, expected) => {
    const preview = createPreview(`${JOB_TEXT}\n• ${text}`);
    const [, { id, fields }] = preview.items;
    expect(getBullets(replaceItem(preview, id, splitAchievement(fields, wordIndex), []))).toEqual(
      expected,
    );
  });

  it('is joined with the next', () => {
    const preview = createPreview(`${JOB_TEXT}\n• Cut costs\n• By 5%\n• Coached graduates`);
    const joined = joinWithNextAchievement(preview, preview.items[1], []);
    expect(getBullets(joined)).toEqual(['Cut costs By 5%', 'Coached graduates']);
  });

  it('is not joined with one of another job', () => {
    const preview = createPreview(`${JOB_TEXT}\n• Cut costs\nCook, Fabrikam\t2017 - 2019\n• Baked`);
    expect(joinWithNextAchievement(preview, preview.items[1], [])).toBe(preview);
  });
});

it('a summary becomes bullets of its job', () => {
  const preview = createPreview(`${JOB_TEXT}\nResponsible for reporting at 12 depots.`);
  const [{ id, fields }] = preview.items;
  expect(
    buildRecords(replaceItem(preview, id, convertSummaryToBullets(id, fields), [])),
  ).toMatchObject([
    { summary: '' },
    { text: 'Responsible for reporting at 12 depots.', experienceId: id },
  ]);
});

it.each([
  ['volunteering', { kind: 'experience', category: 'volunteering', title: 'Analyst' }],
  ['education', { qualification: 'Analyst', institution: 'Northwind', startDate: '2019' }],
  ['course', { name: 'Analyst', provider: 'Northwind', completedDate: '2021' }],
  ['language', { kind: 'skill', name: 'Analyst', isLanguage: true }],
])('a job that is moved to %s keeps its details', (group, expected) => {
  const [{ fields }] = createPreview(JOB_TEXT).items;
  expect(convertToGroup(fields, group)).toMatchObject(expected);
});

describe('a job that is moved', () => {
  it('under another job takes its bullets there', () => {
    const preview = createPreview(`${JOB_TEXT}\nCook, Fabrikam\t2017 - 2019\n• Baked bread`);
    const [job, { id }] = preview.items;
    const bullet = { kind: 'achievement', text: 'Cook, Fabrikam', experienceId: job.id } as const;
    expect(buildRecords(replaceItem(preview, id, [bullet], [])).at(-1)).toMatchObject({
      text: 'Baked bread',
      experienceId: job.id,
    });
  });

  it('to another kind leaves its summary among the unplaced text', () => {
    const summary = 'Responsible for reporting at 12 depots.';
    const preview = createPreview(`${JOB_TEXT}\n${summary}`);
    const [{ id, fields }] = preview.items;
    expect(replaceItem(preview, id, [convertToGroup(fields, 'education')], []).unplaced).toEqual([
      summary,
    ]);
  });
});
