import { useEffect, useState } from 'react';
import { buildPreviewParts } from '../../domain/documents/html/previewHtml';
import { layOut } from '../../domain/documents/layOut';
import { loadFonts } from '../../services/pdf/fonts';
import type { DocumentSnapshot } from '../../types/snapshot.types';
import { useDebouncedValue } from '../useDebouncedValue';

const FONT_WAIT_MS = 1500;

/**
 * Keeps the previous pages until a new design's fonts have loaded. If they are slow or fail, it
 * falls back to the device's fonts, so that a document can always be read.
 */
export function usePreviewParts(snapshot: DocumentSnapshot): string[] | undefined {
  const debouncedSnapshot = useDebouncedValue(snapshot);
  const [parts, setParts] = useState<string[]>();

  useEffect(() => {
    const layout = layOut(debouncedSnapshot);
    let isCurrent = true;
    const fallbackTimer = setTimeout(() => setParts(buildPreviewParts(layout, [])), FONT_WAIT_MS);
    void loadFonts(layout)
      .catch(() => [])
      .then((fonts) => {
        clearTimeout(fallbackTimer);
        if (isCurrent) setParts(buildPreviewParts(layout, fonts));
      });
    return () => {
      isCurrent = false;
      clearTimeout(fallbackTimer);
    };
  }, [debouncedSnapshot]);

  return parts;
}
