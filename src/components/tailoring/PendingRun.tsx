import { useTransition, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useOffline } from '../../hooks/useOffline';
import { arrange } from '../../styles/arrange';
import { usePalette } from '../../styles/theme';
import { Button } from '../controls/Button';
import { Muted } from '../display/Muted';
import { Panel } from '../layout/Panel';

interface Props {
  onCancel: () => Promise<void>;
}

export function PendingRun({ onCancel }: Props): ReactElement {
  const palette = usePalette();
  const offline = useOffline();
  const [cancelling, startCancelling] = useTransition();
  return (
    <Panel title="Working on your suggestions" icon="creation">
      <View style={arrange.row}>
        <ActivityIndicator color={palette.primary} aria-label="Waiting for the AI" />
        <Muted role="status" style={arrange.fill}>
          This can take up to a minute. You can leave: the suggestions will wait for you with this
          CV.
        </Muted>
      </View>
      <View style={arrange.actions}>
        <Button
          onPress={() => startCancelling(onCancel)}
          loading={cancelling}
          disabled={offline || cancelling}
        >
          Cancel run
        </Button>
      </View>
    </Panel>
  );
}
