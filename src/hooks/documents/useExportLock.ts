import { useRef, useState } from 'react';
import { sameJson } from '../../utils/sameJson';

/** The longest double-click interval that desktop systems use by default. */
const DOUBLE_TAP_INTERVAL_MS = 500;

interface ExportLock<Format> {
  pendingFormats: readonly Format[];
  /** `runExport` resolves true if it gave the user a file. */
  runWithLock: (
    format: Format,
    content: unknown,
    runExport: () => Promise<boolean>,
  ) => Promise<void>;
}

/**
 * Ignores a request for a format that is being exported, and the second half of a double tap, which
 * can arrive after a fast export has finished. One format never blocks another.
 */
export function useExportLock<Format>(): ExportLock<Format> {
  // A ref as well as state, because two taps can arrive before the next render.
  const lockedFormats = useRef(new Set<Format>());
  const lastExport = useRef<{ format: Format; content: unknown; requestedAt: number }>(undefined);
  const [pendingFormats, setPendingFormats] = useState<readonly Format[]>([]);

  const runWithLock: ExportLock<Format>['runWithLock'] = async (format, content, runExport) => {
    const requestedAt = performance.now();
    const previous = lastExport.current;
    const isDoubleTap =
      previous?.format === format &&
      requestedAt - previous.requestedAt < DOUBLE_TAP_INTERVAL_MS &&
      sameJson(previous.content, content);
    if (isDoubleTap || lockedFormats.current.has(format)) return;

    lockedFormats.current.add(format);
    setPendingFormats([...lockedFormats.current]);
    try {
      if (await runExport()) lastExport.current = { format, content, requestedAt };
    } finally {
      lockedFormats.current.delete(format);
      setPendingFormats([...lockedFormats.current]);
    }
  };

  return { pendingFormats, runWithLock };
}
