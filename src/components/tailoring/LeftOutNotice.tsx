import type { ReactNode } from 'react';
import { getSectionLabel } from '../../domain/cv/describeSection';
import { describeLeftOut } from '../../domain/tailoring/wording';
import type { CvSection } from '../../types/cv.types';
import type { LeftOut } from '../../types/tailoring.types';
import { countOf } from '../../utils/text';
import { Notice } from '../display/Notice';

interface Props {
  sections: readonly CvSection[] | undefined;
  leftOut: readonly LeftOut[] | undefined;
}

export function LeftOutNotice({ sections, leftOut = [] }: Props): ReactNode {
  if (leftOut.length === 0) return null;
  const lines = leftOut.map((entry) => {
    const section = sections?.find(({ key }) => key === entry.sectionKey);
    return `In ${section ? getSectionLabel(section) : 'one section'}, ${describeLeftOut(entry)}.`;
  });
  return (
    <Notice
      icon="shield-check-outline"
      title={`${countOf(leftOut.length, 'suggested change was', 'suggested changes were')} left out`}
    >
      {lines.join('\n')}
    </Notice>
  );
}
