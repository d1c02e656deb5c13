import type { EvidenceFieldsOf } from '@/types/evidence.types';
import type { Career, Provenance } from '../career';
import { parseJobText } from '../jobText';
import { formatSourceLines, getLineText } from '../lines/cvLine';
import type { ParsedEntry } from '../structure/selectFields';
import { DOUBTS } from './doubts';
import { findEntryDates } from './entryDates';
import { getFieldText, splitUnusedText } from './entryText';
import { findJobDoubts } from './jobDoubts';

type Job = EvidenceFieldsOf<'experience'> & Provenance & { bullets: string[] };

/** Header text that is no field starts the summary. */
function createJob(entry: ParsedEntry): Job {
  const { fields, lines } = entry;
  const { period } = findEntryDates(entry);
  const { details, bodyLines } = splitUnusedText(entry);
  const { summary, bullets } = parseJobText(bodyLines);
  return {
    kind: 'experience',
    category: lines[0]?.topic === 'volunteering' ? 'volunteering' : undefined,
    title: getFieldText(fields.title),
    employer: getFieldText(fields.organisation),
    location: getFieldText(fields.place) || undefined,
    startDate: period?.start ?? '',
    endDate: period?.end,
    current: period?.current ?? false,
    summary: [...details, summary].filter(Boolean).join('\n'),
    bullets,
    sourceLines: formatSourceLines(lines),
  };
}

/** Reads a list of jobs. */
export function readJobs(entries: readonly ParsedEntry[]): Partial<Career> {
  const findings: Job[] = [];
  const unplaced: string[] = [];
  const doubts = findJobDoubts(entries);
  for (const [index, entry] of entries.entries()) {
    const job = { ...createJob(entry), doubts: doubts[index] };
    if (!job.title && !job.employer && !job.startDate) {
      unplaced.push(entry.lines.map(getLineText).join('\n'));
      continue;
    }
    const previous = findings.at(-1);
    if (previous && entry.fields.organisation?.isInherited) {
      job.employer = previous.employer;
      job.location ??= previous.location;
      if (!previous.title) {
        // An entry without a title only groups the roles below it, so it is merged into the first.
        findings.pop();
        job.summary = [previous.summary, job.summary].filter(Boolean).join('\n');
        job.bullets = [...previous.bullets, ...job.bullets];
        job.sourceLines = [...(previous.sourceLines ?? []), ...(job.sourceLines ?? [])];
        job.doubts = job.doubts?.map((doubt) =>
          doubt === DOUBTS.inheritedEmployer ? DOUBTS.fields : doubt,
        );
      }
    }
    findings.push(job);
  }
  return { findings, unplaced };
}
