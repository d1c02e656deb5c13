import type { EvidenceFieldsOf } from '../../../../types/evidence.types';
import type { Career } from '../career';
import { jobText } from '../jobText';
import { sentenceOf, type CvLine } from '../lines/cvLine';
import { entryLines, type EntryLine } from './entryLines';
import { jobEntries, type JobEntry } from './jobEntries';
import { readRole, titleAndEmployer, titleFirstScore, type Role } from './roles';
import { titleScore } from './vocabulary';

type Job = EvidenceFieldsOf<'experience'> & { bullets: string[] };

const MOST_LINES_BEFORE_A_TITLE = 4;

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

function jobOf({ period, body }: JobEntry, role: Role, habit: number): Job {
  const { summary, bullets } = jobText(body);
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

export function readJobs(lines: readonly CvLine[]): Pick<Career, 'unplaced'> & { findings: Job[] } {
  const { opening, jobs } = jobEntries(entryLines(lines));
  const entries = jobs.map(withLateTitle).map((entry) => ({ entry, role: readRole(entry.header) }));
  const habit = entries.reduce((sum, { role }) => sum + titleFirstScore(role), 0);
  const findings: Job[] = [];
  let head: Job | undefined;
  for (const { entry, role } of entries) {
    const job = jobOf(entry, role, habit);
    if (head && !job.employer) {
      job.employer = head.employer;
      job.location ??= head.location;
      if (!head.title && findings.at(-1) === head) {
        // The dates beside the employer covered all its roles, and were no job of their own.
        findings.pop();
        job.summary = [head.summary, job.summary].filter(Boolean).join('\n');
        job.bullets.unshift(...head.bullets);
      }
    } else head = headsRoles(entry, job) ? job : undefined;
    findings.push(job);
  }
  return { findings, unplaced: opening.map(sentenceOf) };
}
