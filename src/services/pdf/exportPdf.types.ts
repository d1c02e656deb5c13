import type { DesignSpec, Layout } from '../../types/layout.types';

/** What the user is asked on each side of a print dialog, which only the website ever opens. */
export interface PrintQuestions {
  mayOpen: (missingCharacters: string[]) => Promise<boolean>;
  wasSaved: () => Promise<boolean>;
}

/** Resolves false where the user is known to have cancelled. */
export type ExportPdf = (layout: Layout, fileName: string, ask: PrintQuestions) => Promise<boolean>;

/** Loads the code and fonts that a PDF in `design` needs. Later calls use the cached result. */
export type PreloadPdfExport = (design: DesignSpec) => Promise<unknown>;
