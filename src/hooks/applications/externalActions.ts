// Actions that open another app: the browser, mail client, dialer or calendar.
import { Linking } from 'react-native';
import { buildCalendarEvent } from '../../domain/applications/calendarEvent';
import type { NextStep } from '../../domain/applications/nextSteps';
import { addCalendarEvent } from '../../services/device/calendar';
import { isWebLink } from '../../utils/links';
import { notify } from '../feedback';

/** Opens a `uri` built by the app, such as `mailto:`. Use `openWebLink` for user input. */
export function openUri(uri: string): void {
  Linking.openURL(uri).catch(() => notify('No app on this device can open that.'));
}

export function openWebLink(link: string): void {
  if (isWebLink(link)) openUri(link);
  else notify('Only web links can be opened.');
}

export function notifyPermissionDenied(message: string): void {
  notify(message, { label: 'Open Settings', onPress: () => void Linking.openSettings() });
}

export async function addToCalendar(step: NextStep): Promise<void> {
  try {
    if ((await addCalendarEvent(buildCalendarEvent(step))) === 'denied')
      notifyPermissionDenied('Allow Meritfolio to use your calendar in Settings.');
  } catch {
    notify('This could not be added to your calendar.', {
      label: 'Try again',
      onPress: () => void addToCalendar(step),
    });
  }
}
