import { Platform } from 'react-native';

const IOS_PENDING_LIMIT = 64;
const ANDROID_ALARM_LIMIT = 500;

export const IosAuthorizationStatus = { PROVISIONAL: 3, EPHEMERAL: 4 };
export const PermissionStatus = { DENIED: 'denied' };
export const AndroidImportance = { DEFAULT: 5 };
export const AndroidNotificationVisibility = { PRIVATE: 2 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

const createState = () => ({
  permission: { granted: false, status: 'undetermined' },
  channel: undefined,
  handler: undefined,
  pending: [],
  delivered: [],
  lastResponse: null,
  responseListener: undefined,
});

/** The state of the operating system's notification service. */
export const notificationState = createState();
export const resetNotificationState = () => void Object.assign(notificationState, createState());

export const getPermissionsAsync = async () => notificationState.permission;

export async function requestPermissionsAsync() {
  // Android 13 shows no prompt until a channel exists.
  if (Platform.OS === 'ios' || notificationState.channel)
    notificationState.permission = { granted: true, status: 'granted' };
  return notificationState.permission;
}

export async function setNotificationChannelAsync(_channelId, channel) {
  notificationState.channel = channel;
}

export function setNotificationHandler(handler) {
  notificationState.handler = handler;
}

export async function scheduleNotificationAsync(request) {
  const { pending } = notificationState;
  if (request.trigger.date <= Date.now()) throw new Error('trigger.date is in the past');
  if (pending.length >= ANDROID_ALARM_LIMIT)
    throw new Error(`Exceeded ${ANDROID_ALARM_LIMIT} alarms`);
  if (Platform.OS === 'ios' && pending.length === IOS_PENDING_LIMIT) pending.shift();
  pending.push(request);
  return request.identifier;
}

export const getAllScheduledNotificationsAsync = async () => notificationState.pending;

export async function cancelScheduledNotificationAsync(identifier) {
  notificationState.pending = notificationState.pending.filter(
    (request) => request.identifier !== identifier,
  );
}

export async function cancelAllScheduledNotificationsAsync() {
  notificationState.pending = [];
}

export const getPresentedNotificationsAsync = async () =>
  notificationState.delivered.map((request) => ({ request }));

export async function dismissNotificationAsync(identifier) {
  notificationState.delivered = notificationState.delivered.filter(
    (request) => request.identifier !== identifier,
  );
}

export async function dismissAllNotificationsAsync() {
  notificationState.delivered = [];
}

export const getLastNotificationResponse = () => notificationState.lastResponse;

export function clearLastNotificationResponse() {
  notificationState.lastResponse = null;
}

export function addNotificationResponseReceivedListener(listener) {
  notificationState.responseListener = listener;
  return { remove: () => (notificationState.responseListener = undefined) };
}
