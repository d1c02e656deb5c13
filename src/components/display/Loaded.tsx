import type { ReactNode } from 'react';
import type { Loadable } from '../../types/records.types';
import { Button } from '../controls/Button';
import { EmptyState } from './EmptyState';
import { Spinner } from './Spinner';

interface Props<Value> {
  from: Loadable<Value>;
  children: (value: Value) => ReactNode;
}

const READ_PROBLEMS = {
  newerFormat: {
    title: 'This needs a newer version',
    message:
      'It was saved by a newer version of Meritfolio, and is kept as it is. Update the app to open it.',
  },
  malformed: {
    title: 'This can’t be read',
    message:
      'It is damaged, and is kept as it is. Download all data, under Account, still includes it.',
  },
};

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
      if (from.problem)
        return <EmptyState icon="alert-circle-outline" {...READ_PROBLEMS[from.problem]} />;
      return (
        <EmptyState icon="alert-circle-outline" title="This could not be loaded">
          <Button mode="contained" onPress={from.retry}>
            Try again
          </Button>
        </EmptyState>
      );
  }
}
