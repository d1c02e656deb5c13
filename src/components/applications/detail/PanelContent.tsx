import type { ComponentProps, ReactNode } from 'react';
import { Loaded } from '../../layout/Loaded';
import { Muted } from '../../layout/Muted';

/** `Loaded` with a one-line offline state, because several panels can be unavailable at once. */
export function PanelContent<Value>(props: ComponentProps<typeof Loaded<Value>>): ReactNode {
  if (props.from.state === 'unavailable')
    return <Muted>Not available offline. It will load when you are back online.</Muted>;
  return <Loaded {...props} />;
}
