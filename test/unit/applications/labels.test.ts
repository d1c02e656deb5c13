import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { filterByLabels, getFilterOptions } from '@/domain/applications/labelFilter';
import {
  getLabelValues,
  labelFormEntries,
  suggestSources,
  suggestTags,
} from '@/domain/applications/labels';
import { createApplication } from './builders';

const APPLICATIONS = [
  createApplication({ id: 'a', source: 'LinkedIn', tags: ['Remote', 'NHS'], priority: 'high' }),
  createApplication({ id: 'b', source: 'linkedin', tags: ['remote'] }),
  createApplication({ id: 'c', source: 'referral', priority: 'high' }),
];

describe('the label form fields', () => {
  const parseLabels = (values) => v.safeParse(v.object(labelFormEntries), values);

  it('store nothing when they are empty', () => {
    expect(parseLabels(getLabelValues()).output).toEqual({});
  });

  it('split tags at commas, without blanks or duplicates', () => {
    expect(parseLabels({ tags: ' Remote,, part time, remote,' }).output.tags).toEqual([
      'Remote',
      'part time',
    ]);
  });

  it.each([
    ['a,b,c,d,e,f,g,h,i,j,k', 'Keep at most 10 tags.'],
    ['x'.repeat(31), 'Use at most 30 characters. This has 31.'],
  ])('report the tags "%s" on the tags field', (tags, message) => {
    expect(v.flatten(parseLabels({ tags }).issues).nested).toEqual({ tags: [message] });
  });
});

describe('suggestions', () => {
  it('list the sources in use before the common ones', () => {
    expect(suggestSources(APPLICATIONS)).toEqual([
      'LinkedIn',
      'referral',
      'Job board',
      'Employer’s site',
      'Recruiter',
    ]);
  });

  it('leave out tags that are typed already', () => {
    expect(suggestTags(APPLICATIONS, 'REMOTE')).toEqual(['NHS']);
  });
});

describe('the label filter', () => {
  it.each([
    [{}, 'abc'],
    [{ source: 'LinkedIn' }, 'ab'],
    [{ tag: 'Remote' }, 'ab'],
    [{ priority: 'High' }, 'ac'],
    [{ priority: 'High', tag: 'Remote' }, 'a'],
  ])('%j matches %s', (filter, expectedIds) => {
    expect(filterByLabels(APPLICATIONS, filter).map(({ id }) => id)).toEqual([...expectedIds]);
  });

  it('counts two spellings as one option', () => {
    expect(getFilterOptions(APPLICATIONS).source).toEqual([
      { label: 'LinkedIn', count: 2 },
      { label: 'referral', count: 1 },
    ]);
  });
});
