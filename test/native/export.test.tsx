import { fireEvent, screen } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { collections } from '../../src/domain/records/collections';
import { ACHIEVEMENT_TEXT, buildDocumentRecords, buildSentCopyRecord } from '../fixtures/documents';
import { createFirestoreError } from '../support/fakeServer';
import { readZipEntry } from '../support/readBack';
import { link, listStoredRecords, server } from './support/fakeDatabase';
import { openApp, advanceTime } from './support/openApp';
import { DEFAULT_SETTINGS } from '../../src/domain/documents/settings';
import { pressButton } from './support/userActions';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PRINTED_PDF = '%PDF-1.4 printed';

/** Writes to the in-memory file system that expo-file-system provides for Jest. */
function writeCacheFile(name: string, content: string) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file.uri;
}

beforeEach(() => {
  jest
    .spyOn(Asset.prototype, 'downloadAsync')
    .mockResolvedValue({ localUri: writeCacheFile('font.ttf', 'font') });
  jest
    .mocked(printToFileAsync)
    .mockReset()
    .mockResolvedValue({ uri: writeCacheFile('print.pdf', PRINTED_PDF), numberOfPages: 1 });
  jest.mocked(shareAsync).mockReset();
});

afterEach(() => {
  link.getLatencyMs = () => 0;
});

const openCv = (overrides = {}) => openApp('/cvs/cv', { records: buildDocumentRecords(overrides) });

/** Presses the export button on 1 March 2025, local time. */
async function pressExport(format: 'PDF' | 'Word') {
  jest.setSystemTime(new Date(2025, 2, 1, 23, 30));
  fireEvent.press(screen.getByRole('button', { name: `Export ${format}` }));
  await advanceTime();
}

function getSharedFile() {
  const [uri] = jest.mocked(shareAsync).mock.lastCall;
  return new File(uri);
}

function getPrintOptions() {
  const [options] = jest.mocked(printToFileAsync).mock.lastCall;
  return options;
}

test('Acceptance 10: the share sheet opens with a Modern CV as a .docx named by the rule', async () => {
  await openCv({ cv: { settings: { ...DEFAULT_SETTINGS, design: 'modern' } } });

  await pressExport('Word');

  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/^file:.*\/Ada%20Reid%20CV-2025-03-01\.docx$/),
    {
      mimeType: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
      dialogTitle: 'Ada Reid CV-2025-03-01.docx',
    },
  );
  expect(readZipEntry(await getSharedFile().bytes(), 'word/document.xml')).toContain(
    ACHIEVEMENT_TEXT,
  );
});

test('the printed PDF is shared under the CV’s name', async () => {
  await openCv();

  await pressExport('PDF');

  expect(getSharedFile().name).toBe('Ada Reid CV-2025-03-01.pdf');
  expect(await getSharedFile().text()).toBe(PRINTED_PDF);
});

test('a PDF is printed at the CV’s paper size, whatever the system font size', async () => {
  await openCv({ cv: { settings: { ...DEFAULT_SETTINGS, paper: 'a4' } } });

  await pressExport('PDF');

  expect(getPrintOptions()).toMatchObject({ width: 595, height: 842, textZoom: 100 });
});

test('only Android, which ignores the margins option, gets margins in the HTML', async () => {
  await openCv();

  await pressExport('PDF');

  const { html, margins } = getPrintOptions();
  expect(margins.top).toBeGreaterThan(0);
  expect(html.includes('@page')).toBe(Platform.OS === 'android');
});

test('characters that are reserved in a URI are escaped in the shared file’s URI', async () => {
  await openCv({ cv: { name: 'CV #2 100% [draft]' } });

  await pressExport('PDF');

  expect(getSharedFile().uri).toContain('/CV%20%232%20100%25%20%5Bdraft%5D-2025-03-01.pdf');
});

test('a failed share is reported and leaves the last export date unset', async () => {
  jest.mocked(shareAsync).mockRejectedValue(new Error('Failed to share the file'));
  await openCv();

  await pressExport('PDF');

  expect(screen.getByText(/The export failed/)).toBeOnTheScreen();
  expect(listStoredRecords(collections.cvs)[0].lastExportedAt).toBeUndefined();
});

test('an export that the server refused to record can be recorded later', async () => {
  await openCv();
  const storeSpy = jest.spyOn(server, 'storeDocuments').mockImplementation(() => {
    throw createFirestoreError('permission-denied');
  });
  await pressExport('PDF');
  storeSpy.mockRestore();

  await pressButton('Show');
  await pressButton('Try again');

  expect(listStoredRecords(collections.sent('northwind'))).toHaveLength(1);
});

test('a sent copy is printed with its own wording', async () => {
  const records = [
    ...buildDocumentRecords(),
    buildSentCopyRecord('copy', '2025-02-01', 'Junior analyst.'),
  ];
  await openApp('/applications/northwind/sent/copy', { records });

  await pressExport('PDF');

  expect(getPrintOptions().html).toContain('Junior analyst.');
});

test.each([
  ['before the first export has finished', 0],
  ['after it has finished', 300],
])('the second half of a double tap, %s, shares nothing', async (_, intervalMs) => {
  await openCv();
  const exportButton = screen.getByRole('button', { name: 'Export PDF' });

  fireEvent.press(exportButton);
  if (intervalMs > 0) await advanceTime(intervalMs);
  fireEvent.press(exportButton);
  await advanceTime();

  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('a word made bold in the editor is printed in the semibold font', async () => {
  await openCv();
  const input = screen.getByLabelText('Summary text');
  fireEvent(input, 'focus');
  fireEvent(input, 'selectionChange', { nativeEvent: { selection: { start: 0, end: 7 } } });
  fireEvent.press(screen.getByRole('button', { name: 'Bold' }));

  await pressExport('PDF');

  expect(getPrintOptions().html).toMatch(/font-family:Inter-SemiBold[^>]*>Careful<\/span> analyst/);
});

test('a language chosen below the preview is printed', async () => {
  await openApp('/cvs/cv?view=preview', { records: buildDocumentRecords() });
  fireEvent.press(screen.getByRole('button', { name: 'Language' }));
  fireEvent.press(screen.getByRole('radio', { name: 'German' }));

  await pressExport('PDF');

  expect(getPrintOptions().html).toMatch(
    /<html lang="de-DE">[^]*Berufserfahrung[^]*01\/2021 - heute/,
  );
});

test('export waits for the stored copies, so that an unchanged CV adds none', async () => {
  const latencyMs = 2500;
  link.getLatencyMs = (request) => (request?.path?.endsWith('/sent') ? latencyMs : 0);
  await openCv();
  expect(screen.getByRole('button', { name: 'Export Word' })).toBeDisabled();

  await advanceTime(latencyMs);

  expect(screen.getByRole('button', { name: 'Export Word' })).toBeEnabled();
});
