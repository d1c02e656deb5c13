import type { ReactNode } from 'react';
import type { Loadable } from '../../types/records.types';
import { Button } from '../controls/Button';
import { EmptyState } from './EmptyState';
import { Spinner } from './Spinner';

interface Props<Value> {
  from: Loadable<Value>;
  children: (value: Value) => ReactNode;
}

/** Shows what has loaded. Loading, failed and offline each look like themselves, never like empty. */
export function Loaded<Value>({ from, children }: Props<Value>): ReactNode {
  switch (from.state) {
    case 'ready':
      return children(from.value);
    case 'loading':
      return <Spinner />;
    case 'unavailable':
      return (
        <EmptyState
          icon="cloud-off-outline"
          title="Not available offline"
          message="This is not on this device yet. It will load when you are back online."
        />
      );
    case 'failed':
      return (
        <EmptyState icon="alert-circle-outline" title="This could not be loaded">
          <Button mode="contained" onPress={from.retry}>
            Try again
          </Button>
        </EmptyState>
      );
  }
}
