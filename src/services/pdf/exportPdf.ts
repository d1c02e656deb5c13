import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { printHtml } from '../../domain/documents/html/printHtml';
import { printMargins } from '../../domain/documents/html/styleSheets';
import { handOverFile } from '../files/handOver';
import type { ExportPdf } from './exportPdf.types';
import { loadFonts } from './fonts';
import { withTitleAndAuthor } from './withTitleAndAuthor';

export const exportPdf: ExportPdf = async (layout, name) => {
  const { uri } = await printToFileAsync({
    html: printHtml(layout, await loadFonts(layout.design.fonts)),
    width: Math.round(layout.paper.width),
    height: Math.round(layout.paper.height),
    // iOS takes its margins from here, and Android from the page's style.
    margins: printMargins(layout.design),
    // Android would otherwise enlarge the text by the phone's font size setting.
    textZoom: 100,
  });
  const printed = new File(uri);
  const bytes = await printed.bytes().finally(() => printed.delete());
  await handOverFile({
    name,
    mimeType: 'application/pdf',
    content: withTitleAndAuthor(bytes, layout),
  });
  return true;
};
