import { parseBodyLines, readLine } from '@/domain/cv/body';

/**
 * Returns `original` with its bullets in the order of `answer`, or `undefined` if `answer` changes
 * more than that. The result is built from the original's lines, so none of the model's text is used.
 */
export function reorderBullets(original: string, answer: string): string | undefined {
  const lines = original.split('\n');
  const answerLines = parseBodyLines(answer);

  // A bullet moves only within its own list, never past a paragraph.
  let paragraphCount = 0;
  const slots = lines
    .map((line, index) => ({ ...readLine(line), line, index }))
    .filter(({ text }) => text !== '')
    .map((slot) => ({
      ...slot,
      list: slot.bullet ? `after ${paragraphCount}` : `at ${++paragraphCount}`,
    }));
  if (answerLines.length !== slots.length) return undefined;

  const unusedSlots = new Set(slots);
  for (const [position, { list, index }] of slots.entries()) {
    const text = answerLines[position]?.text;
    const source = [...unusedSlots].find((slot) => slot.list === list && slot.text === text);
    if (!source) return undefined;
    unusedSlots.delete(source);
    lines[index] = source.line;
  }
  return lines.join('\n');
}
