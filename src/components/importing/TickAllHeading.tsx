import type { ReactElement } from 'react';
import { View } from 'react-native';
import { arrange } from '../../styles/arrange';
import { Button } from '../controls/Button';
import { Heading } from '../display/Heading';

interface Props {
  title: string;
  anyTicked: boolean;
  onTick: (ticked: boolean) => void;
  disabled: boolean;
}

/** Heads a run of rows, and ticks or unticks them all. */
export function TickAllHeading({ title, anyTicked, onTick, disabled }: Props): ReactElement {
  const action = anyTicked ? 'Untick all' : 'Tick all';
  return (
    <View style={arrange.row}>
      <Heading style={arrange.fill}>{title}</Heading>
      <Button
        compact
        accessibilityLabel={`${action}: ${title}`}
        onPress={() => onTick(!anyTicked)}
        disabled={disabled}
      >
        {action}
      </Button>
    </View>
  );
}
