import type { Line } from '../../types/line.types';
import type { LineEdit, Segment } from '../../types/suggestion.types';
import { groupItems } from '../../utils/arrays';
import { addSources, getSources } from '../lines/lineSources';
import { setLineText } from '../lines/textEdits';
import { isRemoval, isUnchanged } from './alignLines';

interface OutputSegment extends Segment {
  originals: Segment[];
  /** Set if the text is the suggestion's. */
  edit?: LineEdit;
}

/** Returns the original segments that stand where `edit` does if it is not applied. */
export function getFallbackSegments({ lineId, kind, group, originals }: LineEdit): OutputSegment[] {
  return originals.map((original, index) => {
    const staysInLine = index === 0 || !(kind ?? original.kind);
    return { ...original, ...(staysInLine && { lineId, kind, group }), originals: [original] };
  });
}

function getOutputSegments(edit: LineEdit, isExcluded: boolean): OutputSegment[] {
  if (isUnchanged(edit)) return [edit];
  if (isExcluded) return getFallbackSegments(edit);
  return isRemoval(edit) ? [] : [{ ...edit, edit }];
}

/** Returns `originalLines` with `edits` applied. A line keeps its id and all that it rested on. */
export function applyEdits(
  originalLines: readonly Line[],
  edits: readonly LineEdit[],
  excludedEditIds: readonly string[] = [],
): Line[] {
  const originalsById = new Map(originalLines.map((line) => [line.id, line]));
  const segments = edits.flatMap((edit) =>
    getOutputSegments(edit, excludedEditIds.includes(edit.id)),
  );

  return Array.from(
    groupItems(segments, ({ lineId }) => lineId),
    ([id, parts]) => {
      const replacedLines = parts
        .flatMap(({ originals }) => originals)
        .flatMap(({ lineId }) => originalsById.get(lineId) ?? []);
      const isSuggested =
        parts.some(({ edit }) => edit) || replacedLines.some((line) => line.isSuggested);
      const line: Line = {
        ...setLineText(
          originalsById.get(id) ?? { id, text: '' },
          parts.map(({ text }) => text).join(' '),
        ),
        kind: parts[0]?.kind,
        group: parts[0]?.group,
        isSuggested: isSuggested || undefined,
      };
      const addedSources = parts.flatMap(({ edit }) => edit?.sources ?? []);
      return addSources(line, [...getSources(replacedLines), ...addedSources]);
    },
  );
}
