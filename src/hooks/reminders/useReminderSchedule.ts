import { useEffect } from 'react';
import { planReminders } from '../../domain/reminders/planReminders';
import { scheduleReminders } from '../../services/device/notifications';
import { changePreferences } from '../../sync/preferences';
import { useApplications } from '../applications/useApplication';
import { confirm, notify } from '../feedback';
import { useHasOverlay } from '../useOverlayStack';
import { usePreference } from '../usePreference';
import { useNotificationPermission } from './useNotificationPermission';
import { setRemindersEnabled } from './useReminderSetting';

const PERMISSION_QUESTION = {
  title: 'Get reminders on this phone?',
  message:
    'Meritfolio can remind you before interviews, deadlines, follow-ups and offer replies. You can change this under Account.',
  confirmLabel: 'Remind me',
  cancelLabel: 'Not now',
};

/** Keeps the phone's notifications in step with the applications, and asks once for permission. */
export function useReminderSchedule(): void {
  const applications = useApplications().value;
  const [choice] = usePreference('reminders');
  // A new check also replans, which refills the 64 slots and follows a change of time zone.
  const check = useNotificationPermission();
  const hasOverlay = useHasOverlay();

  useEffect(() => {
    if (!applications || check.permission !== 'granted') return;
    scheduleReminders(choice === 'off' ? [] : planReminders(applications, new Date())).catch(() =>
      notify('Your reminders could not be updated.'),
    );
  }, [applications, choice, check]);

  const mayAsk = choice === 'unasked' && check.permission === 'askable' && !hasOverlay;
  useEffect(() => {
    if (!mayAsk || planReminders(applications ?? [], new Date()).length === 0) return;
    changePreferences({ reminders: 'off' });
    void confirm(PERMISSION_QUESTION).then(setRemindersEnabled);
  }, [mayAsk, applications]);
}
