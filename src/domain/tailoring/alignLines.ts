import type { Line } from '../../types/line.types';
import type { LineEdit, Segment } from '../../types/suggestion.types';
import { splitSentences } from '../../utils/sentences';
import { countSharedStems, getKeywordStems, measureStemOverlap } from '../fit/stemOverlap';

/** Below this share of common keywords, a text is new and not a rewording. */
const MIN_SIMILARITY = 0.25;
/** A removed text was merged into another if that one holds this share of its keywords. */
const MIN_MERGED_SHARE = 0.5;

/** Maps each item of `after` to the item of `before` that it repeats or rewords, if there is one. */
export function pairByText<Before extends { text: string }, After extends { text: string }>(
  before: readonly Before[],
  after: readonly After[],
): Map<After, Before> {
  const earlierItems = before.map((item) => ({ item, stems: getKeywordStems(item.text) }));
  const candidates = after.flatMap((later) => {
    const laterStems = getKeywordStems(later.text);
    return earlierItems.map(({ item: earlier, stems }) => {
      const similarity = measureStemOverlap(stems, laterStems);
      return { earlier, later, score: earlier.text === later.text ? 2 : similarity };
    });
  });

  const pairs = new Map<After, Before>();
  const unpaired = new Set(before);
  const ranked = candidates
    .filter(({ score }) => score >= MIN_SIMILARITY)
    .sort((a, b) => b.score - a.score);
  for (const { earlier, later } of ranked)
    if (!pairs.has(later) && unpaired.delete(earlier)) pairs.set(later, earlier);
  return pairs;
}

/** A paragraph is reviewed sentence by sentence, and any other line as a whole. */
function splitSegments({ id, kind, group, text }: Line): Segment[] {
  const texts = kind ? [text.trim()] : splitSentences(text.trim());
  return texts.map((segmentText) => ({ lineId: id, kind, group, text: segmentText }));
}

/** Gives each suggested line the id of the first original line that it rewords. */
function mapLineIds(
  segments: readonly Segment[],
  pairs: ReadonlyMap<Segment, Segment>,
): Map<string, string> {
  const lineIds = new Map<string, string>();
  for (const segment of segments) {
    const originalId = pairs.get(segment)?.lineId;
    const isAvailable = originalId !== undefined && ![...lineIds.values()].includes(originalId);
    if (isAvailable && !lineIds.has(segment.lineId)) lineIds.set(segment.lineId, originalId);
  }
  return lineIds;
}

export function isUnchanged({ text, originals }: LineEdit): boolean {
  return text === originals.map((original) => original.text).join('\n');
}

export function isRemoval(edit: LineEdit): boolean {
  return edit.text === '' && !isUnchanged(edit);
}

function findMergingEdit(original: Segment, edits: readonly LineEdit[]): LineEdit | undefined {
  const stems = getKeywordStems(original.text);
  const minSharedCount = Math.max(1, stems.size * MIN_MERGED_SHARE);
  return edits.find(
    (edit) =>
      !isUnchanged(edit) && countSharedStems(stems, getKeywordStems(edit.text)) >= minSharedCount,
  );
}

/**
 * Returns the edits that turn `originalLines` into `suggestedLines`, in the suggested order. Each
 * original segment belongs to exactly one edit. The two lists must not share an id.
 */
export function alignLines(
  originalLines: readonly Line[],
  suggestedLines: readonly Line[],
): LineEdit[] {
  const originals = originalLines.flatMap(splitSegments);
  const segments = suggestedLines.flatMap(splitSegments);
  const pairs = pairByText(originals, segments);
  const lineIds = mapLineIds(segments, pairs);
  const edits = segments.map((segment, index): LineEdit => {
    const original = pairs.get(segment);
    const lineId = lineIds.get(segment.lineId) ?? segment.lineId;
    // The user's grouping of names is not for a suggestion to change.
    const { group } = original ?? segment;
    return { ...segment, id: `e${index}`, lineId, group, originals: original ? [original] : [] };
  });

  let previousIndex = -1;
  for (const [index, original] of originals.entries()) {
    const pairedIndex = edits.findIndex((edit) => edit.originals.includes(original));
    const mergingEdit = pairedIndex < 0 ? findMergingEdit(original, edits) : undefined;
    if (pairedIndex >= 0) {
      previousIndex = pairedIndex;
    } else if (mergingEdit) {
      mergingEdit.originals.push(original);
    } else {
      previousIndex += 1;
      edits.splice(previousIndex, 0, {
        ...original,
        id: `r${index}`,
        text: '',
        originals: [original],
      });
    }
  }
  return edits;
}
