import type { ClipboardEvent, ReactNode } from 'react';
import { isWebLink } from '@/utils/links';
import { filledLines } from '@/utils/text';
import type { PasteTargetProps } from './PasteTarget.types';

/** Longer than any job title. */
const MIN_ONE_LINE_ADVERT_LENGTH = 200;

function isAdvert(text: string): boolean {
  return (
    filledLines(text).length > 1 || text.length > MIN_ONE_LINE_ADVERT_LENGTH || isWebLink(text)
  );
}

/** Intercepts an advert or a link that is pasted into a field among `children`. */
export function PasteTarget({ onPaste, children }: PasteTargetProps): ReactNode {
  const handlePaste = (event: ClipboardEvent): void => {
    const text = event.clipboardData.getData('text/plain').trim();
    const html = event.clipboardData.getData('text/html');
    // Only the HTML of a copied page marks its lists and its navigation.
    if (isAdvert(text) && onPaste(/<li\b/i.test(html) ? html : text)) event.preventDefault();
  };
  return <div onPaste={handlePaste}>{children}</div>;
}
