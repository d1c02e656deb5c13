import type { Layout } from '../../types/layout.types';
import type { FileDestination } from '../files/exportFile.types';

/** What the user is asked on each side of a print dialog, which only the website ever opens. */
export interface PrintQuestions {
  mayOpen: (missingCharacters: string[]) => Promise<boolean>;
  wasSaved: () => Promise<boolean>;
}

/** Resolves false where the user is known to have cancelled. */
export type ExportPdf = (
  layout: Layout,
  fileName: string,
  destination: FileDestination,
  ask: PrintQuestions,
) => Promise<boolean>;

/** Does ahead of an export whatever can be done off the main thread. The result is cached. */
export type PreparePdf = (layout: Layout) => Promise<unknown>;
