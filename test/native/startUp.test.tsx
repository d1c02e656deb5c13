import { screen } from '@testing-library/react-native';
import { buildApplication } from '../support/applications';
import { openApp } from './support/openApp';

const IMPORTERS_AND_WRITERS = [
  '@/services/importing/fileReaders',
  'docx',
  'fflate',
  'htmlparser2',
  'ical.js',
  'mammoth',
  'papaparse',
  'unpdf/pdfjs',
];

test('start-up evaluates no importer or writer', async () => {
  const evaluated: string[] = [];
  for (const name of IMPORTERS_AND_WRITERS) jest.doMock(name, () => evaluated.push(name));

  await openApp('/applications', { records: buildApplication('northwind') });

  expect(screen.getByText('Data Analyst')).toBeOnTheScreen();
  expect(evaluated).toEqual([]);
});
