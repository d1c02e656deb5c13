import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { arrange } from '../../styles/arrange';
import { usePalette } from '../../styles/theme';
import { Muted } from '../display/Muted';
import { Panel } from '../layout/Panel';
import { CancelRunButton } from './CancelRunButton';

interface Props {
  title?: string;
  message?: string;
  onCancel: () => Promise<void>;
}

export function PendingRun({
  title = 'Working on your suggestions',
  message = 'This can take up to a minute. You can leave: the suggestions will wait for you.',
  onCancel,
}: Props): ReactElement {
  const palette = usePalette();
  return (
    <Panel title={title} icon="creation">
      <View style={arrange.row}>
        <ActivityIndicator color={palette.primary} aria-label="Waiting for the AI" />
        <Muted role="status" style={arrange.fill}>
          {message}
        </Muted>
      </View>
      <View style={arrange.actions}>
        <CancelRunButton onCancel={onCancel} />
      </View>
    </Panel>
  );
}
