// A browser has no keychain.
const secret = (key) => ({
  read: async () => localStorage.getItem(key),
  write: async (text) => localStorage.setItem(key, text),
  clear: async () => localStorage.removeItem(key),
});

export const tokenStore = secret('tamtrade.token');
export const unrevokedStore = secret('tamtrade.unrevoked');
