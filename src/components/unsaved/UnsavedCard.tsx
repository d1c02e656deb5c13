import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeRefusal, describeWaiting } from '../../domain/records/syncMessages';
import { copyText } from '../../hooks/copyText';
import type { UnsavedItem } from '../../hooks/unsaved/useUnsavedWrites';
import { useOffline } from '../../hooks/useOffline';
import { arrange } from '../../styles/arrange';
import { space } from '../../styles/metrics';
import type { Refusal } from '../../types/writes.types';
import { Button } from '../controls/Button';
import { Muted } from '../display/Muted';
import { Notice } from '../display/Notice';
import { Tag } from '../display/Tag';
import { Panel } from '../layout/Panel';
import { ConflictButton } from './ConflictButton';
import { WriteDetails } from './WriteDetails';

interface Props {
  item: UnsavedItem;
}

const TAGS = {
  refused: { label: 'Not saved', tone: 'warning', icon: 'cloud-alert-outline' },
  waiting: { label: 'Waiting', tone: 'info', icon: 'cloud-upload-outline' },
} as const;

const RETRIES: Partial<Record<Refusal['reason'], { label: string; isForced?: boolean }>> = {
  deleted: { label: 'Bring it back', isForced: true },
  changedSince: { label: 'Delete anyway', isForced: true },
  unreadable: { label: 'Try again' },
  denied: { label: 'Try again' },
  error: { label: 'Try again' },
};

export function UnsavedCard({ item }: Props): ReactElement {
  const { title, subject, details, refusal, retry } = item;
  const isOffline = useOffline();
  const text = details.map((detail) => detail.text).join('\n\n');
  const retryAction = refusal && RETRIES[refusal.reason];
  // Here it is the retry that destroys, and discarding loses nothing.
  const isHeldDelete = refusal?.reason === 'changedSince';

  return (
    <Panel
      title={title}
      action={
        <View style={styles.tag}>
          <Tag {...(refusal ? TAGS.refused : TAGS.waiting)} />
        </View>
      }
    >
      {subject !== undefined && <Muted>{subject}</Muted>}
      {details.length > 0 && <WriteDetails details={details} />}
      {refusal && <Notice tone="warning">{describeRefusal(refusal)}</Notice>}
      {!refusal && item.isMemoryOnly && <Notice tone="warning">{describeWaiting(true)}</Notice>}
      <View style={arrange.actions}>
        {text !== '' && <Button onPress={() => void copyText(text)}>Copy text</Button>}
        {refusal && !isHeldDelete && (
          <Button destructive onPress={() => void item.confirmAndDiscard()}>
            Discard
          </Button>
        )}
        {refusal?.reason === 'conflict' && (
          <ConflictButton conflicts={refusal.conflicts} onAnswer={(answer) => retry({ answer })} />
        )}
        {retryAction && (
          <Button
            mode={isHeldDelete ? 'text' : 'contained'}
            destructive={isHeldDelete}
            disabled={isOffline}
            onPress={() => retry({ isForced: retryAction.isForced })}
          >
            {retryAction.label}
          </Button>
        )}
        {isHeldDelete && (
          <Button mode="contained" onPress={item.discard}>
            Keep it
          </Button>
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({ tag: { marginRight: space.sm } });
