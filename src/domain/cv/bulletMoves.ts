import type { CvSection, CvSource } from '../../types/cv.types';
import { sectionLabel } from './describeSection';
import { locateSource } from './locate';
import { appendSource } from './pullIn';
import { carryOver, replaceSpan } from './rewording';

/** The move of an achievement's bullet to the job that the achievement is now linked to. */
export interface BulletMove {
  originKey: string;
  targetKey: string;
  source: CvSource;
  /** The bullet's text in the target section. It keeps the CV's own rewording. */
  text: string;
  /** The bullet under the label of its section, for the diff. */
  before: string;
  after: string;
}

interface Bullet {
  section: CvSection;
  /** The achievement as `section` recorded it. */
  source: CvSource;
  current: CvSource;
  experienceId: string | undefined;
}

/** Returns a move if `experienceId` is the key of a visible section other than `section`. */
export function findBulletMove(
  sections: readonly CvSection[],
  { section, source, current, experienceId }: Bullet,
): BulletMove | undefined {
  if (experienceId === undefined || experienceId === section.key) return undefined;
  const target = sections.find(({ key, hidden }) => key === experienceId && !hidden);
  const span = target && locateSource(section, source);
  if (!target || !span) return undefined;

  const text =
    current.text === source.text ? span.text : carryOver(source.text, current.text, span.text);
  return {
    originKey: section.key,
    targetKey: target.key,
    source: current,
    text,
    before: `${sectionLabel(section)}\n${span.text}`,
    after: `${sectionLabel(target)}\n${text}`,
  };
}

function removeBullet(section: CvSection, evidenceId: string): CvSection {
  const source = section.sources.find((candidate) => candidate.evidenceId === evidenceId);
  const span = source && locateSource(section, source);
  return {
    ...section,
    body: span ? replaceSpan(section.body, span, '') : section.body,
    sources: section.sources.filter((candidate) => candidate !== source),
  };
}

export function moveBullet(sections: readonly CvSection[], move: BulletMove): CvSection[] {
  return sections.map((section) => {
    if (section.key === move.originKey) return removeBullet(section, move.source.evidenceId);
    return section.key === move.targetKey ? appendSource(section, move.source, move.text) : section;
  });
}
