import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Choice } from '../../domain/tailoring/decisions';
import { arrange } from '../../styles/arrange';
import type { Suggestion } from '../../types/tailoring.types';
import { Button } from '../controls/Button';
import { DECISION_TAGS } from './decisionTags';

interface Props {
  suggestionId: string;
  storedDecision: Suggestion['decision'];
  disabled: boolean;
  onDecide: (suggestionId: string, choice: Choice) => Promise<void>;
  onWriteOwn: (suggestionId: string) => void;
}

const BUTTONS = [
  { decision: 'accepted', label: 'Accept' },
  { decision: 'kept', label: 'Keep original' },
  { decision: 'custom', label: 'Write my own' },
] as const;

export const DecisionButtons = memo(function DecisionButtons({
  suggestionId,
  storedDecision,
  disabled,
  onDecide,
  onWriteOwn,
}: Props): ReactElement {
  const [pendingDecision, setPendingDecision] = useState<Choice['decision']>();

  const handlePress = async (decision: Choice['decision']): Promise<void> => {
    if (decision === 'custom') return onWriteOwn(suggestionId);
    if (decision === pendingDecision) return;
    setPendingDecision(decision);
    await onDecide(suggestionId, { decision });
    setPendingDecision(undefined);
  };

  return (
    <View style={arrange.wrap}>
      {BUTTONS.map(({ decision, label }) => (
        <Button
          key={decision}
          mode={decision === storedDecision ? 'contained' : 'outlined'}
          icon={DECISION_TAGS[decision].icon}
          onPress={() => void handlePress(decision)}
          loading={decision === pendingDecision && !disabled}
          disabled={disabled}
          style={styles.button}
        >
          {label}
        </Button>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  // The same border in both modes, so that a decision does not change the layout.
  button: { flexGrow: 1, borderWidth: 1 },
});
