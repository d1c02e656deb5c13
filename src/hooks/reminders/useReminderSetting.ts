import { requestNotificationPermission } from '../../services/device/notifications';
import { changePreferences } from '../../sync/preferences';
import { notifyPermissionDenied } from '../applications/externalActions';
import { usePreference } from '../usePreference';
import { useNotificationPermission } from './useNotificationPermission';

export async function setRemindersEnabled(isEnabled: boolean): Promise<void> {
  const isGranted = isEnabled && (await requestNotificationPermission());
  changePreferences({ reminders: isGranted ? 'on' : 'off' });
  if (isEnabled && !isGranted)
    notifyPermissionDenied(
      'Reminders are off. Allow notifications in Settings, then turn them on under Account.',
    );
}

export function useRemindersEnabled(): boolean {
  const [choice] = usePreference('reminders');
  const { permission } = useNotificationPermission();
  return choice !== 'off' && permission === 'granted';
}
