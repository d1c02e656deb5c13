import { useState } from 'react';
import { formatFileName } from '../../domain/documents/fileName';
import { layOut } from '../../domain/documents/layOut';
import { newId } from '../../services/device/newId';
import { exportDocx } from '../../services/docx/exportDocx';
import type { FileDestination } from '../../services/files/exportFile.types';
import { exportPdf, preparePdf } from '../../services/pdf/exportPdf';
import type { DocumentSnapshot } from '../../types/snapshot.types';
import { dayOf, now } from '../../utils/days';
import { TimeoutError } from '../../utils/timeout';
import { notify } from '../feedback';
import { acceptsLetterhead, PRINT_QUESTIONS } from './exportQuestions';
import { useExportLock } from './useExportLock';
import { useExportRecord, type ExportOwners } from './useExportRecord';
import { usePdfPreparation } from './usePdfPreparation';

export const FORMAT_LABELS = { pdf: 'PDF', docx: 'Word' } as const;
export type ExportFormat = keyof typeof FORMAT_LABELS;

export interface ExportRequest {
  format: ExportFormat;
  destination: FileDestination;
}

const FAILED_MESSAGE = 'The export failed, and nothing was changed. Please try again.';
const TIMEOUT_MESSAGE =
  'The export failed, because the PDF’s fonts did not load. Check your connection and try again, or export as Word.';
const UNSAVED_MESSAGE = 'Nothing was exported, because your latest changes were not saved.';

interface Options extends ExportOwners {
  snapshot: DocumentSnapshot;
  beforeExport?: () => boolean;
  onExported: () => void;
  /** A sent copy's own time of export, which dates its file. */
  exportedAt?: string;
  /** Pass false while the screen's data is loading, so that the PDF writer's download waits. */
  shouldPrepare: boolean;
}

interface Exporter {
  startExport: (request: ExportRequest) => Promise<void>;
  pendingFormats: readonly ExportFormat[];
  areCopiesSyncing: boolean;
  /** Set if the last export failed. */
  errorMessage?: string;
}

/** Resolves false if the platform reports that the user cancelled. */
function exportFile(
  snapshot: DocumentSnapshot,
  { format, destination }: ExportRequest,
  day: string,
): Promise<boolean> {
  const fileName = formatFileName(snapshot.name, day, format);
  if (format === 'pdf') return exportPdf(layOut(snapshot), fileName, destination, PRINT_QUESTIONS);
  return exportDocx(layOut(snapshot), fileName, destination);
}

/**
 * Exports a CV, a letter or a sent copy. With neither `cvId` nor `applicationId`, `snapshot` is a
 * sent copy, so it is neither checked nor recorded.
 */
export function useExport({
  snapshot,
  exportedAt,
  beforeExport,
  onExported,
  shouldPrepare,
  ...owners
}: Options): Exporter {
  const { recordExport, areCopiesSyncing } = useExportRecord(owners);
  const { pendingFormats, runWithLock } = useExportLock<ExportFormat>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const isSentCopy = !owners.cvId && !owners.applicationId;
  usePdfPreparation(snapshot, shouldPrepare);

  const runExport = async (request: ExportRequest): Promise<boolean> => {
    if (!isSentCopy && !(await acceptsLetterhead(snapshot.letterhead))) return false;
    setErrorMessage(undefined);
    if (beforeExport && !beforeExport()) {
      notify(UNSAVED_MESSAGE);
      return false;
    }
    // Before the record: reverting that after a timeout would delete a concurrent Word export's copy.
    if (request.format === 'pdf') await preparePdf(layOut(snapshot));
    // Recorded first, because the app may never return from the share sheet.
    const revertRecord = isSentCopy
      ? undefined
      : await recordExport({ id: newId(), exportedAt: now(), snapshot });
    let isExported = false;
    try {
      isExported = await exportFile(snapshot, request, dayOf(exportedAt ?? now()));
    } finally {
      if (!isExported) revertRecord?.();
    }
    if (isExported) onExported();
    notify(
      isExported ? `Exported as ${FORMAT_LABELS[request.format]}.` : 'The export was cancelled.',
    );
    return isExported;
  };

  const reportFailure = (error: unknown): boolean => {
    setErrorMessage(error instanceof TimeoutError ? TIMEOUT_MESSAGE : FAILED_MESSAGE);
    return false;
  };

  return {
    startExport: (request) =>
      runWithLock(request.format, snapshot, () => runExport(request).catch(reportFailure)),
    pendingFormats,
    areCopiesSyncing,
    errorMessage,
  };
}
