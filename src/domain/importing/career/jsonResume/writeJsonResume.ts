import type {
  Evidence,
  EvidenceKind,
  EvidenceOf,
  ExperienceCategory,
} from '@/types/evidence.types';
import { groupItems } from '@/utils/arrays';
import type { Profile } from '@/types/profile.types';
import { formatAchievement } from '@/domain/cv/wording';
import { LEVEL_LABELS } from '@/domain/evidence/describe';

/** The schema asks for URIs, which hold only ASCII. What is already escaped stays as it is. */
function encodeLink(link: string): string {
  return encodeURI(link).replace(/%25(?=[\dA-F]{2})/gi, '%');
}

function formatBasics({ name, headline, email, phone, summary, location, links }: Profile): object {
  const [url, ...others] = links.map(encodeLink);
  return {
    name,
    label: headline,
    email,
    phone,
    url,
    summary,
    location: location && { city: location },
    profiles: others.map((link) => ({
      network: link.split('/')[2]?.replace(/^www\./, ''),
      url: link,
    })),
  };
}

/** A group becomes a list of keywords, unless that would lose a level. */
function formatSkills(
  skills: readonly EvidenceOf<'skill'>[],
  tools: readonly EvidenceOf<'tool'>[],
): object[] {
  const skillEntries = [...groupItems(skills, ({ group }) => group)].flatMap(
    ([group, members]): object[] =>
      group && members.every(({ level }) => !level)
        ? [{ name: group, keywords: members.map(({ name }) => name) }]
        : members.map(({ name, level }) => ({ name, level: level && LEVEL_LABELS[level], group })),
  );
  const toolEntries = [...groupItems(tools, ({ group }) => group)].map(([group, members]) => ({
    name: group ?? 'Tools',
    keywords: members.map(({ name }) => name),
    kind: group && 'tool',
  }));
  return [...skillEntries, ...toolEntries];
}

/** The profile and all evidence in the JSON Resume format (jsonresume.org). */
export function writeJsonResume(
  profile: Profile | undefined,
  evidence: readonly Evidence[],
): string {
  const items = [...evidence].sort((a, b) => a.createdAt.localeCompare(b.createdAt));
  const filterByKind = <Kind extends EvidenceKind>(kind: Kind): EvidenceOf<Kind>[] =>
    items.filter((item): item is EvidenceOf<Kind> => item.kind === kind);
  const compareStartDates = (a: { startDate?: string }, b: { startDate?: string }): number =>
    (b.startDate ?? '').localeCompare(a.startDate ?? '');
  const jobs = filterByKind('experience').sort(compareStartDates);
  const getJobs = (category: ExperienceCategory): EvidenceOf<'experience'>[] =>
    jobs.filter((job) => (job.category ?? 'work') === category);
  const formatDetails = (job: EvidenceOf<'experience'>): object => ({
    location: job.location,
    startDate: job.startDate,
    endDate: job.endDate,
    // The format reads a job with no end as current, and allows fields of our own.
    current: job.current || job.endDate || !job.startDate ? undefined : false,
    highlights: filterByKind('achievement')
      .filter(({ experienceId }) => experienceId === job.id)
      .map(formatAchievement),
  });
  const languages = filterByKind('skill').filter(({ isLanguage }) => isLanguage);
  const skills = filterByKind('skill').filter(({ isLanguage }) => !isLanguage);

  const resume = {
    basics: profile && formatBasics(profile),
    work: getJobs('work').map((job) => ({
      name: job.employer,
      position: job.title,
      summary: job.summary || undefined,
      ...formatDetails(job),
    })),
    volunteer: getJobs('volunteering').map((role) => ({
      organization: role.employer,
      position: role.title,
      summary: role.summary || undefined,
      ...formatDetails(role),
    })),
    education: filterByKind('education')
      .sort(compareStartDates)
      .map((study) => ({
        institution: study.institution,
        studyType: study.qualification,
        area: study.field,
        startDate: study.startDate,
        endDate: study.endDate,
        score: study.grade,
      })),
    certificates: filterByKind('course').map(({ name, provider, completedDate }) => ({
      name,
      issuer: provider,
      date: completedDate,
    })),
    projects: [
      ...getJobs('project').map((project) => ({
        name: project.title,
        entity: project.employer || undefined,
        description: project.summary || undefined,
        ...formatDetails(project),
      })),
      ...filterByKind('achievement')
        .filter(({ experienceId }) => !jobs.some((job) => job.id === experienceId))
        .map((achievement) => ({ description: formatAchievement(achievement) })),
    ],
    skills: formatSkills(skills, filterByKind('tool')),
    languages: languages.map(({ name, proficiency, level }) => ({
      language: name,
      fluency: proficiency ?? (level && LEVEL_LABELS[level]),
    })),
  };
  return JSON.stringify(resume, null, 2);
}
