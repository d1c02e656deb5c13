import type { CalendarEvent } from '../../domain/applications/calendarEvent';
// Not a lazy import, so that it works offline.
import { buildCalendarFile } from '../../domain/applications/calendarFile';
import { exportFile } from '../files/exportFile';

export async function addCalendarEvent(event: CalendarEvent): Promise<'opened' | 'denied'> {
  await exportFile(buildCalendarFile(event), 'device');
  return 'opened';
}
