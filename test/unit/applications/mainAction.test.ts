import { expect, test } from 'vitest';
import { getMainAction } from '@/domain/applications/mainAction';
import { createApplication } from './builders';

const withCv = createApplication({ cvId: 'cv' });

test('a saved application without a CV leads to tailoring', () => {
  expect(getMainAction(createApplication())).toBe('tailor');
});

test('a tailored CV that was never exported is finished before applying', () => {
  expect(getMainAction(withCv, { kind: 'tailored' })).toBe('finishCv');
});

test('an exported tailored CV leads to applying', () => {
  const lastExportedAt = '2027-01-05T09:00:00.000Z';
  expect(getMainAction(withCv, { kind: 'tailored', lastExportedAt })).toBe('apply');
});

test('a linked base CV leads to applying', () => {
  expect(getMainAction(withCv, { kind: 'base' })).toBe('apply');
});

test('an unfinished CV does not matter once the user has applied', () => {
  expect(getMainAction({ ...withCv, status: 'applied' }, { kind: 'tailored' })).toBe('recordReply');
});
