import type { ReactElement } from 'react';
import { COVERAGE_LABELS } from '../../domain/fit/labels';
import type { Coverage } from '../../types/fit.types';
import { Tag } from '../layout/Tag';
import { COVERAGE_LOOKS } from './coverageLooks';

interface Props {
  coverage: Coverage;
  count?: number;
}

export function CoverageTag({ coverage, count }: Props): ReactElement {
  const label = COVERAGE_LABELS[coverage];
  return (
    <Tag {...COVERAGE_LOOKS[coverage]} label={count === undefined ? label : `${label}: ${count}`} />
  );
}
