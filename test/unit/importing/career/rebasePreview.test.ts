import {
  createProfilePreview,
  type CareerPreview,
} from '@/domain/importing/career/preview/careerPreview';
import { replaceItem, setItemsSelected } from '@/domain/importing/career/preview/previewEdits';
import { rebasePreview } from '@/domain/importing/career/preview/rebasePreview';
import { findUpdates } from '@/domain/importing/career/preview/updates';
import { createRecord } from '@/domain/records/changes';
import { describe, expect, it } from 'vitest';
import { CV_TEXT } from '~/test/fixtures/cvFiles';
import { createAchievement, createJob } from '~/test/fixtures/smallCareer';
import { buildRecords, createPreview, getSelection, importText } from './previews';

const JOB_TEXT = 'Experience\nAnalyst, Northwind Ltd\tFeb 2021 - Present\n• Cut costs';
const EMPTY_ACCOUNT = { evidence: [] };
const ACCOUNT_WITH_JOB = { evidence: [createJob('stored', 'Analyst', 'Northwind Ltd', '2021-02')] };

function setJobSelected(preview: CareerPreview, selected: boolean) {
  return setItemsSelected(preview, [preview.items[0].id], selected);
}

describe('a job that is deleted while the preview is open', () => {
  const before = importText(JOB_TEXT);
  const [job, achievement] = before.evidence;
  const after = { evidence: [{ ...achievement, experienceId: undefined }] };

  it('is imported under its old id, and gets its achievement back', () => {
    const preview = rebasePreview(createPreview(JOB_TEXT, before), after);
    expect(buildRecords(preview, after)).toMatchObject([
      { id: job.id },
      { id: achievement.id, experienceId: job.id },
    ]);
  });

  it('stays deselected if the user deselected it', () => {
    const preview = setJobSelected(createPreview(JOB_TEXT, before), false);
    expect(buildRecords(rebasePreview(preview, after), after)).toEqual([]);
  });
});

it('a deleted achievement stays deselected under a job that the user deselected', () => {
  const before = { evidence: [createAchievement('cut', 'Cut costs')] };
  const preview = setJobSelected(createPreview(JOB_TEXT, before), false);
  expect(getSelection(rebasePreview(preview, EMPTY_ACCOUNT))).toEqual([false, false]);
});

describe('a job that is added while the preview is open', () => {
  it('is not imported, and gets the new achievement', () => {
    const preview = rebasePreview(createPreview(JOB_TEXT), ACCOUNT_WITH_JOB);
    expect(buildRecords(preview, ACCOUNT_WITH_JOB)).toMatchObject([{ experienceId: 'stored' }]);
  });

  it('is deselected although the user selected it while it was new', () => {
    const preview = setJobSelected(createPreview(JOB_TEXT), true);
    expect(getSelection(rebasePreview(preview, ACCOUNT_WITH_JOB))).toEqual([false, true]);
  });

  it('is offered the user’s correction as an update', () => {
    const preview = createPreview(JOB_TEXT);
    const [{ id, fields }] = preview.items;
    const edited = replaceItem(preview, id, [{ ...fields, location: 'Hull' }], []);
    expect(findUpdates(rebasePreview(edited, ACCOUNT_WITH_JOB), ACCOUNT_WITH_JOB)).toMatchObject([
      { label: 'Location', newText: 'Hull' },
    ]);
  });
});

it('a duplicate that the user selected stays selected', () => {
  const preview = setJobSelected(createPreview(JOB_TEXT, ACCOUNT_WITH_JOB), true);
  const evidence = [{ ...ACCOUNT_WITH_JOB.evidence[0], location: 'Hull' }];
  expect(getSelection(rebasePreview(preview, { evidence }))).toEqual([true, true]);
});

it('nothing is left to save once another device has imported the same CV', () => {
  const stored = importText(CV_TEXT);
  expect(buildRecords(rebasePreview(createPreview(CV_TEXT), stored), stored)).toEqual([]);
});

describe('a profile that is stored while the preview is open', () => {
  const links = ['https://example.test/stored'];
  const profile = createRecord('main', { name: 'A. Byron', links });
  const stored = { profile, evidence: [] };

  function editProfile(preview: CareerPreview, fields: object) {
    return { ...preview, profile: createProfilePreview({ ...preview.profile.fields, ...fields }) };
  }

  it('only has its gaps filled', () => {
    const [saved] = buildRecords(rebasePreview(createPreview(CV_TEXT), stored), stored);
    expect(saved).toMatchObject({ name: 'A. Byron', email: 'ada@example.test' });
  });

  it('takes the user’s correction', () => {
    const preview = editProfile(createPreview(CV_TEXT), { name: 'Ada King' });
    expect(rebasePreview(preview, stored).profile.fields.name).toBe('Ada King');
  });

  it('keeps its link beside one that the user entered', () => {
    const preview = editProfile(createPreview(CV_TEXT), { links: ['https://example.test/typed'] });
    expect(rebasePreview(preview, stored).profile.fields.links).toEqual([
      'https://example.test/typed',
      ...links,
    ]);
  });

  it('does not gain a field that the user cleared', () => {
    const preview = editProfile(createPreview(CV_TEXT), { email: undefined, name: 'Ada King' });
    expect(rebasePreview(preview, stored).profile.fields.email).toBeUndefined();
  });

  it('does not lose its own text in a field that the user cleared', () => {
    const preview = editProfile(createPreview(CV_TEXT), { email: undefined, name: 'Ada King' });
    const withEmail = { ...stored, profile: { ...profile, email: 'king@example.test' } };
    expect(rebasePreview(preview, withEmail).profile.fields.email).toBe('king@example.test');
  });

  it('stays deselected if the user deselected it', () => {
    const preview = createPreview(CV_TEXT);
    const deselected = { ...preview, profile: { ...preview.profile, selected: false } };
    expect(rebasePreview(deselected, stored).profile.selected).toBe(false);
  });
});

it('a profile field that is cleared while the preview is open is filled', () => {
  const before = importText(CV_TEXT);
  const after = { ...before, profile: { ...before.profile, email: undefined } };
  const preview = rebasePreview(createPreview(CV_TEXT, before), after);
  expect(buildRecords(preview, after)).toMatchObject([{ email: 'ada@example.test' }]);
});
