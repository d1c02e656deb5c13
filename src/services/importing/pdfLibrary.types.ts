import type * as pdfjs from 'pdfjs-dist/legacy/build/pdf.mjs';

/** The part of pdf.js that `readPdfPages` uses. Each platform loads its own build. */
export type PdfLibrary = Pick<typeof pdfjs, 'getDocument' | 'OPS' | 'Util' | 'VerbosityLevel'>;
