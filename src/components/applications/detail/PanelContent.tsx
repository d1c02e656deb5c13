import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { arrange } from '@/styles/arrange';
import { Button } from '../../controls/Button';
import { Loaded } from '../../display/Loaded';
import { Muted } from '../../display/Muted';

/** `Loaded` with one-line offline and failed states, which several panels can show at once. */
export function PanelContent<Value>(props: ComponentProps<typeof Loaded<Value>>): ReactNode {
  switch (props.from.state) {
    case 'unavailable':
      return <Muted>Not available offline. It will load when you are back online.</Muted>;
    case 'failed':
      return (
        <View style={arrange.row}>
          <Muted style={arrange.fill}>This could not be loaded.</Muted>
          <Button onPress={props.from.retry}>Try again</Button>
        </View>
      );
    default:
      return <Loaded {...props} />;
  }
}
