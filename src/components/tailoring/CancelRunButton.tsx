import { useTransition, type ReactElement } from 'react';
import { useOffline } from '../../hooks/useOffline';
import { Button } from '../controls/Button';

interface Props {
  onCancel: () => Promise<void>;
}

export function CancelRunButton({ onCancel }: Props): ReactElement {
  const offline = useOffline();
  const [cancelling, startCancelling] = useTransition();
  return (
    <Button
      onPress={() => startCancelling(onCancel)}
      loading={cancelling}
      disabled={offline || cancelling}
    >
      Cancel run
    </Button>
  );
}
