import { groupConsecutiveItems } from '@/utils/arrays';
import { isStandardHeading } from '../cv/headings';
import type { ClassifiedLine, Entry } from './types';

function getEntryKind({ role }: ClassifiedLine): Entry['kind'] | undefined {
  return (['job', 'study'] as const).find((kind) => role.startsWith(kind));
}

function isProjectHeading(line: ClassifiedLine | undefined): boolean {
  return line?.role === 'heading' && line.topic === 'projects' && isStandardHeading(line.text);
}

/** Splits `lines` into blocks: each heading, each list of jobs or studies, and each run of other text. */
export function splitBlocks(lines: readonly ClassifiedLine[]): ClassifiedLine[][] {
  const getBlockKind = (line: ClassifiedLine): string =>
    getEntryKind(line) ?? line.role + line.topic;
  const blocks = groupConsecutiveItems(
    lines,
    (line, previous) => getBlockKind(line) !== getBlockKind(previous),
  );
  // Projects can be set exactly like jobs, but have a reader of their own.
  return blocks.map((block, index) =>
    isProjectHeading(blocks[index - 1]?.at(-1))
      ? block.map((line) => ({ ...line, role: 'other' }))
      : block,
  );
}

export function splitEntries(block: readonly ClassifiedLine[]): Entry[] {
  const kind = block[0] && getEntryKind(block[0]);
  if (!kind) return [];
  return groupConsecutiveItems(block, ({ role }) => role.endsWith('Start')).map((lines) => ({
    kind,
    lines,
  }));
}
