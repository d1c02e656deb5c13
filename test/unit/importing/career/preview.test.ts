import {
  convertUnplacedText,
  replaceItem,
  restorePreview,
  setItemsSelected,
} from '@/domain/importing/career/preview/previewEdits';
import {
  countSelectedItems,
  describeSelection,
  groupPreviewItems,
} from '@/domain/importing/career/preview/previewGroups';
import { createRecord } from '@/domain/records/changes';
import { describe, expect, it } from 'vitest';
import { CV_TEXT } from '~/test/fixtures/cvFiles';
import { createAchievement, createJob } from '~/test/fixtures/smallCareer';
import { buildRecords, createPreview, getSelection } from './previews';

const JOB_TEXT = 'Experience\nAnalyst, Northwind Ltd\tFeb 2021 - Present\n• Cut costs';
const UNDATED_JOB_TEXT = 'Experience\nAnalyst, Northwind Ltd\n• Cut costs';
const STORED_JOB = createJob('stored', 'ANALYST', 'Northwind', '2021-02');

describe('the initial preview', () => {
  it('selects everything in an empty account', () => {
    expect(describeSelection(createPreview(CV_TEXT), [])).toEqual([
      'Your profile',
      '2 jobs',
      '3 achievements',
      '1 qualification',
      '2 skills',
    ]);
  });

  it('nests achievements under their job', () => {
    expect(groupPreviewItems(createPreview(JOB_TEXT).items)).toMatchObject([
      { key: 'experience', rows: [{ achievements: [{ fields: { text: 'Cut costs' } }] }] },
    ]);
  });

  it('quotes the source lines of a job and of its achievement', () => {
    expect(createPreview(JOB_TEXT).items.map(({ sourceLines }) => sourceLines)).toEqual([
      ['Analyst, Northwind Ltd   Feb 2021 - Present', '• Cut costs'],
      ['• Cut costs'],
    ]);
  });

  it('asks for a missing date', () => {
    expect(createPreview(UNDATED_JOB_TEXT).items[0].validationMessage).toBe('Add the start date.');
  });

  it('deselects an incomplete job and its achievements', () => {
    expect(getSelection(createPreview(UNDATED_JOB_TEXT))).toEqual([false, false]);
  });

  it('deselects text with unreadable characters', () => {
    expect(getSelection(createPreview('Skills\nZen\uFFFDx'))).toEqual([false]);
  });

  it('deselects a job that is stored with another spelling', () => {
    expect(createPreview(JOB_TEXT, { evidence: [STORED_JOB] }).items[0]).toMatchObject({
      selected: false,
      duplicateId: 'stored',
    });
  });

  it('deselects an achievement that is stored with a metric', () => {
    const evidence = [STORED_JOB, createAchievement('cut', 'Cut costs', 'stored', '5%')];
    expect(createPreview(JOB_TEXT, { evidence }).items[1].selected).toBe(false);
  });
});

describe('the profile', () => {
  const stored = { evidence: [], profile: createRecord('main', { name: 'A. Byron', links: [] }) };

  it('gains the missing fields and keeps the stored ones', () => {
    const [profile] = buildRecords(createPreview(CV_TEXT, stored), stored);
    expect(profile).toMatchObject({ name: 'A. Byron', email: 'ada@example.test' });
  });

  it('keeps an edit that was saved after the preview opened', () => {
    const renamed = { ...stored, profile: { ...stored.profile, name: 'Ada King' } };
    expect(buildRecords(createPreview(CV_TEXT, stored), renamed)[0].name).toBe('Ada King');
  });
});

