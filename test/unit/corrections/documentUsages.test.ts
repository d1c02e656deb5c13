import { expect, test } from 'vitest';
import { describeUsages, listDocumentUsages } from '@/domain/corrections/documentUsages';
import { getLineSources, getWording } from '@/domain/cv/wording';
import { createApplication } from '../applications/builders';
import { createAchievement } from '../evidence/builders';

const ITEM = createAchievement('Cut costs by 5%');
const application = createApplication({ id: 'role' });
const lines = [{ id: 'line', text: 'I cut costs by 5%.', sources: getLineSources(ITEM) }];
const DOCUMENTS = {
  applications: [application],
  cvs: [],
  letters: [{ application, letter: { lines } }],
  formAnswers: [
    {
      id: 'role',
      answers: [
        { id: 'result', question: 'A result?', lines },
        { id: 'notice', question: 'Notice?', lines: [{ id: 'line', text: 'A month.' }] },
      ],
    },
  ],
};

test('the letters and answers that rest on an item are listed', () => {
  expect(listDocumentUsages(DOCUMENTS, getWording(ITEM))).toMatchObject([
    { route: '/applications/role/letter', status: 'current' },
    { route: '/applications/role/answers/result', status: 'current' },
  ]);
});

test('a correction shows in each of them', () => {
  const usages = listDocumentUsages(DOCUMENTS, getWording({ ...ITEM, text: 'Cut costs by 3%' }));
  expect(usages.map(({ status }) => status)).toEqual(['waiting', 'waiting']);
});

test('the heading counts only the kinds that use the item', () => {
  expect(describeUsages(listDocumentUsages(DOCUMENTS, getWording(ITEM)))).toBe(
    'Used in 1 letter and 1 answer',
  );
});
