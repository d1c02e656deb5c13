import type { EvidenceFieldsOf } from '../../../../types/evidence.types';
import type { Career } from '../career';
import { parseJobText } from '../jobText';
import { sentenceOf, type CvLine } from '../lines/cvLine';
import { classifyLines, type EntryLine } from './entryLines';
import { jobEntries, type JobEntry } from './jobEntries';
import { piecesOf } from './pieces';
import { couldBeTown, splitPlace } from './places';
import { readRole, titleAndEmployer, titleFirstScore, type Role } from './roles';
import { namesBoth } from './splitRole';
import { hasLegalForm, isDepartment, namesJob, titleScore } from './vocabulary';

type Job = EvidenceFieldsOf<'experience'> & { bullets: string[] };

const MOST_LINES_BEFORE_A_TITLE = 4;
const MAX_PROMOTED_LINE_LENGTH = 120;

/** An employer may be described before the title is given. */
function withLateTitle(entry: JobEntry): JobEntry {
  const isTitle = ({ pieces }: EntryLine): boolean => pieces.some((piece) => titleScore(piece) > 2);
  if (readRole(entry.header).names.some((name) => titleScore(name) > 0)) return entry;
  const line = entry.body
    .slice(0, MOST_LINES_BEFORE_A_TITLE)
    .find((next) => next.bullet || isTitle(next));
  if (!line || line.bullet) return entry;
  return {
    ...entry,
    header: [...entry.header, line],
    body: entry.body.filter((other) => other !== line),
  };
}

/** Below a header that is only a date, a short line with a job title is the header's second line. */
function promoteFirstBodyLine(entry: JobEntry): JobEntry {
  const [firstLine, ...body] = entry.body;
  if (!firstLine || firstLine.bullet || readRole(entry.header).names.length > 0) return entry;
  if (firstLine.text.length > MAX_PROMOTED_LINE_LENGTH) return entry;
  const pieces = piecesOf(firstLine.text.replace(/\.$/, ''));
  const header = [...entry.header, { ...firstLine, isHeader: true, pieces }];
  return readRole(header).names.some(namesJob) ? { ...entry, header, body } : entry;
}

/** Splits "Contoso, Otley" when the job has no other location. */
function moveTownToLocation(job: Job): Job {
  const [, employer = '', town = ''] = /^([^,]+), (\p{Lu}\p{Ll}[^,]*)$/u.exec(job.employer) ?? [];
  if (job.location || !couldBeTown(town) || isDepartment(town) || /\band\b/.test(town)) return job;
  return isDepartment(employer) ? job : { ...job, employer, location: town };
}

function jobOf({ period, body }: JobEntry, role: Role, habit: number): Job {
  const { summary, bullets } = parseJobText(body);
  return {
    kind: 'experience',
    ...titleAndEmployer(role, habit),
    location: role.location,
    startDate: period?.start ?? '',
    endDate: period?.end,
    current: period?.current ?? false,
    summary: [...role.others, summary].filter(Boolean).join('\n'),
    bullets,
  };
}

/** The employer stands on a line above the title, so it can head the roles that follow too. */
function headsRoles({ header }: JobEntry, { employer, title }: Job): boolean {
  const top = header.find(({ pieces }) => pieces.length > 0)?.text ?? '';
  return employer !== '' && top.includes(employer) && !(title && top.includes(title));
}

/** True for "Analyst, Retail" when it is styled as the title in `parentHeader`, not as its employer. */
function isStyledAsTitle({ header }: JobEntry, parentHeader: readonly EntryLine[]): boolean {
  const [line] = header;
  const [piece = '', ...otherPieces] = header.flatMap(({ pieces }) => pieces);
  if (!line?.look || otherPieces.length > 0 || namesBoth(piece) || hasLegalForm(piece))
    return false;
  const [employerLine, ...titleLines] = parentHeader;
  const hasTitleStyle = titleLines.some(({ look }) => look === line.look);
  return (
    hasTitleStyle &&
    line.look !== employerLine?.look &&
    titleScore(piece) > 2 &&
    !splitPlace(piece).place
  );
}

export function readJobs(lines: readonly CvLine[]): Pick<Career, 'unplaced'> & { findings: Job[] } {
  const { opening, jobs } = jobEntries(classifyLines(lines));
  const entries = jobs
    .map(withLateTitle)
    .map(promoteFirstBodyLine)
    .map((entry) => ({ entry, role: readRole(entry.header) }));
  const orderScore = entries.reduce((sum, { role }) => sum + titleFirstScore(role), 0);
  const findings: Job[] = [];
  // The entry whose employer also applies to the following entries that name none.
  let parent: Job | undefined;
  let parentHeader: EntryLine[] = [];
  for (const { entry, role } of entries) {
    const isTitleOnly = parent && isStyledAsTitle(entry, parentHeader);
    const names = isTitleOnly ? entry.header.flatMap(({ pieces }) => pieces) : role.names;
    const job = moveTownToLocation(jobOf(entry, { ...role, names }, orderScore));
    parentHeader = job.employer ? entry.header : [...parentHeader, ...entry.header];
    if (parent && !job.employer) {
      job.employer = parent.employer;
      job.location ??= parent.location;
      if (!parent.title && findings.at(-1) === parent) {
        // A parent without a title only groups the roles below it, so it is merged into the first.
        findings.pop();
        job.summary = [parent.summary, job.summary].filter(Boolean).join('\n');
        job.bullets = [...parent.bullets, ...job.bullets];
      }
    } else parent = headsRoles(entry, job) ? job : undefined;
    findings.push(job);
  }
  return { findings, unplaced: opening.map(sentenceOf) };
}
