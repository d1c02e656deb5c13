import type { ReactElement } from 'react';
import { goBack } from '../../hooks/navigation';
import { useUnfinishedImport } from '../../hooks/unsaved/useUnfinishedImport';
import { useUnsavedWrites } from '../../hooks/unsaved/useUnsavedWrites';
import { Button } from '../controls/Button';
import { EmptyState } from '../display/EmptyState';
import { Muted } from '../display/Muted';
import { Notice } from '../display/Notice';
import { Screen } from '../layout/Screen';
import { UnsavedCard } from './UnsavedCard';

export function UnsavedScreen(): ReactElement {
  const items = useUnsavedWrites();
  const unfinishedImport = useUnfinishedImport();
  const waitingItems = items.filter(({ refusal }) => !refusal);
  const areWaitingItemsKept =
    waitingItems.length > 0 && !waitingItems.some(({ isMemoryOnly }) => isMemoryOnly);
  return (
    <Screen title="Unsaved changes" back="/applications">
      {unfinishedImport && (
        <Notice
          tone="warning"
          title="Your import has not finished"
          action={<Button onPress={unfinishedImport.dismissImport}>Dismiss</Button>}
        >
          An import stops when the app is closed. Import the same file again: what was saved won’t
          be added twice.
        </Notice>
      )}
      {areWaitingItemsKept && (
        <Muted>
          Waiting changes are kept on this device, and go through when the connection returns.
        </Muted>
      )}
      {items.map((item) => (
        <UnsavedCard key={item.id} item={item} />
      ))}
      {items.length === 0 && !unfinishedImport && (
        <EmptyState icon="cloud-check-outline" title="Everything is saved">
          <Button mode="contained" onPress={() => goBack('/applications')}>
            Done
          </Button>
        </EmptyState>
      )}
    </Screen>
  );
}
