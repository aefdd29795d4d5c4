import AsyncStorage from '@react-native-async-storage/async-storage';
import { nanoid } from '@reduxjs/toolkit';
import { Platform } from 'react-native';
import { deviceNotifications } from './deviceNotifications';
import i18n from './i18n';

const DEVICE_KEY = 'tamtrade.device';

/**
 * How alerts reach the user. There is no push service: alerts are raised on the device, by the
 * feed's poll, a timer or a test. A notifier with push would keep the first three methods.
 */
export function createLocalNotifier(device) {
  const listeners = new Set();
  const raise = (alert) => listeners.forEach((listener) => listener(alert));

  return {
    /** Resolves to whether notifications may be shown. */
    requestPermission: async () => (await device.requestPermission()) === 'granted',

    /** Resolves to this device's handle, which is the same on every start. */
    async register() {
      await device.prepare(i18n.t('alerts.title'));
      const id = (await AsyncStorage.getItem(DEVICE_KEY)) ?? nanoid();
      await AsyncStorage.setItem(DEVICE_KEY, id);
      return { platform: Platform.OS, id };
    },

    /** Returns a function that stops listening. */
    onAlert(callback) {
      listeners.add(callback);
      return () => listeners.delete(callback);
    },

    raise,

    /** Raises `nextAlert()` every `ms`. Returns a function that stops the timer. */
    raiseEvery(ms, nextAlert) {
      const timer = setInterval(() => raise(nextAlert()), ms);
      return () => clearInterval(timer);
    },

    /**
     * Shows {title, body} as a notification or else `inApp`. With permission denied, an alert stays
     * in the feed, while `own` news, such as the user's order filling, still shows in the app.
     */
    async announce({ own, ...message }, inApp) {
      const permission = await device.permission();
      if (permission === 'denied' && !own) return;
      if (permission !== 'granted' || !(await device.show(message))) inApp(message);
    },

    onOpen: device.onOpen,
  };
}

export const AlertNotifier = createLocalNotifier(deviceNotifications);
