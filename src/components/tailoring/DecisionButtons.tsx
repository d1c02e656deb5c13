import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Choice } from '../../domain/tailoring/applyChoice';
import { arrange } from '../../styles/arrange';
import type { Suggestion } from '../../types/suggestion.types';
import { Button } from '../controls/Button';
import { DECISION_TAGS } from './decisionTags';

interface Props {
  storedDecision: Suggestion['decision'];
  disabled: boolean;
  onChoose: (decision: Choice['decision']) => Promise<void>;
}

const BUTTONS = [
  { decision: 'accepted', label: 'Accept' },
  { decision: 'kept', label: 'Keep original' },
  { decision: 'custom', label: 'Write my own' },
] as const;

export function DecisionButtons({ storedDecision, disabled, onChoose }: Props): ReactElement {
  const [pendingDecision, setPendingDecision] = useState<Choice['decision']>();

  const handlePress = async (decision: Choice['decision']): Promise<void> => {
    if (decision === pendingDecision) return;
    setPendingDecision(decision);
    await onChoose(decision);
    setPendingDecision(undefined);
  };

  return (
    <View style={arrange.wrap}>
      {BUTTONS.map(({ decision, label }) => (
        <Button
          key={decision}
          mode={decision === storedDecision ? 'contained-tonal' : 'outlined'}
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
}

const styles = StyleSheet.create({
  // The same border in both modes, so that a decision does not change the layout.
  button: { flexGrow: 1, borderWidth: 1 },
});
