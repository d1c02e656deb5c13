// Actions that open another app: the browser, mail client, dialer or calendar.
import { Linking } from 'react-native';
import type { NextStep } from '../../domain/applications/nextSteps';
import { exportFile } from '../../services/files/exportFile';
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

export async function addToCalendar(step: NextStep): Promise<void> {
  try {
    const { buildCalendarFile } = await import('../../domain/applications/calendarFile');
    await exportFile(buildCalendarFile(step));
  } catch {
    notify('The calendar file could not be made.', {
      label: 'Try again',
      onPress: () => void addToCalendar(step),
    });
  }
}
