import type { CvEntry, CvSection, CvSource } from '../../types/cv.types';
import type { Evidence } from '../../types/evidence.types';
import type { Profile } from '../../types/profile.types';
import { sameJson } from '../../utils/sameJson';
import { findBulletMove, moveBullet, type BulletMove } from './bulletMoves';
import { entryWithText, sectionLabel } from './describeSection';
import { locateSource } from './locate';
import { carryOver, replaceSpan } from './rewording';
import { sourceOf, summarySource } from './wording';

interface Wording {
  source: CvSource;
  /** For an achievement, the id of its job, which is also the key of that job's section. */
  experienceId?: string;
}

/** The current wording of each evidence item, by id. */
export type Wordings = ReadonlyMap<string, Wording>;

/** A change to the evidence that a CV has not followed yet. */
export interface Correction {
  sectionKey: string;
  evidenceId: string;
  label: string;
  /** Absent when the item has been deleted. */
  current: CvSource | undefined;
  before: string;
  after: string;
  /** Set when an achievement now belongs to another job on the CV. */
  move?: BulletMove;
}

interface Outcome extends Pick<Correction, 'before' | 'after'> {
  /** Absent when the whole section goes. */
  content?: Pick<CvSection, 'entry' | 'body'>;
}

export function getWording(item: Evidence): Wording {
  return {
    source: sourceOf(item),
    experienceId: item.kind === 'achievement' ? item.experienceId : undefined,
  };
}

export function indexWordings(
  profile: Profile | undefined,
  evidence: readonly Evidence[],
): Wordings {
  const wordings = [{ source: summarySource(profile) }, ...evidence.map(getWording)];
  return new Map(wordings.map((wording) => [wording.source.evidenceId, wording]));
}

/** Returns the value of `CvSource.declined` that suppresses this correction. */
function getDeclineKey({ current, move }: Correction): string {
  const wording = current ? entryWithText(current.entry, current.text) : '';
  return move ? `${move.targetKey}\n${wording}` : wording;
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

/** Returns the corrections for the sources of `sections`, except those that the user declined. */
export function findCorrections(sections: readonly CvSection[], wordings: Wordings): Correction[] {
  return sections.flatMap((section) =>
    section.sources.flatMap((source) => {
      const { source: current, experienceId } = wordings.get(source.evidenceId) ?? {};
      const move = current && findBulletMove(sections, { section, source, current, experienceId });
      const diff = move ?? outcomeOf(section, source, current);
      if (!diff) return [];
      const correction: Correction = {
        sectionKey: section.key,
        evidenceId: source.evidenceId,
        label: sectionLabel(section),
        current,
        before: diff.before,
        after: diff.after,
        move,
      };
      return source.declined === getDeclineKey(correction) ? [] : correction;
    }),
  );
}

export function acceptCorrection(
  sections: readonly CvSection[],
  correction: Correction,
): CvSection[] {
  const { sectionKey, evidenceId, current, move } = correction;
  if (move) return moveBullet(sections, move);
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
  const declined = getDeclineKey(correction);
  return sections.map((section) => {
    if (section.key !== correction.sectionKey) return section;
    const sources = section.sources.map((source) =>
      source.evidenceId === correction.evidenceId ? { ...source, declined } : source,
    );
    return { ...section, sources };
  });
}
