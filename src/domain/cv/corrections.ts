import type { CvEntry, CvSection, CvSource } from '../../types/cv.types';
import type { Evidence } from '../../types/evidence.types';
import type { Profile } from '../../types/profile.types';
import { sameJson } from '../../utils/sameJson';
import { entryWithText, sectionLabel } from './describeSection';
import { locateSource } from './locate';
import { carryOver, replaceSpan } from './rewording';
import { sourceOf, summarySource } from './wording';

/** How the evidence reads today, by its id. */
export type Wordings = ReadonlyMap<string, CvSource>;

/** A change to the evidence that a CV has not followed yet. */
export interface Correction {
  sectionKey: string;
  evidenceId: string;
  label: string;
  /** Absent when the item has been deleted. */
  current: CvSource | undefined;
  before: string;
  after: string;
}

interface Outcome extends Pick<Correction, 'before' | 'after'> {
  /** Absent when the whole section goes. */
  content?: Pick<CvSection, 'entry' | 'body'>;
}

export function currentWordings(
  profile: Profile | undefined,
  evidence: readonly Evidence[],
): Wordings {
  const sources = [summarySource(profile), ...evidence.map(sourceOf)];
  return new Map(sources.map((source) => [source.evidenceId, source]));
}

function inFull(source: CvSource | undefined): string {
  return source ? entryWithText(source.entry, source.text) : '';
}

/** Only the facts that the evidence changed, so that a title reworded for one CV stays. */
function correctEntry(written: CvEntry, before: CvEntry, after: CvEntry): CvEntry {
  const fact = <Name extends keyof CvEntry>(name: Name): CvEntry[Name] =>
    before[name] === after[name] ? written[name] : after[name];
  const endsAsBefore = before.endDate === after.endDate && before.current === after.current;
  const { endDate, current } = endsAsBefore ? written : after;
  return {
    title: fact('title'),
    organisation: fact('organisation'),
    location: fact('location'),
    startDate: fact('startDate'),
    endDate,
    current,
  };
}

/** What following the evidence would do to a section, if anything. */
export function outcomeOf(
  section: CvSection,
  source: CvSource,
  current: CvSource | undefined,
): Outcome | undefined {
  if (current?.text === source.text && sameJson(current.entry, source.entry)) return undefined;
  if (!current && source.entry)
    return { before: entryWithText(section.entry, section.body), after: '' };

  const span = current?.text === source.text ? undefined : locateSource(section, source);
  const text = span && current?.text ? carryOver(source.text, current.text, span.text) : '';
  const entry =
    section.entry && source.entry && current?.entry
      ? correctEntry(section.entry, source.entry, current.entry)
      : section.entry;
  const showsFacts = !sameJson(entry, section.entry);
  const before = entryWithText(showsFacts ? section.entry : undefined, span?.text ?? '');
  const after = entryWithText(showsFacts ? entry : undefined, text);
  const body = span ? replaceSpan(section.body, span, text) : section.body;
  return before === after ? undefined : { before, after, content: { entry, body } };
}

export function findCorrections(sections: readonly CvSection[], wordings: Wordings): Correction[] {
  return sections.flatMap((section) =>
    section.sources.flatMap((source) => {
      const { evidenceId, declined } = source;
      const current = wordings.get(evidenceId);
      if (declined !== undefined && declined === inFull(current)) return [];
      const outcome = outcomeOf(section, source, current);
      if (!outcome) return [];
      const { before, after } = outcome;
      return {
        sectionKey: section.key,
        evidenceId,
        label: sectionLabel(section),
        current,
        before,
        after,
      };
    }),
  );
}

export function acceptCorrection(
  sections: readonly CvSection[],
  correction: Correction,
): CvSection[] {
  const { sectionKey, evidenceId, current } = correction;
  return sections.flatMap((section) => {
    const source = section.sources.find((known) => known.evidenceId === evidenceId);
    const outcome = source && section.key === sectionKey && outcomeOf(section, source, current);
    if (!outcome) return section;
    const sources = section.sources.flatMap((known) =>
      known === source ? (current ?? []) : known,
    );
    return outcome.content ? { ...section, ...outcome.content, sources } : [];
  });
}

/** Keeps the CV's wording, and asks no more until the evidence changes again. */
export function leaveCorrection(
  sections: readonly CvSection[],
  correction: Correction,
): CvSection[] {
  const declined = inFull(correction.current);
  return sections.map((section) => {
    if (section.key !== correction.sectionKey) return section;
    const sources = section.sources.map((source) =>
      source.evidenceId === correction.evidenceId ? { ...source, declined } : source,
    );
    return { ...section, sources };
  });
}
