import type { Line } from '../../types/line.types';
import { moveItem, type Direction } from '../../utils/arrays';

export function updateLine(
  lines: readonly Line[],
  lineId: string,
  update: (line: Line) => Line,
): Line[] {
  return lines.map((line) => (line.id === lineId ? update(line) : line));
}

export function removeLine(lines: readonly Line[], lineId: string): Line[] {
  return lines.filter(({ id }) => id !== lineId);
}

export function setLineHidden(line: Line, isHidden: boolean): Line {
  return Boolean(line.hidden) === isHidden ? line : { ...line, hidden: isHidden || undefined };
}

export function toggleBullet(line: Line): Line {
  return line.kind === 'name' ? line : { ...line, kind: line.kind ? undefined : 'bullet' };
}

/** Swaps a line with its neighbour. At the edge of its group, a name joins the adjacent group. */
export function moveLine(lines: readonly Line[], lineId: string, direction: Direction): Line[] {
  const index = lines.findIndex(({ id }) => id === lineId);
  const [line, neighbour] = [lines[index], lines[index + direction]];
  if (line?.kind === 'name' && neighbour?.kind === 'name' && line.group !== neighbour.group) {
    return updateLine(lines, lineId, () => ({ ...line, group: neighbour.group }));
  }
  return moveItem(lines, index, direction);
}
