import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { arrange } from '@/styles/arrange';
import { ActionChip } from './ActionChip';

interface Props {
  noun: 'source' | 'tag';
  labels: readonly string[];
  onSelect: (label: string) => void;
}

const MAX_SUGGESTION_COUNT = 5;

export function LabelSuggestions({ noun, labels, onSelect }: Props): ReactElement {
  return (
    <View style={[arrange.wrap, styles.chips]}>
      {labels.slice(0, MAX_SUGGESTION_COUNT).map((label) => (
        <ActionChip
          key={label}
          label={label}
          actionLabel={`Use the ${noun} ${label}`}
          onPress={() => onSelect(label)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
});
