import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { describeRefusal, describeWaiting } from '../../domain/records/syncMessages';
import { copyText } from '../../hooks/copyText';
import type { UnsavedItem } from '../../hooks/unsaved/useUnsavedWrites';
import { useOffline } from '../../hooks/useOffline';
import { arrange } from '../../styles/arrange';
import type { Refusal } from '../../types/writes.types';
import { truncateText } from '../../utils/text';
import { Button } from '../controls/Button';
import { Muted } from '../display/Muted';
import { Notice } from '../display/Notice';
import { Panel } from '../layout/Panel';
import { ConflictButton } from './ConflictButton';

interface Props {
  item: UnsavedItem;
}

const MAX_SHOWN_LENGTH = 1000;

const RETRIES: Partial<Record<Refusal['reason'], { label: string; isForced?: boolean }>> = {
  deleted: { label: 'Bring it back', isForced: true },
  changedSince: { label: 'Delete anyway', isForced: true },
  unreadable: { label: 'Try again' },
  denied: { label: 'Try again' },
  error: { label: 'Try again' },
};

export function UnsavedCard({ item }: Props): ReactElement {
  const { title, subject, text, refusal, retry } = item;
  const isOffline = useOffline();
  const retryAction = refusal && RETRIES[refusal.reason];

  return (
    <Panel title={title} icon={refusal ? 'cloud-alert-outline' : 'cloud-upload-outline'}>
      {subject !== undefined && <Muted>{subject}</Muted>}
      {text !== '' && (
        <Text variant="bodyMedium" selectable>
          {truncateText(text, MAX_SHOWN_LENGTH)}
        </Text>
      )}
      <Notice tone={refusal ? 'warning' : 'info'}>
        {refusal ? describeRefusal(refusal) : describeWaiting(item.isMemoryOnly)}
      </Notice>
      <View style={arrange.actions}>
        {text !== '' && <Button onPress={() => void copyText(text)}>Copy text</Button>}
        {refusal && (
          <Button destructive onPress={() => void item.confirmAndDiscard()}>
            Discard
          </Button>
        )}
        {refusal?.reason === 'conflict' && (
          <ConflictButton conflicts={refusal.conflicts} onAnswer={(answer) => retry({ answer })} />
        )}
        {retryAction && (
          <Button
            mode="contained"
            disabled={isOffline}
            onPress={() => retry({ isForced: retryAction.isForced })}
          >
            {retryAction.label}
          </Button>
        )}
      </View>
    </Panel>
  );
}
