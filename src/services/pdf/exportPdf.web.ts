import { buildPrintHtml } from '../../domain/documents/html/printHtml';
import { findMissingCharacters } from '../../domain/documents/measure';
import type { Layout } from '../../types/layout.types';
import { exportFile } from '../files/exportFile';
import { reportLoadFailure } from '../website/watchRelease';
import type { ExportPdf, PreparePdf } from './exportPdf.types';
import { loadFonts } from './fonts';
import { writePdfInWorker } from './pdfWorkerClient';

/** Keyed by content, because every autosave gives an unchanged document a new layout object. */
let latestPdf: { layoutJson: string; bytes: Promise<Uint8Array> } | undefined;

/** Returns a function that tidies up, since only some browsers wait for the dialog to close. */
async function openPrintDialog(html: string, title: string): Promise<() => void> {
  const frame = document.createElement('iframe');
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.inert = true;
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  await Promise.allSettled([...(frame.contentDocument?.fonts ?? [])].map((font) => font.load()));

  // The suggested file name is the frame's title in some browsers, and the window's in others.
  const windowTitle = document.title;
  document.title = title;
  frame.contentWindow?.print();
  return () => {
    document.title = windowTitle;
    frame.remove();
  };
}

function writeCachedPdf(layout: Layout): Promise<Uint8Array> {
  const layoutJson = JSON.stringify(layout);
  if (latestPdf?.layoutJson === layoutJson) return latestPdf.bytes;
  const bytes: Promise<Uint8Array> = writePdfInWorker(layout, loadFonts(layout)).catch(
    (error: unknown) => {
      if (latestPdf?.bytes === bytes) latestPdf = undefined;
      reportLoadFailure();
      throw error;
    },
  );
  latestPdf = { layoutJson, bytes };
  return bytes;
}

export const preparePdf: PreparePdf = (layout) =>
  findMissingCharacters(layout).length === 0 ? writeCachedPdf(layout) : loadFonts(layout);

export const exportPdf: ExportPdf = async (layout, fileName, destination, questions) => {
  const unsupportedCharacters = findMissingCharacters(layout);
  if (unsupportedCharacters.length === 0) {
    const content = await writeCachedPdf(layout);
    return exportFile({ name: fileName, mimeType: 'application/pdf', content }, destination);
  }

  const fonts = await loadFonts(layout);
  if (!(await questions.mayOpen(unsupportedCharacters))) return false;
  const title = fileName.replace(/\.pdf$/, '');
  const removePrintFrame = await openPrintDialog(
    buildPrintHtml({ ...layout, title }, fonts),
    title,
  );
  return questions.wasSaved().finally(removePrintFrame);
};
