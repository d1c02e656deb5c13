import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, Text } from 'react-native-paper';
import { sectionLabel } from '../../domain/cv/describeSection';
import type { Choice } from '../../domain/tailoring/decisions';
import type { ReviewCard } from '../../domain/tailoring/review';
import { explainFlag } from '../../domain/tailoring/wording';
import { arrange } from '../../styles/arrange';
import { radius } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { WordDiff } from '../diff/WordDiff';
import { Button } from '../layout/Button';
import { Notice } from '../layout/Notice';
import { Panel } from '../layout/Panel';
import { Tag } from '../layout/Tag';

interface Props {
  card: ReviewCard;
  /** An export was tried, and this card stands in its way. */
  highlighted: boolean;
  disabled: boolean;
  onDecide: (choice: Choice) => void;
  onWriteOwn: () => void;
  ref?: Ref<View>;
}

const STANDINGS = {
  undecided: { label: 'Undecided', tone: 'warning', icon: 'help-circle-outline' },
  accepted: { label: 'Accepted', tone: 'success', icon: 'check' },
  kept: { label: 'Original kept', tone: 'info', icon: 'undo-variant' },
  custom: { label: 'Your wording', tone: 'primary', icon: 'pencil-outline' },
} as const;

export function SuggestionCard({
  card,
  highlighted,
  disabled,
  onDecide,
  onWriteOwn,
  ref,
}: Props): ReactElement {
  const palette = usePalette();
  const { section, editedSince } = card;
  const { original, suggested, flags, decision } = card.suggestion;

  const choice = (value: Choice['decision'], label: string, onPress: () => void): ReactElement => (
    <Button
      mode={decision === value ? 'contained' : 'outlined'}
      icon={STANDINGS[value].icon}
      onPress={onPress}
      disabled={disabled}
      style={styles.choice}
    >
      {label}
    </Button>
  );
  const keepEdit = (
    <Button
      onPress={() => onDecide({ decision: 'custom', customText: section.body })}
      disabled={disabled}
    >
      Keep my edit
    </Button>
  );

  return (
    <View ref={ref} tabIndex={-1} style={styles.frame}>
      <Panel
        title={sectionLabel(section)}
        style={highlighted && { boxShadow: `0 0 0 3px ${palette.warning}` }}
      >
        <View aria-live="polite" style={arrange.wrap}>
          <Tag {...STANDINGS[decision]} />
        </View>
        {highlighted && (
          <Notice tone="warning" announce={ref !== undefined}>
            Decide this one before you export.
          </Notice>
        )}
        <WordDiff
          before={original}
          after={suggested}
          beforeLabel="Original"
          afterLabel="Suggested"
          flags={flags}
        />
        {flags.length > 0 && (
          <Notice tone="warning" icon="flag-outline" title="Check the underlined words">
            {[...new Set(flags.map(explainFlag))].join('\n')}
          </Notice>
        )}
        {(editedSince || decision === 'custom') && (
          <>
            <Divider />
            <View role="group" aria-label="On your CV now" style={arrange.tight}>
              <Text variant="titleSmall">On your CV now</Text>
              <Text variant="bodyMedium">{section.body || 'No text'}</Text>
            </View>
          </>
        )}
        {editedSince && (
          <Notice tone="info" action={decision === 'undecided' && keepEdit}>
            This section was changed after the suggestion was made.
          </Notice>
        )}
        <View style={arrange.wrap}>
          {choice('accepted', 'Accept', () => onDecide({ decision: 'accepted' }))}
          {choice('kept', 'Keep original', () => onDecide({ decision: 'kept' }))}
          {choice('custom', 'Write my own', onWriteOwn)}
        </View>
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.card },
  choice: { flexGrow: 1 },
});
