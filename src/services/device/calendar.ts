// The package's root export has no implementation in Expo Go.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import type { CalendarEvent } from '../../domain/applications/calendarEvent';
import { getMidday } from '../../utils/days';

/** From this version, as on Android, the system's event form needs no permission. */
const IOS_VERSION_WITHOUT_PERMISSION = 17;

/** Opens the calendar's own form for a new event. Android does not report whether it was saved. */
export async function addCalendarEvent(event: CalendarEvent): Promise<'opened' | 'denied'> {
  const needsPermission =
    Platform.OS === 'ios' && parseInt(Platform.Version) < IOS_VERSION_WITHOUT_PERMISSION;
  if (needsPermission && !(await requestCalendarPermissionsAsync()).granted) return 'denied';

  const { title, day, interval, location, url } = event;
  // Calendars take an all-day event's day in local time or in UTC.
  const midday = getMidday(day);
  await createEventInCalendarAsync({
    title,
    location,
    allDay: !interval,
    startDate: interval?.start ?? midday,
    endDate: interval?.end ?? midday,
    // Android has no field for a link.
    notes: url,
  });
  return 'opened';
}
