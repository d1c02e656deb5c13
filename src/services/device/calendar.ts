// The package's root export has no implementation in Expo Go.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { parseISO } from 'date-fns/parseISO';
import { Platform } from 'react-native';
import type { CalendarEvent } from '../../domain/applications/calendarEvent';

/** From this version, as on Android, the system's event form needs no permission. */
const IOS_VERSION_WITHOUT_PERMISSION = 17;

/** Opens the calendar's own form for a new event. Android does not report whether it was saved. */
export async function addCalendarEvent(event: CalendarEvent): Promise<'opened' | 'denied'> {
  const needsPermission =
    Platform.OS === 'ios' && parseInt(Platform.Version) < IOS_VERSION_WITHOUT_PERMISSION;
  if (needsPermission && !(await requestCalendarPermissionsAsync()).granted) return 'denied';

  const { title, day, interval, location, url } = event;
  // Calendars take an all-day event's day in local time or in UTC. At local noon the two agree.
  const noon = parseISO(`${day}T12:00`);
  await createEventInCalendarAsync({
    title,
    location,
    allDay: !interval,
    startDate: interval?.start ?? noon,
    endDate: interval?.end ?? noon,
    // Android has no field for a link.
    notes: url,
  });
  return 'opened';
}
