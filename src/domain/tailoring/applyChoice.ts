import type { Line } from '../../types/line.types';
import { isNameList } from '../cv/body';
import { createLine } from '../lines/lineIds';
import { addSources, getSources, isSameSource, setSources } from '../lines/lineSources';
import { getBody, getPrintedLines, getVisibleLines, parseBody } from '../lines/lineText';
import { applyBody, replaceVisibleLines } from '../lines/replaceLines';
import { setLineText } from '../lines/textEdits';
import { isUnchanged, pairByText } from './alignLines';
import { getChosenLines, type ReviewCard } from './review';

export type Choice =
  | { decision: 'accepted'; excludedEditIds: string[] }
  | { decision: 'kept' }
  | { decision: 'custom'; customText: string };

/** Gives each line of `customText` the identity and the evidence of what it was written from. */
function applyOwnWording({ suggestion, section }: ReviewCard, customText: string): Line[] {
  const currentLines = getVisibleLines(section.lines);
  const typedLines = parseBody('', customText, isNameList(section.kind));
  const origins = pairByText(currentLines, typedLines);
  const unpairedLines = currentLines.filter((line) => ![...origins.values()].includes(line));

  const lines = typedLines.map((typed) => {
    const { text, kind, group } = typed;
    const origin =
      origins.get(typed) ?? addSources(createLine({ text }), text ? getSources(unpairedLines) : []);
    const copiedEdits = suggestion.edits.filter(
      (edit) => !isUnchanged(edit) && edit.text !== '' && text.includes(edit.text),
    );
    const isSuggested = copiedEdits.length > 0 || origin.isSuggested;
    const copiedSources = copiedEdits.flatMap(({ sources = [] }) => sources);
    return addSources({ ...setLineText(origin, text), kind, group, isSuggested }, copiedSources);
  });
  return replaceVisibleLines(section.lines, lines);
}

/** Maps each of `after` to the line of `before` that has its id, if there is one. */
function pairById(before: readonly Line[], after: readonly Line[]): Map<Line, Line> {
  return new Map(
    after.flatMap((line) =>
      before.filter(({ id }) => id === line.id).map((match) => [line, match] as const),
    ),
  );
}

/** Maps each of `baseLines` to what it has become in `currentLines`: by id, or else by its text. */
function trackLines(baseLines: readonly Line[], currentLines: readonly Line[]): Map<Line, Line> {
  const pairs = pairById(currentLines, baseLines);
  const unpairedLines = getVisibleLines(currentLines).filter(
    (line) => ![...pairs.values()].includes(line),
  );
  return new Map([
    ...pairs,
    ...pairByText(
      unpairedLines,
      baseLines.filter((base) => !pairs.has(base)),
    ),
  ]);
}

/** Applies the difference between `base` and `target` to `current`. */
function mergeLine(base: Line, target: Line, current: Line): Line {
  if (target.text === base.text) return { ...current, kind: target.kind, group: target.group };
  const otherSources = getSources([current]).filter(
    (source) => !base.sources?.some((other) => isSameSource(source, other)),
  );
  const { kind, group, isSuggested, sources = [] } = target;
  return setSources({ ...setLineText(current, target.text), kind, group, isSuggested }, [
    ...otherSources,
    ...sources,
  ]);
}

/**
 * Returns the section's lines after `choice` replaces the card's stored decision. This is a three-way
 * merge: lines that the user has since added, hidden or deleted stay so, and so do corrected lines.
 */
export function applyChoice(
  card: ReviewCard,
  choice: Choice,
  outdatedEditIds: readonly string[],
): Line[] {
  if (choice.decision === 'custom') return applyOwnWording(card, choice.customText);
  const { suggestion, section, editedSince } = card;
  const baseLines = getChosenLines(suggestion, section);
  const targetLines = getChosenLines({ ...suggestion, ...choice }, section);
  const currentByBase = trackLines(baseLines, section.lines);
  // Format 1 did not say which suggestions are lists of names, so their lines may not correspond.
  if (!editedSince && getPrintedLines(section.lines).length !== getPrintedLines(baseLines).length)
    return applyBody(section.lines, getBody(targetLines), isNameList(section.kind));

  // Own wording is stored as plain text, without line ids.
  const baseByTarget =
    suggestion.decision === 'custom'
      ? pairByText(baseLines, targetLines)
      : pairById(baseLines, targetLines);
  const outdatedLineIds = suggestion.edits
    .filter(({ id }) => outdatedEditIds.includes(id))
    .map(({ lineId }) => lineId);
  const mergedLines = targetLines.flatMap((target) => {
    const base = baseByTarget.get(target);
    if (!base)
      return section.lines.some(({ id }) => id === target.id) ? createLine(target) : target;
    const current = currentByBase.get(base);
    if (!current) return [];
    const isCorrected = outdatedLineIds.includes(target.id) && current.text !== base.text;
    return isCorrected || current.hidden ? current : mergeLine(base, target, current);
  });

  const uneditedLines = [...currentByBase].flatMap(([base, current]) =>
    base.text === current.text ? current : [],
  );
  const ownLines = getVisibleLines(section.lines).filter(
    (line) => !uneditedLines.includes(line) && !mergedLines.some(({ id }) => id === line.id),
  );
  return replaceVisibleLines(section.lines, [...mergedLines, ...ownLines]);
}

/** Whether `lines` lacks wording that was put into the section after the card's stored decision. */
export function losesEditedText(
  { suggestion, section, editedSince }: ReviewCard,
  lines: readonly Line[],
): boolean {
  const keptTexts = [...getChosenLines(suggestion, section), ...lines].map(({ text }) => text);
  return (
    editedSince && getVisibleLines(section.lines).some(({ text }) => !keptTexts.includes(text))
  );
}
