import type { ReactElement } from 'react';
import { goBack } from '../../hooks/navigation';
import { useUnsavedWrites } from '../../hooks/unsaved/useUnsavedWrites';
import { Button } from '../controls/Button';
import { EmptyState } from '../display/EmptyState';
import { Screen } from '../layout/Screen';
import { UnsavedCard } from './UnsavedCard';

export function UnsavedScreen(): ReactElement {
  const items = useUnsavedWrites();
  return (
    <Screen title="Unsaved changes" back="/applications">
      {items.map((item) => (
        <UnsavedCard key={item.id} item={item} />
      ))}
      {items.length === 0 && (
        <EmptyState icon="cloud-check-outline" title="Everything is saved">
          <Button mode="contained" onPress={() => goBack('/applications')}>
            Done
          </Button>
        </EmptyState>
      )}
    </Screen>
  );
}
