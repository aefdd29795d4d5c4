const openListeners = new Set();

// Safari on an iPhone has no `Notification` until the app is added to the home screen, and
// over plain HTTP a browser reports `denied` though nobody was asked.
const statusOf = (permission = 'default') =>
  permission === 'default' || !window.isSecureContext ? 'undetermined' : permission;

export const deviceNotifications = {
  permission: async () => statusOf(window.Notification?.permission),
  requestPermission: async () => statusOf(await window.Notification?.requestPermission()),
  prepare: async () => undefined,

  /** Only for a window that is beside the one in use. In front, the app's own toast is enough. */
  async show({ title, body }) {
    if (document.hasFocus()) return false;
    new window.Notification(title, { body }).onclick = () => {
      window.focus();
      openListeners.forEach((listener) => listener());
    };
    return true;
  },

  onOpen(callback) {
    openListeners.add(callback);
    return () => openListeners.delete(callback);
  },
};
