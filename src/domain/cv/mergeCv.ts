import type { Cv, CvSection } from '../../types/cv.types';
import { sameJson } from '../../utils/sameJson';
import { mergePart, partOf, type Settle, type Versions } from '../autosave/merge';
import { getBody } from '../lines/lineText';
import { entryWithText, sectionLabel } from './describeSection';

function showSection(section: CvSection | undefined): string {
  if (!section) return '(Section removed)';
  const heading = section.hidden ? `${section.heading} (hidden)` : section.heading;
  return `${heading}\n${entryWithText(section.entry, getBody(section.lines))}`;
}

function isReordered(keys: string[], base: string[]): boolean {
  return !sameJson(
    keys.filter((key) => base.includes(key)),
    base.filter((key) => keys.includes(key)),
  );
}

/** The order of whoever moved sections, with the other's additions after their old neighbours. */
function mergeOrder({ base, mine, theirs }: Versions<string[]>): string[] {
  const [leading, other] = isReordered(mine, base) ? [mine, theirs] : [theirs, mine];
  const order = [...leading];
  other.forEach((key, index) => {
    if (!order.includes(key)) order.splice(order.indexOf(other[index - 1] ?? '') + 1, 0, key);
  });
  return order;
}

function mergeSections(versions: Versions<CvSection[]>, settle: Settle): CvSection[] {
  const order = mergeOrder(partOf(versions, (sections) => sections.map(({ key }) => key)));
  return order.flatMap((id) => {
    const section = partOf(versions, (sections) => sections.find(({ key }) => key === id));
    const label = sectionLabel(section.mine ?? section.theirs ?? { heading: '' });
    return mergePart(section, { id, label, show: showSection }, settle) ?? [];
  });
}

/** A choice from a picker holds no writing, so the later one simply stands. */
function laterChoice<Value>({ base, mine, theirs }: Versions<Value>): Value {
  return sameJson(mine, base) ? theirs : mine;
}

export function mergeCv(versions: Versions<Cv>, settle: Settle): Cv {
  const field = <Name extends keyof Cv>(name: Name): Versions<Cv[Name]> =>
    partOf(versions, (cv) => cv[name]);
  return {
    ...versions.theirs,
    name: mergePart(field('name'), { id: 'name', label: 'CV name', show: String }, settle),
    settings: laterChoice(field('settings')),
    headline: mergePart(
      field('headline'),
      { id: 'headline', label: 'Headline', show: (text = '') => text },
      settle,
    ),
    sections: mergeSections(field('sections'), settle),
  };
}
