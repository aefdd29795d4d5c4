import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';

const CHANNEL = 'alerts';

// Without a handler, a notification raised while the app is open would not be shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

// Android 13 reports `denied` before anyone has been asked.
const statusOf = ({ status, canAskAgain }) =>
  status === 'denied' && canAskAgain ? 'undetermined' : status;

/** The phone's own notifications, raised locally. A permission is granted, denied or undetermined. */
export const deviceNotifications = {
  permission: async () => statusOf(await Notifications.getPermissionsAsync()),
  requestPermission: async () => (await Notifications.requestPermissionsAsync()).status,

  // Android asks for permission only once a channel exists. Expo Go refuses to make one, and shows
  // notifications on a channel of its own.
  async prepare(name) {
    if (isRunningInExpoGo()) return;
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    });
  },

  async show({ title, body }) {
    const trigger = { channelId: CHANNEL };
    await Notifications.scheduleNotificationAsync({ content: { title, body }, trigger });
    return true;
  },

  onOpen(callback) {
    const subscription = Notifications.addNotificationResponseReceivedListener(() => callback());
    return () => subscription.remove();
  },
};
