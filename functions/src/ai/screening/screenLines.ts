import { randomUUID } from 'node:crypto';
import { getLineSources } from '@/domain/cv/wording';
import { getBody, getTextRows, parseBody } from '@/domain/lines/lineText';
import { alignLines, isRemoval, isUnchanged } from '@/domain/tailoring/alignLines';
import { getFallbackSegments } from '@/domain/tailoring/applyEdits';
import { getEvidenceVersion } from '@/domain/tailoring/evidenceVersions';
import { isDropped, type DroppedFinding } from '@/domain/tailoring/findings';
import type { Line, LineSource } from '@/types/line.types';
import type { LineEdit } from '@/types/suggestion.types';
import type { Citation, CheckText } from '../guard/createGuard';
import { removeMarkdown } from './removeMarkdown';

export interface DroppedLine {
  text: string;
  findings: DroppedFinding[];
}

export interface ScreenedLines {
  edits: LineEdit[];
  droppedLines: DroppedLine[];
}

/** Returns the wording in `lines` that the user typed, as opposed to evidence or a suggestion. */
export function getOwnTexts(lines: readonly Line[]): string[] {
  return lines
    .filter(
      ({ text, sources, isSuggested }) =>
        !isSuggested && !sources?.some((source) => source.text === text),
    )
    .map(({ text }) => text);
}

/** A job has one line source for each paragraph of its summary, and a citation is from one of them. */
function getCitedSources({ item, text }: Citation): LineSource[] {
  return getLineSources(item).filter(
    (source) => item.kind !== 'experience' || source.text.includes(text),
  );
}

function checkEdit(edit: LineEdit, checkText: CheckText): LineEdit {
  if (isUnchanged(edit) || isRemoval(edit)) return edit;
  const { findings, citations } = checkText(edit.text);
  return {
    ...edit,
    findings,
    citations: citations.map(({ item, text }) => ({ ...getEvidenceVersion(item), text })),
    sources: citations.flatMap(getCitedSources),
  };
}

function revertEdit(edit: LineEdit): LineEdit[] {
  return getFallbackSegments(edit).map((segment, index) => ({
    ...segment,
    id: `${edit.id}-${index}`,
  }));
}

/** The guard does not read a row's label, so only a label that the user wrote is kept. */
function parseSuggestedLines(
  body: string,
  originalLines: readonly Line[],
  isNameList: boolean,
): Line[] {
  const plainBody = removeMarkdown(body, getBody(originalLines));
  return getTextRows(parseBody(randomUUID(), plainBody, isNameList))
    .flatMap(({ lines }) => lines)
    .map((line) => ({
      ...line,
      group: originalLines.find(({ group }) => group === line.group)?.group,
    }));
}

/** Compares a model's `body` with `originalLines`, and reverts each line that the guard drops. */
export function screenLines(
  originalLines: readonly Line[],
  body: string,
  checkText: CheckText,
  isNameList = false,
): ScreenedLines {
  const edits = alignLines(originalLines, parseSuggestedLines(body, originalLines, isNameList)).map(
    (edit) => checkEdit(edit, checkText),
  );
  const droppedEdits = edits.filter(({ findings }) => findings?.some(isDropped));
  // A dropped line that resembles no original may have replaced any of the removed ones.
  const revertsRemovals = droppedEdits.some(({ originals }) => originals.length === 0);
  return {
    edits: edits.flatMap((edit) =>
      droppedEdits.includes(edit) || (revertsRemovals && isRemoval(edit)) ? revertEdit(edit) : edit,
    ),
    droppedLines: droppedEdits.map(({ text, findings = [] }) => ({
      text,
      findings: findings.filter(isDropped),
    })),
  };
}
