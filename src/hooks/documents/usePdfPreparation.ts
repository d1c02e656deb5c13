import { useEffect, useRef } from 'react';
import { layOut } from '../../domain/documents/layOut';
import { preparePdf } from '../../services/pdf/exportPdf';
import type { DocumentSnapshot } from '../../types/snapshot.types';

const IDLE_DELAY_MS = 400;

/** Prepares the PDF of `snapshot` on mount and after each pause in editing. */
export function usePdfPreparation(snapshot: DocumentSnapshot, isEnabled: boolean): void {
  const delayMs = useRef(0);
  useEffect(() => {
    if (!isEnabled) return undefined;
    const timer = setTimeout(() => {
      delayMs.current = IDLE_DELAY_MS;
      // A failure is ignored here: the export repeats the work, and reports it.
      preparePdf(layOut(snapshot)).catch(() => undefined);
    }, delayMs.current);
    return () => clearTimeout(timer);
  }, [snapshot, isEnabled]);
}
