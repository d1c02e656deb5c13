import type { ReactNode } from 'react';
import { sectionLabel } from '../../domain/cv/describeSection';
import { explainLeftOut } from '../../domain/tailoring/wording';
import type { Cv } from '../../types/cv.types';
import type { LeftOut } from '../../types/tailoring.types';
import { countOf } from '../../utils/text';
import { Notice } from '../display/Notice';

interface Props {
  cv: Cv;
  leftOut: readonly LeftOut[] | undefined;
}

export function LeftOutNotice({ cv, leftOut = [] }: Props): ReactNode {
  if (leftOut.length === 0) return null;
  const lines = leftOut.map((entry) => {
    const section = cv.sections.find(({ key }) => key === entry.sectionKey);
    return `${section ? sectionLabel(section) : 'A removed section'}: ${explainLeftOut(entry)}.`;
  });
  return (
    <Notice
      icon="shield-check-outline"
      title={`${countOf(leftOut.length, 'suggestion was', 'suggestions were')} left out`}
    >
      {lines.join('\n')}
    </Notice>
  );
}
