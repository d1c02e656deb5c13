import type { ReactElement } from 'react';
import { Button } from '../../controls/Button';
import { EmptyState } from '../../display/EmptyState';
import { Scroller } from '../../scrolling/Scroller';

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
