import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildSections } from '../../src/domain/cv/buildSections';
import { getDefaultCvName } from '../../src/domain/cv/names';
import { DESIGN_TABLE } from '../../src/domain/documents/designs';
import { formatFileName } from '../../src/domain/documents/fileName';
import { layOut } from '../../src/domain/documents/layOut';
import { getLengthAdvice } from '../../src/domain/documents/lengthAdvice';
import { createCvSnapshot } from '../../src/domain/documents/snapshots';
import { findMissingCharacters } from '../../src/domain/documents/measure';
import { getEmptyMessage } from '../../src/domain/documents/readiness';
import { writeDocx } from '../../src/services/docx/writeDocx';
import { writePdf } from '../../src/services/pdf/writePdf';
import { DESIGNS } from '../../src/types/documentSettings.types';
import type { Layout } from '../../src/types/layout.types';
import { today } from '../../src/utils/days';
import { readFonts } from '../assets/fontFiles';
import { readCareerFile } from './careerFile';

async function writeWebsitePdf(layout: Layout): Promise<Uint8Array> {
  if (findMissingCharacters(layout).length === 0) return writePdf(layout, readFonts(layout));
  const { launchPrinter, printInChromium } = await import('./printInChromium');
  const browser = await launchPrinter();
  return printInChromium(browser, layout).finally(() => browser.close());
}

export async function tryExport(file: string, outputDirectory?: string): Promise<string[]> {
  if (!outputDirectory) throw new Error('Usage: npm run -s try -- export FILE OUTPUT_DIRECTORY');
  const { profile, evidence, settings } = readCareerFile(file);
  const sections = buildSections(profile, evidence, settings.language);

  const paths: string[] = [];
  for (const design of DESIGNS) {
    const name = `${getDefaultCvName(profile)} ${DESIGN_TABLE[design].label}`;
    const snapshot = createCvSnapshot(
      { name, settings: { ...settings, design }, sections },
      profile,
    );
    const emptyMessage = getEmptyMessage(snapshot);
    if (emptyMessage) throw new Error(emptyMessage);

    const { kind, message } = getLengthAdvice(snapshot);
    if (kind === 'tooLong') console.error(`${name}: ${message}`);

    const layout = layOut(snapshot);
    const files = { pdf: await writeWebsitePdf(layout), docx: await writeDocx(layout) };
    mkdirSync(outputDirectory, { recursive: true });
    for (const [extension, bytes] of Object.entries(files)) {
      const path = join(outputDirectory, formatFileName(name, today(), extension));
      writeFileSync(path, bytes);
      paths.push(path);
    }
  }
  return paths;
}
