import { printHtml } from '../../domain/documents/html/printHtml';
import { missingCharacters } from '../../domain/documents/measure';
import { handOverFile } from '../files/handOver';
import type { ExportPdf } from './exportPdf.types';
import { loadFonts } from './fonts';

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

export const exportPdf: ExportPdf = async (layout, name, ask) => {
  const missing = missingCharacters(layout);
  if (missing.length === 0) {
    const [{ writePdf }, fonts] = await Promise.all([
      import('./writePdf'),
      loadFonts(layout.design.fonts),
    ]);
    await handOverFile({
      name,
      mimeType: 'application/pdf',
      content: await writePdf(layout, fonts),
    });
    return true;
  }

  if (!(await ask.mayOpen(missing))) return false;
  const title = name.replace(/\.pdf$/, '');
  const html = printHtml({ ...layout, title }, await loadFonts(layout.design.fonts));
  const tidyUp = await openPrintDialog(html, title);
  return ask.wasSaved().finally(tidyUp);
};
