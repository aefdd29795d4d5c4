import AsyncStorage from '@react-native-async-storage/async-storage';
import { offlineCache } from './offlineCache';

beforeEach(async () => {
  jest.useFakeTimers();
  await offlineCache.clear();
});

afterEach(() => jest.useRealTimers());

test('the newest answer is the one that a cold start finds', async () => {
  offlineCache.write('/portfolio', { cash: 1 });
  offlineCache.write('/portfolio', { cash: 2 });
  await jest.runOnlyPendingTimersAsync();
  await offlineCache.load();
  expect(offlineCache.read('/portfolio').data).toEqual({ cash: 2 });
});

test('it stays bounded, dropping what was refreshed longest ago', async () => {
  for (let page = 0; page < 200; page += 1) {
    offlineCache.write(`/orders/${page}`, page);
    offlineCache.write('/profile', 'kept');
    await jest.runOnlyPendingTimersAsync();
  }
  expect(await AsyncStorage.getAllKeys()).toHaveLength(60);
  expect(offlineCache.read('/orders/0')).toBeUndefined();
  expect(offlineCache.read('/profile').data).toBe('kept');
});

test('clearing it also drops what was about to be written', async () => {
  offlineCache.write('/portfolio', { cash: 1 });
  await offlineCache.clear();
  await jest.runOnlyPendingTimersAsync();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
