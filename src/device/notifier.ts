import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { z } from 'zod';
import {
  NOTIFICATION_TYPES,
  type NotificationPermission,
  type Notifier,
} from '@/shared/lib/services/notifier';

const CHANNEL = 'reminders';

const targetSchema = z.object({
  type: z.enum(NOTIFICATION_TYPES),
  loanId: z.string().nullable().default(null),
  date: z.string().optional(),
});

function permissionOf(status: Notifications.NotificationPermissionsStatus): NotificationPermission {
  const { PROVISIONAL, EPHEMERAL } = Notifications.IosAuthorizationStatus;
  // iOS delivers under these two, yet reports them as undetermined.
  const quietly = status.ios?.status === PROVISIONAL || status.ios?.status === EPHEMERAL;
  if (status.granted || quietly) return 'granted';
  return status.status === Notifications.PermissionStatus.DENIED ? 'denied' : 'undetermined';
}

/** Android 13 shows no permission prompt until a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Quitanza',
    importance: Notifications.AndroidImportance.DEFAULT,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
  });
}

export function createNotifier(): Notifier {
  const followed = new Set<string>();
  let known: NotificationPermission | undefined;

  async function check(ask: () => Promise<Notifications.NotificationPermissionsStatus>) {
    await createChannel();
    return (known = permissionOf(await ask()));
  }
  const permission = () => check(Notifications.getPermissionsAsync);

  // Without a handler, nothing shows while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    // iOS keeps only the last 64. Android throws at 500 alarms, which libraries use too.
    capacity: Platform.OS === 'ios' ? 64 : 450,
    permission,
    requestPermission: () => check(Notifications.requestPermissionsAsync),
    openSystemSettings: () => Linking.openSettings(),

    async schedule({ type, loanId, date, fireAt, title, body }) {
      if ((known ?? (await permission())) !== 'granted') return undefined;
      return Notifications.scheduleNotificationAsync({
        identifier: [type, loanId, date].join('.'),
        content: { title, body, sound: true, data: loanId ? { type, loanId, date } : { type } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: CHANNEL,
        },
      });
    },

    cancel: Notifications.cancelScheduledNotificationAsync,
    cancelAllPending: Notifications.cancelAllScheduledNotificationsAsync,
    dismissAllDelivered: Notifications.dismissAllNotificationsAsync,

    async cancelAllForLoan(loanId) {
      for (const {
        identifier,
        content,
      } of await Notifications.getAllScheduledNotificationsAsync()) {
        if (content.data?.loanId === loanId)
          await Notifications.cancelScheduledNotificationAsync(identifier);
      }
      for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
        if (request.content.data?.loanId === loanId)
          await Notifications.dismissNotificationAsync(request.identifier);
      }
    },

    onTap(listener) {
      // The tap that launches the app can come both as the last response and as an event.
      const follow = (response: Notifications.NotificationResponse | null) => {
        const request = response?.notification.request;
        if (!request || followed.has(request.identifier)) return;
        followed.add(request.identifier);
        Notifications.clearLastNotificationResponse();
        const target = targetSchema.safeParse(request.content.data);
        if (target.success) listener(target.data);
      };
      const subscription = Notifications.addNotificationResponseReceivedListener(follow);
      follow(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
