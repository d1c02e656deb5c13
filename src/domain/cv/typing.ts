import { readLine } from './body';

const FRESH_BULLET = '• ';

/**
 * A list goes on as in a word processor: Enter starts the next bullet, and a second Enter ends it.
 * This happens only at the very end of a body, where changing the text cannot move the cursor.
 */
export function continueList(before: string, typed: string): string {
  const start = before.lastIndexOf('\n') + 1;
  const [earlier, lastLine] = [before.slice(0, start), before.slice(start)];
  const { bullet, text } = readLine(lastLine);
  if (!bullet) return typed;
  if (typed === `${before}\n`) return text ? typed + FRESH_BULLET : earlier;
  const isSecondMark = typed === `${before} ` && text !== '' && readLine(text).text === '';
  return isSecondMark ? earlier + FRESH_BULLET : typed;
}
