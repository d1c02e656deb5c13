import { useEffect, useState } from 'react';
import { previewParts } from '../../domain/documents/html/previewHtml';
import { layOut } from '../../domain/documents/layOut';
import { loadFonts } from '../../services/pdf/fonts';
import type { DocumentSnapshot } from '../../types/snapshot.types';
import { useDebouncedValue } from '../useDebouncedValue';

const FONT_WAIT_MS = 1500;

/**
 * The pages before stay up until a new design's fonts are here. Where those are slow or out of
 * reach, the device's own stand in, so that a document can always be read.
 */
export function usePreviewParts(snapshot: DocumentSnapshot): string[] | undefined {
  const settled = useDebouncedValue(snapshot);
  const [parts, setParts] = useState<string[]>();

  useEffect(() => {
    const layout = layOut(settled);
    let wanted = true;
    const impatience = setTimeout(() => setParts(previewParts(layout, [])), FONT_WAIT_MS);
    void loadFonts(layout.design.fonts)
      .catch(() => [])
      .then((fonts) => {
        clearTimeout(impatience);
        if (wanted) setParts(previewParts(layout, fonts));
      });
    return () => {
      wanted = false;
      clearTimeout(impatience);
    };
  }, [settled]);

  return parts;
}
