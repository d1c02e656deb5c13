import type { ReactElement } from 'react';
import { RecordScreen } from '../layout/RecordScreen';

export function UnknownPage(): ReactElement {
  return (
    <RecordScreen
      from={{ state: 'ready', value: undefined }}
      title="Page not found"
      noun="page"
      back="/applications"
    >
      {() => null}
    </RecordScreen>
  );
}
