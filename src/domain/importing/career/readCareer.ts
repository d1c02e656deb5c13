import { decodeJson, decodeText } from '../files/decodeText';
import { fileTypeOf } from '../files/fileType';
import { ImportError } from '../files/importError';
import { checkCvLength, checkCvLineCount, checkItemCount } from '../files/limits';
import type { PickedFile } from '../files/pickedFile';
import { joinCareers, type Career } from './career';
import { readCv } from './cv/readCv';
import { readJsonResume } from './jsonResume/readJsonResume';
import type { CvLine } from './lines/cvLine';
import { readPdfLines } from './lines/pdfLines';
import type { PdfRun } from './lines/pdfRows';
import { textLines } from './lines/textLines';
import { readWordLines, type WordElement } from './lines/wordLines';
import { LINKEDIN_MEMBER } from './linkedin/linkedinTables';
import { readLinkedinCsv, readLinkedinZip } from './linkedin/readLinkedin';

/** The libraries that open documents. They differ between phone and website. */
export interface DocumentReaders {
  readWordDocument: (file: PickedFile) => Promise<WordElement[]>;
  readPdfPages: (file: PickedFile) => Promise<PdfRun[][]>;
}

/** The share of a PDF's characters that may be icons or glyphs with no letter behind them. */
const MOST_UNREADABLE = 0.15;
const NOT_EVIDENCE =
  'is a spreadsheet, and not one of LinkedIn’s career files. To bring in job applications, use Import on the Applications tab.';
const MISSING_COLUMNS =
  'hasn’t the columns that LinkedIn gives it. Choose the file as LinkedIn exported it.';

function refuse({ name }: PickedFile, reason: string): never {
  throw new ImportError(`“${name}” ${reason}`);
}

function withinLimits(career: Career): Career {
  checkItemCount(career.findings.reduce((sum, { bullets = [] }) => sum + 1 + bullets.length, 0));
  return career;
}

function parseCvLines(lines: readonly CvLine[], source: string): Career {
  checkCvLength(lines.reduce((sum, { text }) => sum + text.length, 0));
  checkCvLineCount(lines.length);
  const career = readCv(lines);
  if (career.findings.length > 0) return career;
  throw new ImportError(
    `No jobs, education or skills were found in ${source}. If it is a CV, give its parts ` +
      'headings such as Experience, Education and Skills, each on a line of its own.',
  );
}

function careerInText(text: string, source: string): Career {
  checkCvLength(text.length);
  return parseCvLines(textLines(text), source);
}

function careerInPdf(file: PickedFile, pages: readonly PdfRun[][]): Career {
  const texts = pages.map((runs) => runs.map(({ text }) => text.trim()).join(''));
  const whole = texts.join('');
  const advice = 'Choose the Word file that it was made from, or type or paste its text.';
  if (whole === '') refuse(file, `is a scan or a picture, with no text to read. ${advice}`);
  if (whole.replace(/[^\p{C}\uFFFD]/gu, '').length > whole.length * MOST_UNREADABLE)
    refuse(
      file,
      `has fonts that don’t say which letters they show, so it would come in garbled. ${advice}`,
    );
  const problems = texts.flatMap((text, index) =>
    text ? [] : `Page ${index + 1} of “${file.name}” has no text to read. It is blank, or a scan.`,
  );
  return { ...parseCvLines(readPdfLines(pages), `“${file.name}”`), problems };
}

export function isSpreadsheet(file: PickedFile): boolean {
  const type = fileTypeOf(file);
  return type === 'xlsx' || (type === 'text' && /\.[ct]sv$/i.test(file.name));
}

async function readFile(file: PickedFile, readers: DocumentReaders): Promise<Career> {
  const source = `“${file.name}”`;
  switch (fileTypeOf(file)) {
    case 'docx':
      return parseCvLines(readWordLines(await readers.readWordDocument(file)), source);
    case 'pdf':
      return careerInPdf(file, await readers.readPdfPages(file));
    case 'json':
      return (
        readJsonResume(decodeJson(file)) ??
        refuse(
          file,
          'isn’t in the JSON Resume format: it has no “basics”, “work” or “education”. Export it as JSON Resume, Word or PDF.',
        )
      );
    case 'zip':
      return (
        readLinkedinZip(file) ??
        refuse(
          file,
          'holds none of LinkedIn’s career files, such as Positions.csv. If your CV is inside, unpack it and choose that.',
        )
      );
    case 'xlsx':
      return refuse(file, NOT_EVIDENCE);
    case 'text':
      return isSpreadsheet(file)
        ? (readLinkedinCsv(file) ??
            refuse(file, LINKEDIN_MEMBER.test(file.name) ? MISSING_COLUMNS : NOT_EVIDENCE))
        : careerInText(decodeText(file), source);
  }
}

/** Reads one of several files. A file that cannot be imported becomes a problem, not an error. */
async function readFileInSet(
  file: PickedFile,
  files: readonly PickedFile[],
  readers: DocumentReaders,
): Promise<Partial<Career>> {
  // The other files of an unpacked LinkedIn export hold messages and third parties' data.
  const isLinkedinExport = files.some(({ name }) => LINKEDIN_MEMBER.test(name));
  if (isLinkedinExport && /\.csv$/i.test(file.name) && !LINKEDIN_MEMBER.test(file.name))
    return { problems: [`“${file.name}” was left out: it isn’t one of LinkedIn’s career files.`] };
  try {
    return await readFile(file, readers);
  } catch (error) {
    if (error instanceof ImportError) return { problems: [error.message] };
    throw error;
  }
}

/** Merges `files` into one career. Throws an `ImportError` if none of them yields any data. */
export async function readCareer(
  files: readonly PickedFile[],
  readers: DocumentReaders,
): Promise<Career> {
  const career = joinCareers(
    await Promise.all(files.map((file) => readFileInSet(file, files, readers))),
  );
  const hasProfile = Object.values(career.profile).some((field) => field?.length);
  if (hasProfile || career.findings.length > 0) return withinLimits(career);
  const fileNames = files.map(({ name }) => `“${name}”`).join(', ');
  throw new ImportError(
    career.problems[0] ??
      `There are no jobs, education or skills in ${fileNames}. Choose another file.`,
  );
}

export function readPastedCareer(text: string): Career {
  return withinLimits(careerInText(text, 'this text'));
}
