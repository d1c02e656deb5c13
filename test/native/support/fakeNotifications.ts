// The part of expo-notifications that the app uses, written from its types. It ships no mock.
import type { NotificationRequest, NotificationResponse } from 'expo-notifications';

type Permission = 'granted' | 'undetermined' | 'denied';

const createDevice = () => ({
  permission: 'granted' as Permission,
  /** What the user answers when the system asks. */
  promptAnswer: 'granted' as Permission,
  scheduled: new Map<string, NotificationRequest>(),
  lastResponse: null as NotificationResponse | null,
});

export const device = createDevice();
export const resetDevice = () => Object.assign(device, createDevice());

const responseListeners = new Set<(response: NotificationResponse) => void>();

export function tapNotification(request: Pick<NotificationRequest, 'content'>) {
  device.lastResponse = { notification: { request } };
  for (const listener of responseListeners) listener(device.lastResponse);
}

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };
export const setNotificationChannelAsync = jest.fn();
export const setNotificationHandler = jest.fn();
export const dismissAllNotificationsAsync = jest.fn();

export const getPermissionsAsync = async () => ({
  granted: device.permission === 'granted',
  canAskAgain: device.permission !== 'denied',
});

export async function requestPermissionsAsync() {
  if (device.permission === 'undetermined') device.permission = device.promptAnswer;
  return getPermissionsAsync();
}

export const getAllScheduledNotificationsAsync = async () => [...device.scheduled.values()];
export const cancelScheduledNotificationAsync = async (id: string) => device.scheduled.delete(id);
export const scheduleNotificationAsync = async (request: NotificationRequest) =>
  device.scheduled.set(request.identifier, request);

export const getLastNotificationResponse = () => device.lastResponse;
export const clearLastNotificationResponse = () => (device.lastResponse = null);

export function addNotificationResponseReceivedListener(
  listener: (response: NotificationResponse) => void,
) {
  responseListeners.add(listener);
  return { remove: () => responseListeners.delete(listener) };
}
