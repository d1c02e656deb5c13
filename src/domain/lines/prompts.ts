import type { Line } from '../../types/line.types';
import { getFormatRanges } from '../formats/formatRanges';

/** Whether `line` is a place that the app marked for the user's own words, and is still empty. */
export function isOpenPrompt({ prompt, text }: Line): boolean {
  return prompt !== undefined && text.trim() === '';
}

/** In running text, a paragraph that is bold throughout is a heading. */
export function isHeading(line: Line): boolean {
  const { length } = line.text.trim();
  return (
    !line.kind &&
    getFormatRanges(line).some(({ kind, start, end }) => kind === 'bold' && end - start >= length)
  );
}

/** Removes the prompt `lineId` with the blank line after it, and a heading that has nothing else. */
export function removePrompt(lines: readonly Line[], lineId: string): Line[] {
  const index = lines.findIndex(({ id }) => id === lineId);
  if (index < 0) return [...lines];
  const [previous, next] = [lines[index - 1], lines[index + 1]];
  const nextWithText = lines.slice(index).find(({ text }) => text.trim() !== '');
  const emptiesHeading =
    previous && isHeading(previous) && (!nextWithText || isHeading(nextWithText));
  const startIndex = emptiesHeading ? index - 1 : index;
  const endIndex = next?.text === '' && !next.prompt ? index + 2 : index + 1;
  return [...lines.slice(0, startIndex), ...lines.slice(endIndex)];
}
