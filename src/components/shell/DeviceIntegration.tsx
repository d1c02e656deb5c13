import { useSegments } from 'expo-router';
import type { ReactNode } from 'react';
import {
  useEraseRemindersOnSignOut,
  useReminderRoute,
} from '../../hooks/reminders/useReminderLifecycle';
import { useReminderSchedule } from '../../hooks/reminders/useReminderSchedule';
import { useShareRoute } from '../../hooks/sharing/useShareRoute';
import { useSession } from '../../hooks/useSession';

function MemberIntegration(): null {
  useShareRoute();
  useReminderRoute();
  useReminderSchedule();
  return null;
}

/** Connects the app to the phone's share sheet and notifications. */
export function DeviceIntegration(): ReactNode {
  useEraseRemindersOnSignOut();
  const isMember = useSession().phase === 'member';
  // The index route redirects to the first tab, which would replace a screen opened before that.
  const [group, screen]: readonly string[] = useSegments();
  return isMember && group === '(member)' && screen !== undefined && <MemberIntegration />;
}
