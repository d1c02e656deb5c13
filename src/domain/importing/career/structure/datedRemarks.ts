import { groupConsecutiveItems } from '@/utils/arrays';
import type { ParsedEntry } from './selectFields';

/** True for an entry without an employer that is set as the description of the job above, and not as its title. */
function isDatedRemark({ fields }: ParsedEntry, previous: ParsedEntry): boolean {
  const [look, titleLook] = [fields, previous.fields].map(
    ({ title }) => title?.ranges[0]?.line.look,
  );
  const textLook = previous.lines.findLast(({ role }) => role === 'jobText')?.look;
  if (look === undefined || titleLook === undefined || fields.organisation?.ranges.length)
    return false;
  return look === textLook && look !== titleLook;
}

/** Makes each dated remark among `entries` a part of the description of the job above it. */
export function mergeDatedRemarks(entries: readonly ParsedEntry[]): ParsedEntry[] {
  const groups = groupConsecutiveItems(
    entries,
    (entry, previous) => !isDatedRemark(entry, previous),
  );
  return groups.flatMap(([job, ...remarks]) => {
    const remarkLines = remarks.flatMap(({ lines }) =>
      lines.map((line) => ({ ...line, role: 'jobText' as const, isDateLine: false })),
    );
    return job ? { ...job, lines: [...job.lines, ...remarkLines] } : [];
  });
}