describe('editing the preview', () => {
  it('deselects a job’s achievements with it', () => {
    const preview = createPreview(JOB_TEXT);
    const edited = setItemsSelected(preview, [preview.items[0].id], false);
    expect(getSelection(edited)).toEqual([false, false]);
  });

  it('cannot select an incomplete item', () => {
    const preview = createPreview(UNDATED_JOB_TEXT);
    expect(setItemsSelected(preview, [preview.items[0].id], true)).toEqual(preview);
  });

  it('selects a job and its achievements once the missing date is entered', () => {
    const preview = createPreview(UNDATED_JOB_TEXT);
    const [item] = preview.items;
    const edited = replaceItem(preview, item.id, [{ ...item.fields, startDate: '2021' }], []);
    expect(getSelection(edited)).toEqual([true, true]);
  });

  it('does not select a deselected item that is edited', () => {
    const preview = createPreview(JOB_TEXT);
    const [{ id, fields }] = preview.items;
    const edited = replaceItem(setItemsSelected(preview, [id], false), id, [fields], []);
    expect(getSelection(edited)).toEqual([false, false]);
  });

  it('unlinks the achievements of a job that becomes another kind', () => {
    const preview = createPreview(JOB_TEXT);
    const edited = replaceItem(
      preview,
      preview.items[0].id,
      [{ kind: 'course', name: 'Analyst' }],
      [],
    );
    expect(buildRecords(edited)[1].experienceId).toBeUndefined();
  });

  it('converts unplaced text into a selected item', () => {
    const preview = { items: [], unplaced: ['Welsh'], problems: [] };
    const fields = { kind: 'skill', name: 'Welsh' };
    expect(convertUnplacedText(preview, 'Welsh', [fields], [])).toMatchObject({
      items: [{ fields, selected: true }],
      unplaced: [],
    });
  });
});

describe('saving', () => {
  it('links an achievement to its new job', () => {
    const [savedJob, savedAchievement] = buildRecords(createPreview(JOB_TEXT));
    expect(savedAchievement.experienceId).toBe(savedJob.id);
  });

  it('links a new achievement to the stored duplicate of its job', () => {
    const stored = { evidence: [STORED_JOB] };
    expect(buildRecords(createPreview(JOB_TEXT, stored), stored)).toMatchObject([
      { text: 'Cut costs', experienceId: 'stored' },
    ]);
  });

  it('leaves nothing selected for a second import', () => {
    const [profile, ...evidence] = buildRecords(createPreview(CV_TEXT));
    expect(countSelectedItems(createPreview(CV_TEXT, { profile, evidence }), [])).toBe(0);
  });

  it('recognises an imported item that was edited since', () => {
    const [savedJob] = buildRecords(createPreview(JOB_TEXT));
    const evidence = [{ ...savedJob, title: 'Senior Analyst' }];
    expect(createPreview(JOB_TEXT, { evidence }).items[0].duplicateId).toBe(savedJob.id);
  });

  it('gives a selected duplicate a new id', () => {
    const evidence = buildRecords(createPreview('Skills\nSQL'));
    expect(createPreview('Skills\nSQL', { evidence }).items[0].id).not.toBe(evidence[0].id);
  });

  it('writes only the remaining items on a retry', () => {
    const preview = createPreview(JOB_TEXT);
    const [savedJob, remainingRecord] = buildRecords(preview);
    expect(buildRecords(preview, { evidence: [savedJob] })).toEqual([remainingRecord]);
  });

  it('deselects the saved items of a restored draft', () => {
    const preview = createPreview(JOB_TEXT);
    const [savedJob] = buildRecords(preview);
    expect(getSelection(restorePreview(preview, [savedJob]))).toEqual([false, true]);
  });
});

describe('a draft in format 1', () => {
  const degree = {
    kind: 'education',
    qualification: 'BA',
    institution: 'Wexcombe',
    startDate: '',
    endDate: '2018',
  };
  const draft = {
    items: [
      {
        id: 'imported-a',
        fields: degree,
        selected: false,
        validationMessage: 'Add the start date.',
      },
      { id: 'imported-b', fields: { kind: 'skill', name: 'SQL' }, selected: false },
      { id: 'imported-c', fields: { kind: 'skill', name: 'Excel' }, selected: true },
    ],
    unplaced: [],
    problems: [],
  };

  it('keeps its selection, and gains the degree that no longer needs a start', () => {
    const records = buildRecords(restorePreview(draft, []));
    expect(records.map(({ id }) => id)).toEqual(['imported-a', 'imported-c']);
  });
});
