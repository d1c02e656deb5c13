import type { Evidence, EvidenceKind, EvidenceOf } from '@/types/evidence.types';
import type { Profile } from '@/types/profile.types';
import { achievementWording } from '@/domain/cv/wording';
import { LEVEL_LABELS } from '@/domain/evidence/describe';

/** The schema asks for URIs, which hold only ASCII. What is already escaped stays as it is. */
function uriOf(link: string): string {
  return encodeURI(link).replace(/%25(?=[\dA-F]{2})/gi, '%');
}

function basicsOf({ name, headline, email, phone, summary, location, links }: Profile): object {
  const [url, ...others] = links.map(uriOf);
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

/** The profile and all evidence in the JSON Resume format (jsonresume.org). */
export function writeJsonResume(
  profile: Profile | undefined,
  evidence: readonly Evidence[],
): string {
  const items = [...evidence].sort((a, b) => a.createdAt.localeCompare(b.createdAt));
  const all = <Kind extends EvidenceKind>(kind: Kind): EvidenceOf<Kind>[] =>
    items.filter((item): item is EvidenceOf<Kind> => item.kind === kind);
  const newestFirst = (a: { startDate?: string }, b: { startDate?: string }): number =>
    (b.startDate ?? '').localeCompare(a.startDate ?? '');
  const jobs = all('experience').sort(newestFirst);
  const tools = all('tool').map(({ name }) => name);

  const resume = {
    basics: profile && basicsOf(profile),
    work: jobs.map((job) => ({
      name: job.employer,
      position: job.title,
      location: job.location,
      startDate: job.startDate,
      endDate: job.endDate,
      // The format reads a job with no end as current, and allows fields of our own.
      current: job.current || job.endDate ? undefined : false,
      summary: job.summary || undefined,
      highlights: all('achievement')
        .filter(({ experienceId }) => experienceId === job.id)
        .map(achievementWording),
    })),
    education: all('education')
      .sort(newestFirst)
      .map((study) => ({
        institution: study.institution,
        studyType: study.qualification,
        area: study.field,
        startDate: study.startDate,
        endDate: study.endDate,
        score: study.grade,
      })),
    certificates: all('course').map(({ name, provider, completedDate }) => ({
      name,
      issuer: provider,
      date: completedDate,
    })),
    projects: all('achievement')
      .filter(({ experienceId }) => !jobs.some((job) => job.id === experienceId))
      .map((achievement) => ({ description: achievementWording(achievement) })),
    skills: [
      ...all('skill').map(({ name, level }) => ({ name, level: level && LEVEL_LABELS[level] })),
      ...(tools.length > 0 ? [{ name: 'Tools', keywords: tools }] : []),
    ],
  };
  return JSON.stringify(resume, null, 2);
}
