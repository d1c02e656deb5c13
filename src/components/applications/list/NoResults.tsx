import type { ReactElement } from 'react';
import { Button } from '../../layout/Button';
import { EmptyState } from '../../layout/EmptyState';
import { Scroller } from '../../layout/Scroller';

interface Props {
  onReset: () => void;
}

export function NoResults({ onReset }: Props): ReactElement {
  return (
    <Scroller>
      <EmptyState icon="magnify" title="No applications match">
        <Button mode="contained" onPress={onReset}>
          Show all
        </Button>
      </EmptyState>
    </Scroller>
  );
}
