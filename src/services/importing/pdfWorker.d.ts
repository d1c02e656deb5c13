// pdf.js ships no types for its worker, which is loaded only for its side effect.
declare module 'pdfjs-dist/legacy/build/pdf.worker.mjs';
