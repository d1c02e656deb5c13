import type { EvidenceFieldsOf, ExperienceCategory } from '@/types/evidence.types';
import { groupConsecutiveItems } from '@/utils/arrays';
import type { Career, Provenance } from '../career';
import { parseJobText } from '../jobText';
import { formatSourceLines, getLineText, type CvLine } from '../lines/cvLine';
import { joinSegments, segmentLine, type Segment } from './headerSegments';
import { findJobDoubts } from './jobDoubts';
import { findJobEntries, type JobEntry } from './jobEntries';
import { trimMarks } from './pieces';

type Job = EvidenceFieldsOf<'experience'> & Provenance & { bullets: string[] };

/** Returns the text of each run of consecutive segments in one piece that satisfy `predicate`. */
function collectRuns(segments: Segment[], predicate: (segment: Segment) => boolean): string[] {
  const startsRun = (segment: Segment, previous: Segment): boolean =>
    segment.start === 0 || segments.indexOf(segment) > segments.indexOf(previous) + 1;
  const runs = groupConsecutiveItems(segments.filter(predicate), startsRun);
  return runs.map((run) => trimMarks(joinSegments(run)));
}

/** Keeps "Leeds, UK" and drops "Leeds" when a header has both. */
function removeRepeatedPlaces(places: readonly string[]): string[] {
  return [...new Set(places)].filter(
    (place) => !places.some((other) => other !== place && other.includes(place)),
  );
}

/** Header text that is not the title or the employer becomes the location or starts the summary. */
function createJob({ role, period, header, placeLine, body }: JobEntry): Job {
  const fieldSegments = [role.title, role.employer].flatMap((field) => field?.segments ?? []);
  const isUnused = ({ line, piece, start }: Segment): boolean =>
    !fieldSegments.some(
      (used) => used.line === line && used.piece === piece && used.start === start,
    );
  const segments = header.flatMap(segmentLine);
  const places = collectRuns(segments, (segment) => isUnused(segment) && segment.placeScore > 0);
  const details = collectRuns(segments, (segment) => isUnused(segment) && segment.placeScore === 0);
  const sentences = header.filter(({ isHeader, pieces }) => !isHeader && pieces.length === 0);
  const { summary, bullets } = parseJobText([...sentences, ...body]);
  return {
    kind: 'experience',
    title: role.title?.text ?? '',
    employer: (role.employer ?? role.sharedEmployer)?.text ?? '',
    location:
      removeRepeatedPlaces([...places, ...(placeLine?.pieces ?? [])]).join(', ') || undefined,
    startDate: period?.start ?? '',
    endDate: period?.end,
    current: period?.current ?? false,
    summary: [...details, summary].filter(Boolean).join('\n'),
    bullets,
    sourceLines: formatSourceLines([header, placeLine ?? [], body].flat()),
  };
}

export function readJobs(lines: readonly CvLine[], category?: ExperienceCategory): Partial<Career> {
  const { leadingLines, entries } = findJobEntries(lines);
  const findings: Job[] = [];
  for (const entry of entries) {
    const job = { ...createJob(entry), category, doubts: findJobDoubts(entry, entries) };
    const previous = findings.at(-1);
    if (previous && entry.role.sharedEmployer) {
      job.location ??= previous.location;
      if (!previous.title) {
        // An entry without a title only groups the roles below it, so it is merged into the first.
        findings.pop();
        job.summary = [previous.summary, job.summary].filter(Boolean).join('\n');
        job.bullets = [...previous.bullets, ...job.bullets];
      }
    }
    findings.push(job);
  }
  return { findings, unplaced: leadingLines.map(getLineText) };
}
