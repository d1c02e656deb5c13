import { useEffect, useState } from 'react';
import { DESIGN_TABLE } from '../../domain/documents/designs';
import { datedFileName } from '../../domain/documents/fileName';
import { layOut } from '../../domain/documents/layOut';
import { newId } from '../../services/device/newId';
import { exportDocx } from '../../services/docx/exportDocx';
import { exportPdf, preloadPdfExport } from '../../services/pdf/exportPdf';
import type { DocumentSnapshot } from '../../types/snapshot.types';
import { now, today } from '../../utils/days';
import { notify } from '../feedback';
import { acceptsLetterhead, PRINT_QUESTIONS } from './exportQuestions';
import { useExportRecord, type ExportOwners } from './useExportRecord';

export const FORMAT_LABELS = { pdf: 'PDF', docx: 'Word' } as const;
export type ExportFormat = keyof typeof FORMAT_LABELS;

const FAILED_MESSAGE = 'The export failed, and nothing was changed. Please try again.';
const UNSAVED_MESSAGE = 'Nothing was exported, because your latest changes were not saved.';

interface Options extends ExportOwners {
  snapshot: DocumentSnapshot;
  beforeExport?: () => boolean;
  /** Preloading blocks the main thread, so pass false while the screen's data is loading. */
  shouldPreload: boolean;
}

interface Exporter {
  startExport: (format: ExportFormat) => Promise<void>;
  isExporting: boolean;
  /** Set if the last export failed. */
  errorMessage?: string;
}

/** Resolves false if the platform reports that the user cancelled. */
async function exportFile(snapshot: DocumentSnapshot, format: ExportFormat): Promise<boolean> {
  const fileName = datedFileName(snapshot.name, today(), format);
  if (format === 'pdf') return exportPdf(layOut(snapshot), fileName, PRINT_QUESTIONS);
  await exportDocx(layOut(snapshot), fileName);
  return true;
}

/**
 * Exports a CV, a letter or a sent copy. With neither `cvId` nor `applicationId`, `snapshot` is a
 * sent copy, so it is neither checked nor recorded.
 */
export function useExport({ snapshot, beforeExport, shouldPreload, ...owners }: Options): Exporter {
  const recordExport = useExportRecord(owners);
  const [isExporting, setIsExporting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const isSentCopy = !owners.cvId && !owners.applicationId;

  useEffect(() => {
    if (!shouldPreload) return;
    // A failure is ignored here: the export loads the same resources again, and reports it.
    preloadPdfExport(DESIGN_TABLE[snapshot.settings.design]).catch(() => undefined);
  }, [snapshot.settings.design, shouldPreload]);

  const runExport = async (format: ExportFormat): Promise<void> => {
    if (beforeExport && !beforeExport()) return notify(UNSAVED_MESSAGE);
    // Recorded first, because the app may never return from the share sheet.
    const revertRecord = isSentCopy
      ? undefined
      : await recordExport({ id: newId(), exportedAt: now(), snapshot });
    let isExported = false;
    try {
      isExported = await exportFile(snapshot, format);
    } finally {
      if (!isExported) revertRecord?.();
    }
    notify(isExported ? `Exported as ${FORMAT_LABELS[format]}.` : 'The export was cancelled.');
  };

  const startExport = async (format: ExportFormat): Promise<void> => {
    if (isExporting) return;
    if (!isSentCopy && !(await acceptsLetterhead(snapshot.letterhead))) return;
    setErrorMessage(undefined);
    setIsExporting(true);
    await runExport(format).catch(() => setErrorMessage(FAILED_MESSAGE));
    setIsExporting(false);
  };

  return { startExport, isExporting, errorMessage };
}
