import type { EvidenceKind, ExperienceCategory } from '../../types/evidence.types';

/** `also` says what else belongs under the kind, on its form and while its section is empty. */
export const KIND_LOOKS: Record<EvidenceKind, { icon: string; also: string }> = {
  experience: {
    icon: 'briefcase-outline',
    also: 'Jobs, placements, freelance work, volunteering and projects all count.',
  },
  achievement: {
    icon: 'trophy-outline',
    also: 'What you did and what came of it. Awards go here too.',
  },
  education: {
    icon: 'school-outline',
    also: 'Degrees, apprenticeships and school qualifications go here.',
  },
  course: {
    icon: 'certificate-outline',
    also: 'Certificates, licences and professional registrations go here too.',
  },
  skill: { icon: 'head-cog-outline', also: 'Things that you can do. Languages go here too.' },
  tool: {
    icon: 'wrench-outline',
    also: 'Software, machines and equipment that you have used go here.',
  },
};

type CategoryWording = Record<'noun' | 'title' | 'employer' | 'current', string>;

export const CATEGORY_WORDING: Record<ExperienceCategory, CategoryWording> = {
  work: { noun: 'job', title: 'Job title', employer: 'Employer', current: 'I currently work here' },
  volunteering: {
    noun: 'role',
    title: 'Role',
    employer: 'Organisation',
    current: 'I currently volunteer here',
  },
  project: {
    noun: 'project',
    title: 'Project name',
    employer: 'Organisation (optional)',
    current: 'I am still working on this',
  },
};
