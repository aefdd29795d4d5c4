import AsyncStorage from '@react-native-async-storage/async-storage';

const PREFIX = 'tamtrade.cache:';
const MAX_ENTRIES = 60;
// Prices arrive every second; the disk need not hear of each one.
const WRITE_DELAY_MS = 2000;

// Oldest first. Memory answers the reads, and the disk is for the next cold start.
const entries = new Map();
const unwritten = new Set();
let timer = null;

const report = (error) => console.warn('The offline cache could not be saved', error);
const storedKeys = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));

function flush() {
  const kept = [...unwritten].filter((key) => entries.has(key));
  const dropped = [...unwritten].filter((key) => !entries.has(key));
  unwritten.clear();
  timer = null;
  if (dropped.length > 0)
    AsyncStorage.multiRemove(dropped.map((key) => PREFIX + key)).catch(report);
  if (kept.length === 0) return;
  const pairs = kept.map((key) => [PREFIX + key, JSON.stringify(entries.get(key))]);
  AsyncStorage.multiSet(pairs).catch(report);
}

export const offlineCache = {
  async load() {
    const pairs = await AsyncStorage.multiGet(await storedKeys());
    const stored = pairs.map(([key, text]) => [key.slice(PREFIX.length), JSON.parse(text)]);
    stored.sort(([, a], [, b]) => a.savedAt - b.savedAt);
    entries.clear();
    for (const [key, entry] of stored) entries.set(key, entry);
  },

  /** {data, savedAt}, or undefined. */
  read: (key) => entries.get(key),

  write(key, data) {
    entries.delete(key);
    entries.set(key, { data, savedAt: Date.now() });
    unwritten.add(key);
    if (entries.size > MAX_ENTRIES) {
      const [oldest] = entries.keys();
      entries.delete(oldest);
      unwritten.add(oldest);
    }
    timer ??= setTimeout(flush, WRITE_DELAY_MS);
  },

  async clear() {
    clearTimeout(timer);
    timer = null;
    entries.clear();
    unwritten.clear();
    await AsyncStorage.multiRemove(await storedKeys());
  },
};
