import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { arrange } from '@/styles/arrange';
import { FirstFew } from '../../evidence/FirstFew';
import { Button } from '../../controls/Button';
import { Muted } from '../../display/Muted';
import { Panel } from '../../layout/Panel';

interface Props {
  texts: readonly string[];
  onAdd: (text: string) => void;
  disabled: boolean;
}

const INITIAL_ROW_COUNT = 10;
const MAX_LABEL_LENGTH = 60;

export function UnplacedPanel({ texts, onAdd, disabled }: Props): ReactElement {
  return (
    <Panel title={`Not placed (${texts.length})`} icon="help-circle-outline">
      <Muted>This text fitted nowhere above. It stays out unless you add it.</Muted>
      <FirstFew items={texts} count={INITIAL_ROW_COUNT} style={arrange.stack}>
        {(text) => (
          <View key={text} style={arrange.row}>
            <Text selectable variant="bodyMedium" style={arrange.fill}>
              {text}
            </Text>
            <Button
              compact
              accessibilityLabel={`Add ${text.slice(0, MAX_LABEL_LENGTH)}`}
              onPress={() => onAdd(text)}
              disabled={disabled}
            >
              Add
            </Button>
          </View>
        )}
      </FirstFew>
    </Panel>
  );
}
