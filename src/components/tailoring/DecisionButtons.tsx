import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Choice } from '../../domain/tailoring/decisions';
import { useOffline } from '../../hooks/useOffline';
import { arrange } from '../../styles/arrange';
import type { Suggestion } from '../../types/tailoring.types';
import { Button } from '../layout/Button';
import { DECISION_TAGS } from './decisionTags';

interface Props {
  storedDecision: Suggestion['decision'];
  disabled: boolean;
  onDecide: (choice: Choice) => Promise<void>;
  onWriteOwn: () => void;
}

const BUTTONS = [
  { decision: 'accepted', label: 'Accept' },
  { decision: 'kept', label: 'Keep original' },
  { decision: 'custom', label: 'Write my own' },
] as const;

export function DecisionButtons({
  storedDecision,
  disabled,
  onDecide,
  onWriteOwn,
}: Props): ReactElement {
  const offline = useOffline();
  const [pendingDecision, setPendingDecision] = useState<Choice['decision']>();

  const handlePress = async (decision: Choice['decision']): Promise<void> => {
    if (pendingDecision) return;
    if (decision === 'custom') return onWriteOwn();
    setPendingDecision(decision);
    await onDecide({ decision });
    setPendingDecision(undefined);
  };

  return (
    <View style={arrange.wrap}>
      {BUTTONS.map(({ decision, label }) => {
        const isSaving = decision === pendingDecision && !offline;
        return (
          <Button
            key={decision}
            mode={decision === storedDecision ? 'contained' : 'outlined'}
            icon={DECISION_TAGS[decision].icon}
            onPress={() => void handlePress(decision)}
            loading={isSaving}
            // Disabling the pressed button would drop the keyboard focus.
            disabled={disabled && !isSaving}
            style={styles.button}
          >
            {label}
          </Button>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // The same border in both modes, so that a decision does not change the layout.
  button: { flexGrow: 1, borderWidth: 1 },
});
