import type { LineEdit, Suggestion } from '../../types/suggestion.types';
import { groupItems } from '../../utils/arrays';
import { compareWording } from '../diff/compareWording';
import { findUnchangedWords } from '../diff/findUnchangedWords';
import { parseLines, type Word } from '../diff/lines';
import { getBody } from '../lines/lineText';
import { isUnchanged } from './alignLines';
import { applyEdits } from './applyEdits';

/** `changed`: not in the original. `marked`: not in the source either. `warned`: likely to be untrue. */
export type Highlight = 'changed' | 'marked' | 'warned';

interface HighlightedText {
  text: string;
  highlight: Highlight | undefined;
}

function getWords(text: string): Word[] {
  return parseLines(text).flatMap(({ words }) => words);
}

/** Splits the text of `edit` wherever its highlight changes. */
export function highlightEdit({ text, originals, findings = [] }: LineEdit): HighlightedText[] {
  const words = getWords(text);
  const unchangedWords = findUnchangedWords(
    originals.flatMap((original) => getWords(original.text)),
    words,
  );
  const highlights = Array.from({ length: text.length }, (): Highlight | undefined => undefined);
  for (const word of words)
    if (!unchangedWords.includes(word)) highlights.fill('changed', word.start, word.end);
  for (const { kind, start, end } of findings)
    highlights.fill(kind === 'word' ? 'marked' : 'warned', start, end);

  const parts: HighlightedText[] = [];
  highlights.forEach((highlight, index) => {
    const last = parts.at(-1);
    if (last && last.highlight === highlight) last.text += text.charAt(index);
    else parts.push({ text: text.charAt(index), highlight });
  });
  return parts;
}

interface CardRow {
  edit: LineEdit;
  isChanged: boolean;
}

/** Returns the rows of a card, without blank lines. A group's adjacent unchanged names share a row. */
export function listEditRows(edits: readonly LineEdit[]): CardRow[] {
  const rows: CardRow[] = [];
  for (const edit of [...groupItems(edits, ({ group }) => group).values()].flat()) {
    const last = rows.at(-1);
    const continuesNames =
      edit.kind === 'name' && last?.edit.kind === 'name' && last.edit.group === edit.group;
    if (!isUnchanged(edit)) {
      rows.push({ edit, isChanged: true });
    } else if (continuesNames && !last.isChanged) {
      last.edit = { ...last.edit, text: `${last.edit.text}, ${edit.text}` };
    } else if (edit.text !== '') {
      const text = edit.group ? `${edit.group}: ${edit.text}` : edit.text;
      rows.push({ edit: { ...edit, text }, isChanged: false });
    }
  }
  return rows;
}

/** Names share one row, where a moved one would read as removed, so their order is not compared. */
export function compareSuggestion({
  original,
  suggested,
  originalLines,
  edits,
}: Suggestion): ReturnType<typeof compareWording> {
  if (!edits.some(({ kind }) => kind === 'name')) return compareWording(original, suggested);
  const getIndex = ({ lineId }: LineEdit): number =>
    originalLines.findIndex(({ id }) => id === lineId);
  const sortedEdits = [...edits].sort((a, b) => getIndex(a) - getIndex(b));
  return compareWording(original, getBody(applyEdits(originalLines, sortedEdits)));
}
