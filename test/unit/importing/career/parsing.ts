import pdfmake from 'pdfmake';
import type { Career } from '../../../../src/domain/importing/career/career';
import { readCareer, readPastedCareer } from '../../../../src/domain/importing/career/readCareer';
import type { PickedFile } from '../../../../src/domain/importing/files/pickedFile';
import { readPdfPages } from '../../../../src/services/importing/pdfPages.web';
import { readWordDocument } from '../../../../src/services/importing/wordDocument';
import type { EvidenceKind } from '../../../../src/types/evidence.types';

export function parseFiles(...files: PickedFile[]) {
  return readCareer(files, { readPdfPages, readWordDocument });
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
