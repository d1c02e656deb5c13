import { getEvidenceSubtitle, getEvidenceTitle } from '@/domain/evidence/describe';
import type { FitRow } from '@/domain/fit/assessFit';
import { getBody } from '@/domain/lines/lineText';
import type { CvSection } from '@/types/cv.types';
import type { Evidence } from '@/types/evidence.types';
import type { EvidenceInput, FitInput, RoleInput, SectionInput } from '../model/aiModel';
import type { RoleContext } from './roleContext';

function formatEntryTitle(title: string, organisation: string): string {
  return [title, organisation].filter(Boolean).join(' at ');
}

/** Gives each item a short ref, which a model copies more reliably than an id. */
export function indexByRef<Item>(prefix: string, items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item, index) => [`${prefix}${index + 1}`, item]));
}

export function createRoleInput({ application, postingText, fitRows }: RoleContext): RoleInput {
  const rows = fitRows.filter(({ answer }) => answer !== 'notApplicable');
  return {
    title: application.title,
    employer: application.employer,
    requirements: rows.map(({ requirement }) => requirement),
    posting: postingText,
  };
}

export function createEvidenceInputs(
  evidenceByRef: ReadonlyMap<string, Evidence>,
): EvidenceInput[] {
  const jobTitles = new Map(
    [...evidenceByRef.values()]
      .filter((item) => item.kind === 'experience')
      .map(({ id, title, employer }) => [id, formatEntryTitle(title, employer)]),
  );
  return Array.from(evidenceByRef, ([ref, item]) => ({
    ref,
    kind: item.kind,
    text: getEvidenceTitle(item),
    details: getEvidenceSubtitle(item) || undefined,
    job: item.kind === 'achievement' ? jobTitles.get(item.experienceId ?? '') : undefined,
    summary: item.kind === 'experience' ? item.summary : undefined,
  }));
}

export function createFitInputs(
  rows: readonly FitRow[],
  evidenceByRef: ReadonlyMap<string, Evidence>,
): FitInput[] {
  const refsById = new Map(Array.from(evidenceByRef, ([ref, { id }]) => [id, ref]));
  return rows.flatMap(({ requirement, answer, support: items }): FitInput[] => {
    const support = items.flatMap(({ id }) => refsById.get(id) ?? []);
    if (answer === 'gap') return [{ requirement, status: answer, support }];
    const status = answer === 'confirmed' ? answer : 'likely';
    return support.length > 0 ? [{ requirement, status, support }] : [];
  });
}

export function createSectionInputs(sectionsByRef: ReadonlyMap<string, CvSection>): SectionInput[] {
  return Array.from(sectionsByRef, ([ref, { kind, heading, entry, lines }]) => ({
    ref,
    kind,
    title: entry ? formatEntryTitle(entry.title, entry.organisation) : heading,
    body: getBody(lines),
  }));
}
