import { createContext, useContext } from 'react';
import type { LineFlags } from '@/hooks/lines/useCorrections';
import type { LineEditor } from '@/hooks/lines/useLineEditor';
import type { Line } from '@/types/line.types';

/** What the lines of every section need. It does not change while the user types. */
interface CvLines {
  editor: LineEditor;
  flags: LineFlags;
  getRequirements: (line: Line) => string[];
}

export const CvLinesContext = createContext<CvLines | undefined>(undefined);

/** The evidence that the CV does not use, by section key. It changes after each pause in typing. */
export const UnusedLinesContext = createContext<ReadonlyMap<string, Line[]>>(new Map());

export function useCvLines(): CvLines {
  const value = useContext(CvLinesContext);
  if (!value) throw new Error('useCvLines was called outside a CvLinesContext provider.');
  return value;
}
