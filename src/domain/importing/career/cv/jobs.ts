import type { EvidenceFieldsOf, ExperienceCategory } from '@/types/evidence.types';
import { groupConsecutiveItems } from '@/utils/arrays';
import { joinCareers, type Career, type Provenance } from '../career';
import { parseJobText } from '../jobText';
import { formatSourceLines, getLineText, type CvLine } from '../lines/cvLine';
import { getFirstWord } from '../words/wordTable';
import { namesQualification } from './degrees';
import { DOUBTS } from './doubts';
import { readEducation } from './education';
import { joinSegments, type Segment } from './headerSegments';
import { findJobDoubts } from './jobDoubts';
import { findJobEntries, getEntryLines, type JobEntry } from './jobEntries';
import { trimMarks } from './pieces';
import { namesJob, namesSchool } from './vocabulary';

type Job = EvidenceFieldsOf<'experience'> & Provenance & { bullets: string[] };

/** Returns the text of each run of `segments` that are consecutive in one piece. */
function collectRuns(segments: readonly Segment[]): string[] {
  const startsRun = (segment: Segment, previous: Segment): boolean =>
    segment.piece !== previous.piece || segment.index !== previous.index + 1;
  return groupConsecutiveItems(segments, startsRun).map((run) => trimMarks(joinSegments(run)));
}

/** Keeps "Leeds, UK" and drops "Leeds" when a header has both. */
function removeRepeatedPlaces(places: readonly string[]): string[] {
  return [...new Set(places)].filter(
    (place) => !places.some((other) => other !== place && other.includes(place)),
  );
}

/** Header text that is not the title or the employer becomes the location or starts the summary. */
function createJob(entry: JobEntry): Job {
  const { role, period, header, unusedSegments, placeLine, body } = entry;
  const places = collectRuns(unusedSegments.filter(({ placeScore }) => placeScore > 0));
  const details = collectRuns(unusedSegments.filter(({ placeScore }) => placeScore === 0));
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
    sourceLines: formatSourceLines(getEntryLines(entry)),
  };
}

function isStudy({ role: { title, employer }, body }: JobEntry): boolean {
  if (!title) return namesSchool(employer?.text ?? '') && namesQualification(body[0]?.text ?? '');
  // "Studium zum Ingenieur" names the job that it leads to.
  if (namesJob(title.text.replace(/ zu[mr] .*/, '')) || /thesis/i.test(title.text)) return false;
  const firstWord = getFirstWord(title.text);
  return namesQualification(firstWord) || [firstWord, employer?.text ?? ''].every(namesSchool);
}

/** Reads a section of jobs. A timeline can have degrees among them. */
export function readJobs(
  lines: readonly CvLine[],
  { category, isInferred }: { category?: ExperienceCategory; isInferred?: boolean },
): Partial<Career> {
  const { leadingLines, entries: allEntries } = findJobEntries(lines);
  const studies = allEntries.every(isStudy) ? [] : allEntries.filter(isStudy);
  const entries = allEntries.filter((entry) => !studies.includes(entry));
  const findings: Job[] = [];
  for (const entry of entries) {
    const doubts = isInferred ? [DOUBTS.kind] : findJobDoubts(entry, entries);
    const job = { ...createJob(entry), category, doubts };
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
  return joinCareers([
    { findings, unplaced: leadingLines.map(getLineText) },
    readEducation(studies.flatMap(getEntryLines)),
  ]);
}
