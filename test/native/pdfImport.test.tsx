import { screen } from '@testing-library/react-native';
// Transpiles pdf.js, which takes longer than a test may.
import 'unpdf/pdfjs';
import { collections } from '@/domain/records/collections';
import { loadPdfLibrary } from '@/services/importing/pdfLibrary';
import { chooseFile } from './support/documentPicker';
import { listStoredRecords } from './support/fakeDatabase';
import { openApp } from './support/openApp';
import { pressButton } from './support/userActions';

const PASSWORD_HASH = `<${'ab'.repeat(32)}>`;
const ENCRYPTION = `/ID [<00> <00>] /Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O ${PASSWORD_HASH} /U ${PASSWORD_HASH} >>`;

/** A one-page PDF. pdf.js rebuilds its missing cross-reference table. */
function buildPdf(lines: string[], trailerEntries = '') {
  const content = `BT /F1 11 Tf 50 780 Td 18 TL ${lines.map((line) => `(${line}) '`).join(' ')} ET`;
  return `%PDF-1.4
1 0 obj << /Type /Catalog /Pages 2 0 R >> endobj
2 0 obj << /Type /Pages /Kids [3 0 R] /Count 1 >> endobj
3 0 obj << /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >> endobj
4 0 obj << /Length ${content.length} >> stream\n${content}\nendstream endobj
5 0 obj << /Type /Font /Subtype /Type1 /BaseFont /Helvetica >> endobj
trailer << /Root 1 0 R ${trailerEntries} >>
%%EOF`;
}

test('a PDF CV is saved as evidence', async () => {
  await openApp('/import/evidence');
  await chooseFile(
    'cv.pdf',
    buildPdf(['Ada Marsh', 'Experience', 'Night Baker, Hollin Loaf Ltd, 2019 - 2023']),
  );
  await pressButton(/^Import \d/);
  expect(listStoredRecords(collections.evidence)).toMatchObject([
    { title: 'Night Baker', employer: 'Hollin Loaf Ltd' },
  ]);
});

test('a page’s operator list is read past its first font', async () => {
  jest.useRealTimers();
  const { getDocument, OPS } = await loadPdfLibrary();
  const data = new TextEncoder().encode(buildPdf(['Ada Marsh']));
  const page = await (
    await getDocument({ data, disableFontFace: true, verbosity: 0 }).promise
  ).getPage(1);
  expect((await page.getOperatorList()).fnArray).toContain(OPS.showText);
});

test.each([
  ['without text', buildPdf([]), /cv\.pdf.*scan/],
  ['with a password', buildPdf(['Ada Marsh'], ENCRYPTION), /locked with a password/],
])('a PDF %s gets a message that says so', async (_, pdf, expected) => {
  await openApp('/import/evidence');
  await chooseFile('cv.pdf', pdf);
  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
