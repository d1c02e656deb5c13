import { expect, it } from 'vitest';
import { parseBody } from '@/domain/lines/lineText';
import { compareSuggestion, highlightEdit, listEditRows } from '@/domain/tailoring/cardContent';
import { screenAnswer } from '../../fixtures/tailoring';

const createSuggestion = (key, body) => screenAnswer(key, body).suggestions[0];

it('highlights changed, unsourced and warned words differently', () => {
  const [edit] = createSuggestion('job', '• Coached the 14 new starters').edits;
  expect(highlightEdit(edit).filter(({ highlight }) => highlight)).toEqual([
    { text: 'Coached', highlight: 'marked' },
    { text: 'the', highlight: 'changed' },
    { text: '14', highlight: 'warned' },
  ]);
});

it('lists unchanged names in one row, and a new name in its own', () => {
  const rows = listEditRows(createSuggestion('skills', 'SQL, Forecasting, Tableau').edits);
  expect(rows.map(({ edit }) => edit.text)).toEqual(['SQL, Forecasting', 'Tableau']);
});

it('does not show a moved name as removed', () => {
  const { before } = compareSuggestion(createSuggestion('skills', 'SQL, Forecasting'));
  expect(before[0].segments).toEqual([{ text: 'Forecasting, SQL', changed: false }]);
});

it('keeps the user’s groups when an answer omits their labels', () => {
  const lines = parseBody('skills', 'Code: SQL, R\nAnalysis: Forecasting', true);
  const sections = [{ key: 'skills', kind: 'skills', lines }];
  const { edits, suggested } = screenAnswer('skills', 'R, Forecasting, SQL', { sections })
    .suggestions[0];
  expect(suggested).toBe('Code: R, SQL\nAnalysis: Forecasting');
  expect(listEditRows(edits).map(({ edit }) => edit.text)).toEqual(suggested.split('\n'));
});
