import pdfmake from 'pdfmake';
import type { Career } from '@/domain/importing/career/career';
import { readCareer, readPastedCareer } from '@/domain/importing/career/readCareer';
import type { PickedFile } from '@/domain/importing/files/pickedFile';
import { loadPdfLibrary } from '@/services/importing/pdfLibrary.web';
import { readPdfPages } from '@/services/importing/pdfPages';
import { readWordDocument } from '@/services/importing/wordDocument';
import type { EvidenceKind } from '@/types/evidence.types';

export function parseFiles(...files: PickedFile[]) {
  return readCareer(files, {
    readPdfPages: (pdf) => readPdfPages(pdf, loadPdfLibrary),
    readWordDocument,
  });
}

export function getFindings(career: Career, kind: EvidenceKind) {
  return career.findings.filter((finding) => finding.kind === kind);
}

export function parseSection(heading: string, text: string) {
  return readPastedCareer(`${heading}\n${text}`).findings;
}

export async function createPdfFile(definition: object) {
  pdfmake.setFonts({ Roboto: { normal: 'Helvetica' } });
  pdfmake.setUrlAccessPolicy(() => false);
  pdfmake.setLocalAccessPolicy((path) => path === 'Helvetica');
  return { name: 'cv.pdf', bytes: await pdfmake.createPdf(definition).getBuffer() };
}
