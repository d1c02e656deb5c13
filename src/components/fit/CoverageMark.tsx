import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from 'react-native-paper';
import { COVERAGE_LABELS } from '../../domain/fit/labels';
import { usePalette } from '../../styles/theme';
import type { Coverage } from '../../types/fit.types';
import { COVERAGE_LOOKS } from './coverageLooks';

interface Props {
  coverage: Coverage;
  /** Overrides the accessible name. */
  label?: string;
}

export function CoverageMark({ coverage, label = COVERAGE_LABELS[coverage] }: Props): ReactElement {
  const { icon, tone } = COVERAGE_LOOKS[coverage];
  const { ink } = usePalette().tones[tone];
  return (
    <View role="img" accessible aria-label={label}>
      <Icon source={icon} size={22} color={ink} />
    </View>
  );
}
