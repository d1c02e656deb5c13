import { bodyLines, readLine } from '../cv/body';

/**
 * The original with its bullets in the answer's order, or nothing if the answer did more than that.
 * It is built from the original's own lines, so none of the model's characters reach the CV.
 */
export function reorderedOnly(original: string, answer: string): string | undefined {
  const lines = original.split('\n');
  const wanted = bodyLines(answer);

  // A bullet moves only among its neighbours, never past a paragraph or a sub-heading.
  let paragraphs = 0;
  const places = lines
    .map((line, index) => ({ ...readLine(line), line, index }))
    .filter(({ text }) => text !== '')
    .map((place) => ({
      ...place,
      list: place.bullet ? `after ${paragraphs}` : `at ${++paragraphs}`,
    }));
  if (wanted.length !== places.length) return undefined;

  const unplaced = new Map<string, string[]>(
    places.map(({ list, text }) => [`${list}:${text}`, []]),
  );
  for (const { list, text, line } of places) unplaced.get(`${list}:${text}`)?.push(line);

  for (const [position, { list, index }] of places.entries()) {
    const line = unplaced.get(`${list}:${wanted[position]?.text ?? ''}`)?.shift();
    if (line === undefined) return undefined;
    lines[index] = line;
  }
  return lines.join('\n');
}
