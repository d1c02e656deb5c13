import type { ReactElement } from 'react';
import { COVERAGE_LABELS } from '../../domain/fit/labels';
import type { Coverage } from '../../types/fit.types';
import { Tag } from '../display/Tag';
import { COVERAGE_LOOKS } from './coverageLooks';

interface Props {
  coverage: Coverage;
}

export function CoverageTag({ coverage }: Props): ReactElement {
  return <Tag {...COVERAGE_LOOKS[coverage]} label={COVERAGE_LABELS[coverage]} />;
}
