import { toggleEmphasis, type Emphasis } from '../../domain/formats/formatCommands';
import type { LineAddress } from '../../domain/lines/applyTyping';
import { updateLine } from '../../domain/lines/lineCommands';
import type { LineEditor } from './useLineEditor';

/** Toggles `kind` on the selected text of one line, or on the word at its caret. */
export function toggleLineEmphasis(
  editor: LineEditor,
  { sectionKey, lineId }: LineAddress,
  kind: Emphasis,
): void {
  const selection = editor.focus.getSelection(lineId);
  if (!selection || editor.readOnly) return;
  editor.editLines(sectionKey, (lines) => ({
    lines: updateLine(lines, lineId, (line) => toggleEmphasis(line, kind, selection)),
  }));
}
