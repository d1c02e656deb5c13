import type { ReactElement, ReactNode } from 'react';
import { allLoaded } from '../../domain/records/loadables';
import { useWritingContext, type WritingContext } from '../../hooks/letter/useWritingContext';
import type { Loadable } from '../../types/records.types';
import { RecordScreen } from '../layout/RecordScreen';

interface Props<Item> {
  applicationId: string;
  /** The title until everything has loaded. */
  title: string;
  /** The record that is written, which need not exist yet. */
  from: Loadable<Item | undefined>;
  children: (context: WritingContext, record: Item | undefined) => ReactNode;
}

/** Renders a fallback screen until a text and all that it is written from have loaded. */
export function WritingScreen<Item>({
  applicationId,
  title,
  from,
  children,
}: Props<Item>): ReactElement {
  const contextState = useWritingContext(applicationId);
  const loaded = allLoaded({ contextState, from });
  const isMissing = contextState.state === 'ready' && !contextState.value;
  return (
    <RecordScreen
      from={loaded.state === 'ready' ? contextState : loaded}
      title={title}
      noun="application"
      back={isMissing ? '/applications' : `/applications/${applicationId}`}
    >
      {(context) => children(context, from.value)}
    </RecordScreen>
  );
}
