import { Platform } from 'react-native';
import { createNotifier } from '@/device/notifier';
import {
  AndroidNotificationVisibility,
  IosAuthorizationStatus,
  notificationState,
  resetNotificationState,
} from '../../support/fakes/expoNotifications';

jest.mock('expo-notifications', () => jest.requireActual('../../support/fakes/expoNotifications'));

const createRequest = (loanId: string) => ({
  type: 'due',
  loanId,
  date: '2099-01-15',
  fireAt: new Date('2099-01-12'),
  title: 'Title',
  body: 'Body',
});

async function createGrantedNotifier(platform = 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
  const notifier = createNotifier();
  await notifier.requestPermission();
  return notifier;
}

beforeEach(resetNotificationState);

test('creates the Android channel before the permission prompt', async () => {
  expect(await (await createGrantedNotifier('android')).permission()).toBe('granted');
});

test('makes the Android channel private on the lock screen', async () => {
  await createGrantedNotifier('android');
  expect(notificationState.channel.lockscreenVisibility).toBe(
    AndroidNotificationVisibility.PRIVATE,
  );
});

test('treats provisional iOS authorization as granted', async () => {
  notificationState.permission.ios = { status: IosAuthorizationStatus.PROVISIONAL };
  expect(await createNotifier().permission()).toBe('granted');
});

test('schedules nothing when permission is denied', async () => {
  notificationState.permission.status = 'denied';
  expect(await createNotifier().schedule(createRequest('flat'))).toBeUndefined();
});

test.each(['ios', 'android'])(
  '%s retains as many notifications as the capacity',
  async (platform) => {
    const notifier = await createGrantedNotifier(platform);
    for (let index = 0; index < notifier.capacity; index++)
      await notifier.schedule(createRequest(`loan-${index}`));
    expect(notificationState.pending).toHaveLength(notifier.capacity);
  },
);

test('shows notifications in the foreground', async () => {
  createNotifier();
  expect(await notificationState.handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
  });
});

test.each(['pending', 'delivered'])(
  "cancelAllForLoan removes only that loan's %s notifications",
  async (list) => {
    const notifier = await createGrantedNotifier();
    for (const loanId of ['flat', 'car']) await notifier.schedule(createRequest(loanId));
    notificationState.delivered = [...notificationState.pending];

    await notifier.cancelAllForLoan('flat');
    expect(notificationState[list].map(({ content }) => content.data.loanId)).toEqual(['car']);
  },
);

test('reports a cold-start tap once when it arrives twice', () => {
  const data = { type: 'due', loanId: 'flat' };
  const response = { notification: { request: { identifier: 'id', content: { data } } } };
  const listener = jest.fn();
  notificationState.lastResponse = response;

  createNotifier().onTap(listener);
  notificationState.responseListener(response);
  expect(listener.mock.calls).toEqual([[data]]);
});
