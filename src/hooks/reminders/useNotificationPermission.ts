import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import {
  getNotificationPermission,
  type NotificationPermission,
} from '../../services/device/notifications';
import { usePreference } from '../usePreference';

/**
 * Checks the permission when the user changes their choice, and on each return from the background,
 * since it is changed in the system's settings. Every check gives a new object.
 */
export function useNotificationPermission(): { permission?: NotificationPermission } {
  const [choice] = usePreference('reminders');
  const [check, setCheck] = useState<{ permission?: NotificationPermission }>({});
  useEffect(() => {
    const checkPermission = (): void =>
      void getNotificationPermission().then((permission) => setCheck({ permission }));
    checkPermission();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') checkPermission();
    });
    return () => subscription.remove();
  }, [choice]);
  return check;
}
