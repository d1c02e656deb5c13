import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useRetainedValue } from '../../hooks/useRetainedValue';
import type { Loadable } from '../../types/records.types';
import { Button } from '../controls/Button';
import { EmptyState } from '../display/EmptyState';
import { Loaded } from '../display/Loaded';
import { Screen } from './Screen';

const EXIT_TRANSITION_MS = 400;

interface Props<Value> {
  from: Loadable<Value | undefined>;
  /** The title until the record is there. */
  title: string;
  /** What the record is called, such as `application`. */
  noun: string;
  /** The list that the record belongs to. */
  back: Href;
  /** The whole screen, once the record is there. */
  children: (value: Value) => ReactNode;
}

/** Renders a fallback screen while the record is loading, unavailable, unknown or deleted. */
export function RecordScreen<Value>({
  from,
  title,
  noun,
  back,
  children,
}: Props<Value>): ReactNode {
  // After a delete, the screen must not show "not found" while it animates away.
  const record = useRetainedValue(from.value, EXIT_TRANSITION_MS);
  if (record !== undefined) return children(record);
  return (
    <Screen title={title} back={back}>
      <Loaded from={from}>
        {() => (
          <EmptyState
            icon="map-marker-question-outline"
            title={`This ${noun} was not found`}
            message="It may have been deleted, or the link may be wrong."
          >
            <Button mode="contained" onPress={() => router.dismissTo(back)}>
              Go back
            </Button>
          </EmptyState>
        )}
      </Loaded>
    </Screen>
  );
}
