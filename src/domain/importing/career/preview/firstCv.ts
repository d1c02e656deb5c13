import { buildSections } from '@/domain/cv/buildSections';
import { getSizeError } from '@/domain/cv/limits';
import { createRecord } from '@/domain/records/changes';
import {
  CV_LIMITS,
  SECTION_KINDS,
  type Cv,
  type CvSection,
  type SectionKind,
} from '@/types/cv.types';
import type { DocumentSettings } from '@/types/documentSettings.types';
import type { Outline } from '../career';
import type { StoredCareer } from './careerPreview';

/** A kind without a heading of its own follows the kind that usually precedes it. */
function orderKinds({ sections }: Outline): SectionKind[] {
  const kinds: SectionKind[] = sections.map(({ key }) => key);
  SECTION_KINDS.forEach((kind, index) => {
    const previousIndex = kinds.findIndex((other) => other === SECTION_KINDS[index - 1]);
    if (!kinds.includes(kind)) kinds.splice(previousIndex + 1, 0, kind);
  });
  return kinds;
}

function applyOutline(
  sections: readonly CvSection[],
  outline: Outline,
  { evidence }: StoredCareer,
): CvSection[] {
  const kinds = orderKinds(outline);
  const ids = evidence.map(({ id }) => id);
  const hasCapitalHeadings =
    outline.sections.length > 0 &&
    outline.sections.every(({ heading }) => heading === heading.toUpperCase());
  const getHeading = ({ kind, heading }: CvSection): string =>
    outline.sections.find(({ key }) => key === kind)?.heading.slice(0, CV_LIMITS.heading) ??
    (hasCapitalHeadings ? heading.toUpperCase() : heading);
  return sections
    .map((section) => ({ ...section, heading: getHeading(section) }))
    .sort(
      (a, b) =>
        kinds.indexOf(a.kind) - kinds.indexOf(b.kind) || ids.indexOf(a.key) - ids.indexOf(b.key),
    );
}

function chooseLanguage(
  { language }: DocumentSettings,
  outline?: Outline,
): DocumentSettings['language'] {
  if (outline?.language !== 'en') return outline?.language ?? language;
  return language.startsWith('en') ? language : 'en-GB';
}

/** Builds a CV of all of `career`, arranged as `outline` says. Returns nothing if it is too large. */
export function buildFirstCv(
  { id, name, settings }: Pick<Cv, 'id' | 'name' | 'settings'>,
  career: StoredCareer,
  outline?: Outline,
): Cv | undefined {
  const language = chooseLanguage(settings, outline);
  const standardSections = buildSections(career.profile, career.evidence, language);
  const sections = outline ? applyOutline(standardSections, outline, career) : standardSections;
  if (getSizeError(sections)) return undefined;
  return createRecord(id, {
    name,
    kind: 'base' as const,
    settings: { ...settings, language },
    sections,
  });
}
