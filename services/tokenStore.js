import * as SecureStore from 'expo-secure-store';

const secret = (key) => ({
  read: () => SecureStore.getItemAsync(key),
  write: (text) => SecureStore.setItemAsync(key, text),
  clear: () => SecureStore.deleteItemAsync(key),
});

export const tokenStore = secret('tamtrade.token');
export const unrevokedStore = secret('tamtrade.unrevoked');
