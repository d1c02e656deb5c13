import { isOffline } from '../../store/connectionStore';
import { hasUnsavedText } from '../../sync/drafts';
import { signOut } from '../../sync/session';
import { confirm } from '../feedback';

const DRAFT_WARNING =
  'You have typed text that is not saved yet. Signing out erases it from this device.';

const OFFLINE_WARNING =
  'You are offline. You will not be able to see your data or sign in until you are back online.';

/** Signs out, after a confirmation if that would erase a draft or the only readable data. */
export async function requestSignOut(): Promise<void> {
  const warnings = [hasUnsavedText() && DRAFT_WARNING, isOffline() && OFFLINE_WARNING].filter(
    Boolean,
  );
  const isConfirmed =
    warnings.length === 0 ||
    (await confirm({
      title: 'Sign out?',
      message: warnings.join('\n\n'),
      confirmLabel: 'Sign out',
      cancelLabel: 'Stay signed in',
      destructive: true,
    }));
  if (isConfirmed) await signOut();
}
