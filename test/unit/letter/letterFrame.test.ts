import { expect, test } from 'vitest';
import { draftLetter } from '@/domain/letter/draftLetter';
import { buildLetter, getTypedFrameFields } from '@/domain/letter/letterFrame';
import { evidence } from '../../fixtures/smallCareer';
import { createDraftContext } from './builders';

const CONTEXT = createDraftContext(evidence, { title: 'Planner' });

test('a recipient that was typed into a blank letter is kept', () => {
  const letter = { ...buildLetter(CONTEXT), recipient: 'Jo Bloggs' };
  expect(getTypedFrameFields(letter, CONTEXT)).toEqual({ recipient: 'Jo Bloggs' });
});

test('a letter that is replaced after the role was renamed keeps no subject', () => {
  const renamedContext = createDraftContext(evidence, { title: 'Buyer' });
  expect(getTypedFrameFields(draftLetter(CONTEXT), renamedContext)).toEqual({});
});
