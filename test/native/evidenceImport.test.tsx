import { fireEvent, screen } from '@testing-library/react-native';
import { collections } from '../../src/domain/records/collections';
import { createParagraphs, createWordFile, CV_TEXT } from '../fixtures/cvFiles';
import { chooseFile } from './support/documentPicker';
import { listStoredRecords } from './support/fakeDatabase';
import { openApp, advanceTime } from './support/openApp';
import { pressButton } from './support/userActions';

let wordFile: Uint8Array;

// Packing needs real timers, and `openApp` installs fake ones.
beforeAll(async () => {
  wordFile = await createWordFile({ children: createParagraphs(CV_TEXT) });
});

test('a Word CV from the document picker is saved as evidence', async () => {
  await openApp('/import/evidence');
  await chooseFile('cv.docx', wordFile);

  await pressButton('Import 9 items');

  expect(listStoredRecords(collections.evidence)).toHaveLength(8);
});

test('an import of pasted text leads on to the first CV', async () => {
  const app = await openApp('/import/evidence');
  fireEvent.changeText(screen.getByLabelText('Text of your CV'), CV_TEXT);
  await pressButton('Read this text');
  await pressButton('Import 9 items');

  await pressButton(/^Open your first CV/);

  expect(app.getPathname()).toBe(`/cvs/${listStoredRecords(collections.cvs)[0].id}`);
});

test('the picker’s copy of a file is deleted once it is read', async () => {
  await openApp('/import/evidence');

  const cachedCopy = await chooseFile('cv.txt', CV_TEXT);

  expect(cachedCopy.exists).toBe(false);
});

test('a bullet is moved to another job from its menu', async () => {
  await openApp('/import/evidence');
  await chooseFile(
    'cv.txt',
    'Experience\nCook, Northwind Ltd\t2021 - 2023\n• Baked bread\nBaker, Fabrikam Ltd\t2019 - 2021',
  );

  await pressButton('Check Baked bread');
  await pressButton('Move');
  fireEvent.press(await screen.findByText('Baker, Fabrikam Ltd'));
  await advanceTime();
  await pressButton('Import 3 items');

  const evidence = listStoredRecords(collections.evidence);
  const { experienceId } = evidence.find(({ kind }) => kind === 'achievement');
  expect(evidence.find(({ id }) => id === experienceId).title).toBe('Baker');
});

test('the guided steps make a first CV', async () => {
  const app = await openApp('/cvs/first');
  fireEvent.changeText(screen.getByLabelText('Full name'), 'Nia Corbell');
  for (let step = 1; step < 4; step += 1) await pressButton('Next');

  await pressButton('Make my CV');

  expect(app.getPathname()).toBe(`/cvs/${listStoredRecords(collections.cvs)[0].id}`);
});
