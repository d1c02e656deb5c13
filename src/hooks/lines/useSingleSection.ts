import { useCallback, useMemo } from 'react';
import { wrapInSection } from '../../domain/lines/singleSection';
import type { CvSection } from '../../types/cv.types';
import type { Line } from '../../types/line.types';
import type { EditSections } from './useLineEditor';

interface SingleSection {
  sections: [CvSection];
  editSections: EditSections;
}

/** Adapts an autosaved record with `lines`, such as a letter, to the line editor. */
export function useSingleSection<Item extends { lines: Line[] }>(
  heading: string,
  {
    value,
    edit,
  }: { value: Item; edit: (change: (item: Item) => Item, undoGroup?: string) => void },
): SingleSection {
  const sections = useMemo(
    (): [CvSection] => [wrapInSection(heading, value.lines)],
    [heading, value.lines],
  );
  const editSections = useCallback<EditSections>(
    (change, undoGroup) =>
      edit((item) => {
        const changedSections = change([wrapInSection(heading, item.lines)]);
        return { ...item, lines: changedSections.flatMap(({ lines }) => lines) };
      }, undoGroup),
    [edit, heading],
  );
  return { sections, editSections };
}
