import { namesQualification } from '../cv/degrees';
import { getFieldText } from '../cv/entryText';
import { isJobTopic } from '../cv/headings';
import { isJobTitle, namesJob, namesSchool } from '../cv/vocabulary';
import type { Topic } from '../words/headingWords';
import type { ParsedEntry } from './selectFields';
import type { ClassifiedLine, LineRole } from './types';

const PLACE_AND_DAY = /^[^,\t\d]{3,30}, (?:den |le )?\d\d?[. /].{1,18}\d{4}$/;
const LIST_TOPICS: Topic[] = ['skills', 'tools', 'languages'];

function isDated({ lines }: ParsedEntry): boolean {
  return lines.some(({ period, role }) => period && role !== 'jobText');
}

function hasBothFields({ fields: { title, organisation } }: ParsedEntry): boolean {
  return [title, organisation].every((choice) => choice?.ranges.length);
}

function isStudy({ fields }: ParsedEntry): boolean {
  const [title = '', organisation = ''] = [fields.title, fields.organisation].map(getFieldText);
  return (
    namesQualification(title.split(' ', 1).join()) &&
    !namesJob(title) &&
    !/thesis/i.test(title) &&
    namesSchool(organisation)
  );
}

/** True for an undated name or bullet that neither heads a role nor is set like the job above. */
function isFragment(entry: ParsedEntry, previous: ParsedEntry, next?: ParsedEntry): boolean {
  const [line, lineAbove] = [entry.lines[0], previous.lines[0]];
  if (isDated(entry) || line?.provenField) return false;
  if (line?.bullet && !lineAbove?.bullet && previous.fields.title?.ranges.length) return true;
  const headsRole = !entry.fields.title?.ranges.length && next?.fields.organisation?.isInherited;
  const isRole =
    entry.fields.organisation?.isInherited && (line?.look !== undefined || !isDated(previous));
  return (
    !hasBothFields(entry) && !headsRole && !isRole && !entry.lines.some(({ bullet }) => bullet)
  );
}

/** True for a dated remark that is set as the description of the job above, and not as its title. */
function isDatedRemark({ lines: [line], fields }: ParsedEntry, previous: ParsedEntry): boolean {
  const titleLook = previous.fields.title?.ranges[0]?.line.look ?? line?.look;
  const textLook = previous.lines.findLast(({ role }) => role === 'jobText')?.look;
  const ownLook = fields.title?.ranges[0]?.line.look;
  return !fields.organisation?.ranges.length && ownLook === textLook && ownLook !== titleLook;
}

/** True for a town and a full date, as above a signature. */
function isSignature({ lines, fields }: ParsedEntry): boolean {
  return (
    lines.length <= 2 &&
    PLACE_AND_DAY.test(lines[0]?.text ?? '') &&
    !namesJob(getFieldText(fields.title))
  );
}

/** Under another heading, jobs need more than that heading's own entries usually have. */
function isPlausibleList(jobs: readonly ParsedEntry[]): boolean {
  const topic = jobs[0]?.lines[0]?.topic;
  if (isJobTopic(topic)) return true;
  if (topic === 'projects')
    return (
      jobs.filter((job) => isDated(job) && hasBothFields(job) && job.fields.place?.ranges.length)
        .length > 1
    );
  return jobs.some(
    (job) =>
      job.fields.organisation?.ranges.length &&
      (topic === 'courses' ? job.lines.some(({ period }) => period?.isRange) : isDated(job)),
  );
}

/** Corrects the roles of the lines of a list of `jobs`, where their fields contradict them. */
export function reviseRoles(jobs: readonly ParsedEntry[]): ClassifiedLine[] {
  const isJobList = isPlausibleList(jobs);
  return jobs.flatMap((job, index) => {
    const previous = jobs[index - 1];
    const mapRoles = (getRole: (role: LineRole) => LineRole): ClassifiedLine[] =>
      job.lines.map((line) => ({ ...line, role: getRole(line.role) }));
    if (!isJobList || isSignature(job)) return mapRoles(() => 'other');
    if (isStudy(job)) return mapRoles((role) => role.replace('job', 'study') as LineRole);
    return previous && (isFragment(job, previous, jobs[index + 1]) || isDatedRemark(job, previous))
      ? mapRoles(() => 'jobText')
      : job.lines;
  });
}

/** A title with a range of dates is no skill. It is a job whose heading was not recognised. */
export function promoteDatedTitle(line: ClassifiedLine): ClassifiedLine {
  const { role, topic, period, bullet } = line;
  const isJob =
    role === 'other' &&
    LIST_TOPICS.includes(topic) &&
    !bullet &&
    period?.isRange &&
    isJobTitle(period.before);
  return isJob ? { ...line, role: 'jobStart' } : line;
}
