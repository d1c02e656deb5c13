import { fireEvent, screen } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { collections } from '@/domain/records/collections';
import { ACHIEVEMENT_TEXT, buildDocumentRecords } from '../fixtures/documents';
import { readZipEntry } from '../support/readBack';
import { listStoredRecords } from './support/fakeDatabase';
import { openApp, advanceTime } from './support/openApp';
import { pressButton, returnFromBackground } from './support/userActions';

const testOnIos = Platform.OS === 'ios' ? test : test.skip;
const directory = new Directory(Paths.document, 'picked');
const pickDirectory = jest.spyOn(Directory, 'pickDirectoryAsync');

// The mock lists a created file twice: with and without percent-encoding.
const getSavedNames = () => [...new Set(directory.list().map(({ name }) => name))];
const openCv = () => openApp('/cvs/cv', { records: buildDocumentRecords() });

async function saveWordFile() {
  await pressButton('Save to device');
  fireEvent.press(screen.getByRole('menuitem', { name: 'Save Word to device' }));
  await advanceTime();
}

beforeEach(() => {
  if (directory.exists) directory.delete();
  directory.create({ intermediates: true });
  pickDirectory.mockResolvedValue(directory);
});

test('a CV is written to the picked folder', async () => {
  await openCv();
  await saveWordFile();
  const [file] = directory.list();
  expect(readZipEntry(await file.bytes(), 'word/document.xml')).toContain(ACHIEVEMENT_TEXT);
});

testOnIos('a second file of the same name is numbered', async () => {
  await openCv();
  await saveWordFile();
  await saveWordFile();
  expect(getSavedNames()).toContainEqual(expect.stringMatching(/\d \(1\)\.docx$/));
});

test('cancelling the picker leaves no sent copy', async () => {
  const code = Platform.select({
    ios: 'ERR_FILE_PICKING_CANCELLED',
    android: 'ERR_PICKER_CANCELLED',
  });
  pickDirectory.mockRejectedValue({ code });
  await openCv();
  await saveWordFile();
  expect(screen.getByText('The export was cancelled.')).toBeOnTheScreen();
  expect(listStoredRecords(collections.sent('northwind'))).toEqual([]);
});

test('a folder that cannot be written to gets a message', async () => {
  directory.delete();
  await openCv();
  await saveWordFile();
  expect(screen.getByText(/The export failed/)).toBeOnTheScreen();
});

test('"Mark as applied" records the saved copy as sent, after a return from the background', async () => {
  await openCv();
  await saveWordFile();
  await returnFromBackground();
  await pressButton('Mark as applied');
  const [copy] = listStoredRecords(collections.sent('northwind'));
  expect(listStoredRecords(collections.applications)).toMatchObject([
    { status: 'applied', sentCvId: copy.id },
  ]);
});

test('a download is written to the picked folder', async () => {
  await openApp('/account', { records: buildDocumentRecords() });
  await pressButton(/JSON Resume/);
  await pressButton('Save to device');
  expect(getSavedNames()).toEqual([expect.stringMatching(/\.resume\.json$/)]);
});
