import { router } from 'expo-router';
import { useEffect } from 'react';
import { eraseReminders, watchOpenedReminders } from '../../services/device/notifications';
import { useSession } from '../useSession';

/** Opens the application of a tapped reminder. */
export function useReminderRoute(): void {
  useEffect(() => watchOpenedReminders((id) => router.push(`/applications/${id}`)), []);
}

export function useEraseRemindersOnSignOut(): void {
  const isSignedOut = useSession().phase === 'visitor';
  useEffect(() => {
    if (isSignedOut) void eraseReminders();
  }, [isSignedOut]);
}
