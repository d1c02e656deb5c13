import type { HeadingKey } from '@/domain/documents/languages';
import type { Language } from '@/types/documentSettings.types';
import type { EvidenceFields } from '@/types/evidence.types';
import type { ProfileFields } from '@/types/profile.types';
import { deduplicateItems } from '@/utils/arrays';
import { completeLink } from '@/utils/links';

/** What the preview shows beside an item, so that the user can check it. */
export interface Provenance {
  /** The lines of the file that it was read from. */
  sourceLines?: string[];
  /** Questions about what may have been misread. */
  doubts?: string[];
}

/** An item as a file gives it, not yet checked. A required field that it lacks is empty. */
export type Finding = EvidenceFields &
  Provenance & {
    /** A job's achievements. */
    bullets?: string[];
  };

/** How a CV is arranged. */
export interface Outline {
  /** A CV's words do not show which English it is in. */
  language: Exclude<Language, `en-${string}`> | 'en';
  sections: { key: HeadingKey; heading: string }[];
}

/** What a file, or a part of one, says about a career. */
export interface Career {
  profile: Partial<ProfileFields>;
  profileProvenance?: Provenance;
  outline?: Outline;
  findings: Finding[];
  /** Text that fits no field. */
  unplaced: string[];
  problems: string[];
}

/** Stands for letters that could not be read. Text that holds one is never saved. */
export const UNREAD = '\uFFFD';

/** Each address once, in its first spelling. */
export function deduplicateLinks(links: readonly string[]): string[] {
  return deduplicateItems(links.map(completeLink), (link) =>
    link.toLowerCase().replace(/^https?:\/\/(www\.)?|\/$/g, ''),
  );
}

/** Where two parts fill the same field of the profile, the first stands. */
export function joinCareers(parts: readonly Partial<Career>[]): Career {
  const profiles = parts.flatMap((part) => part.profile ?? []);
  const findFirstValue = (field: Exclude<keyof ProfileFields, 'links'>): string | undefined =>
    profiles.find((profile) => profile[field])?.[field];
  return {
    profile: {
      name: findFirstValue('name'),
      headline: findFirstValue('headline'),
      email: findFirstValue('email'),
      phone: findFirstValue('phone'),
      location: findFirstValue('location'),
      extraLine: findFirstValue('extraLine'),
      links: deduplicateLinks(profiles.flatMap((profile) => profile.links ?? [])),
      summary: findFirstValue('summary'),
    },
    profileProvenance: parts.find((part) => part.profile?.name)?.profileProvenance,
    outline: parts.find((part) => part.outline)?.outline,
    findings: parts.flatMap((part) => part.findings ?? []),
    unplaced: parts.flatMap((part) => part.unplaced ?? []).filter(Boolean),
    problems: parts.flatMap((part) => part.problems ?? []),
  };
}
