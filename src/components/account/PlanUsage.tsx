import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, ProgressBar, Text } from 'react-native-paper';
import type { PlanAllowance } from '../../domain/plan/allowance';
import { MODE_LABELS } from '../../domain/tailoring/wording';
import { arrange } from '../../styles/arrange';
import { radius, space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { AI_FEATURES, type AiFeature } from '../../types/account.types';
import { formatDay } from '../../utils/days';
import { countOf, formatCount } from '../../utils/text';
import { Muted } from '../display/Muted';
import { Tag } from '../display/Tag';

const FEATURE_LABELS: Record<AiFeature, string> = { ...MODE_LABELS, assess: 'Fit hints' };

interface Props {
  allowance: PlanAllowance;
}

export function PlanUsage({ allowance }: Props): ReactElement {
  const palette = usePalette();
  const { plan, used, limit, left, resetDate } = allowance;
  return (
    <>
      <Text variant="bodyLarge">
        <Text variant="headlineMedium">{formatCount(used)}</Text>
        {` of ${countOf(limit, 'AI run')} used`}
      </Text>
      {/* The text around the bar states the same values. */}
      <View aria-hidden style={styles.bar}>
        <ProgressBar
          progress={Math.min(used / limit, 1)}
          color={left > 0 ? palette.primary : palette.warning}
          style={styles.bar}
        />
      </View>
      <View style={[arrange.wrap, styles.period]}>
        <Muted>{left > 0 ? `${formatCount(left)} left` : 'None left'}</Muted>
        <Muted>Resets on {formatDay(resetDate)}</Muted>
      </View>
      <Divider />
      <View style={arrange.wrap}>
        {AI_FEATURES.map((feature) =>
          plan.aiFeatures.includes(feature) ? (
            <Tag key={feature} tone="primary" icon="check" label={FEATURE_LABELS[feature]} />
          ) : (
            <Tag key={feature} icon="close" label={`${FEATURE_LABELS[feature]}: not included`} />
          ),
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { height: space.sm, borderRadius: radius.pill },
  period: { justifyContent: 'space-between' },
});
