import { createContext } from 'react';
import type { PreviewItem } from '@/domain/importing/career/preview/careerPreview';

/** Only an open row needs the other items, so an edit does not render every row again. */
export const PreviewItemsContext = createContext<readonly PreviewItem[]>([]);
