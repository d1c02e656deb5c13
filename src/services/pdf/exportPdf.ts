import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { buildPrintHtml } from '../../domain/documents/html/printHtml';
import { getPrintMargins } from '../../domain/documents/html/styleSheets';
import { exportFile } from '../files/exportFile';
import type { ExportPdf, PreparePdf } from './exportPdf.types';
import { loadFonts } from './fonts';

export const preparePdf: PreparePdf = loadFonts;

export const exportPdf: ExportPdf = async (layout, fileName, destination) => {
  const { addPdfMetadata } = await import('./addPdfMetadata');
  const fonts = await loadFonts(layout);
  const { uri } = await printToFileAsync({
    // Android reads margins only from `@page`. iOS reads `margins`, and recent WebKit versions
    // also read `@page`, which could apply them twice.
    html: buildPrintHtml(layout, fonts, { includePageRule: Platform.OS === 'android' }),
    margins: getPrintMargins(layout.design),
    width: Math.round(layout.paper.width),
    height: Math.round(layout.paper.height),
    // Android otherwise scales the text by the system font size.
    textZoom: 100,
  });
  const temporaryFile = new File(uri);
  const bytes = await temporaryFile.bytes().finally(() => temporaryFile.delete());
  return exportFile(
    {
      name: fileName,
      mimeType: 'application/pdf',
      content: addPdfMetadata(bytes, layout),
    },
    destination,
  );
};
