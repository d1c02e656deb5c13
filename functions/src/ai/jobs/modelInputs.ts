import { evidenceSubtitle, evidenceTitle } from '@/domain/evidence/describe';
import { getBody } from '@/domain/lines/lineText';
import type { CvSection } from '@/types/cv.types';
import type { Evidence } from '@/types/evidence.types';
import type { EvidenceInput, SectionInput } from '../model/aiModel';

function placed(title: string, organisation: string): string {
  return [title, organisation].filter(Boolean).join(' at ');
}

export function createEvidenceInputs(evidence: readonly Evidence[]): EvidenceInput[] {
  const jobs = new Map(
    evidence
      .filter((item) => item.kind === 'experience')
      .map(({ id, title, employer }) => [id, placed(title, employer)]),
  );
  return evidence.map((item) => ({
    kind: item.kind,
    text: evidenceTitle(item),
    details: evidenceSubtitle(item) || undefined,
    job: item.kind === 'achievement' ? jobs.get(item.experienceId ?? '') : undefined,
    summary: item.kind === 'experience' ? item.summary : undefined,
  }));
}

export function createSectionInput(
  { kind, heading, entry, lines }: CvSection,
  ref: string,
): SectionInput {
  return {
    ref,
    kind,
    title: entry ? placed(entry.title, entry.organisation) : heading,
    body: getBody(lines),
  };
}

/** Short names for the model to answer by, which it copies more reliably than an id. */
export function indexByRef<Item>(prefix: string, items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item, index) => [`${prefix}${index + 1}`, item]));
}
