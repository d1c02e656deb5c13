// Local notifications only. The push functions of expo-notifications throw in Expo Go on Android.
import * as Notifications from 'expo-notifications';
import type { Reminder } from '../../domain/reminders/planReminders';

export type NotificationPermission = 'granted' | 'askable' | 'blocked';

const CHANNEL_ID = 'reminders';

let lastUpdate: Promise<unknown> = Promise.resolve();

/** Android 13 shows its permission prompt only once a channel exists. iOS ignores this call. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export async function getNotificationPermission(): Promise<NotificationPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
}

export async function requestNotificationPermission(): Promise<boolean> {
  await createChannel();
  return (await Notifications.requestPermissionsAsync()).granted;
}

function isRequestFor(
  reminder: Reminder,
  { identifier, content }: Notifications.NotificationRequest,
): boolean {
  return (
    identifier === reminder.id && content.title === reminder.title && content.body === reminder.body
  );
}

async function updateSchedule(reminders: readonly Reminder[]): Promise<void> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  const stale = requests.filter(
    (request) => !reminders.some((each) => isRequestFor(each, request)),
  );
  const missing = reminders.filter(
    (each) => !requests.some((request) => isRequestFor(each, request)),
  );
  for (const { identifier } of stale)
    await Notifications.cancelScheduledNotificationAsync(identifier);
  if (missing.length > 0) await createChannel();
  for (const { id, applicationId, time, title, body } of missing) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { applicationId } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: time,
        channelId: CHANNEL_ID,
      },
    });
  }
}

/** Makes `reminders` the only scheduled notifications. Calls run in order, so the last one wins. */
export function scheduleReminders(reminders: readonly Reminder[]): Promise<void> {
  const update = lastUpdate.then(() => updateSchedule(reminders));
  lastUpdate = update.catch(() => undefined);
  return update;
}

/** Removes scheduled reminders, and those already shown. */
export async function eraseReminders(): Promise<void> {
  await scheduleReminders([]);
  await Notifications.dismissAllNotificationsAsync();
  Notifications.clearLastNotificationResponse();
}

/** Calls `onOpen` for each tapped reminder, the one that started the app included. */
export function watchOpenedReminders(onOpen: (applicationId: string) => void): () => void {
  // Without a handler, a notification that is due while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });
  const handleResponse = (response: Notifications.NotificationResponse | null): void => {
    const applicationId = response?.notification.request.content.data?.applicationId;
    if (typeof applicationId !== 'string') return;
    Notifications.clearLastNotificationResponse();
    onOpen(applicationId);
  };
  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}
