import type { ReactNode } from 'react';
import { useDelayedFlag } from '../../hooks/documents/useDelayedFlag';
import { Notice } from '../display/Notice';

const NOTICE_DELAY_MS = 1000;

/** Says why the save button is disabled, once sync has taken long enough for the user to notice. */
export function CatchUpNotice({ isCatchingUp }: { isCatchingUp: boolean }): ReactNode {
  const isVisible = useDelayedFlag(isCatchingUp, NOTICE_DELAY_MS);
  return isVisible && <Notice announce>Checking what you already have…</Notice>;
}
