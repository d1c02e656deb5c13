import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Review } from '../../domain/tailoring/review';
import { MODE_LABELS } from '../../domain/tailoring/wording';
import { arrange } from '../../styles/arrange';
import { radius, space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { dayOf, formatDay } from '../../utils/days';
import { Button } from '../controls/Button';
import { Heading } from '../display/Heading';
import { Muted } from '../display/Muted';

interface Props {
  review: Review;
  disabled: boolean;
  onDiscard: () => void;
}

/** A run's mode, date and Discard button, above a progress bar with one segment per card. */
export function RunHeader({ review, disabled, onDiscard }: Props): ReactElement {
  const { primary, outlineVariant } = usePalette();
  const { run, cards } = review;
  const decidedCount = cards.filter(({ suggestion }) => suggestion.decision !== 'undecided').length;
  return (
    <View style={styles.header}>
      <View style={arrange.row}>
        <View style={arrange.fill}>
          <Heading>{MODE_LABELS[run.mode]}</Heading>
          <Muted>{`${decidedCount} of ${cards.length} decided · ${formatDay(dayOf(run.createdAt))}`}</Muted>
        </View>
        <Button destructive onPress={onDiscard} disabled={disabled}>
          Discard
        </Button>
      </View>
      <View aria-hidden style={styles.progressBar}>
        {cards.map(({ suggestion: { id, decision } }) => (
          <View
            key={id}
            style={[
              styles.segment,
              { backgroundColor: decision === 'undecided' ? outlineVariant : primary },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm },
  progressBar: { flexDirection: 'row', gap: 2 },
  segment: { flex: 1, height: space.xs, borderRadius: radius.pill },
});
