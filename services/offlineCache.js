import AsyncStorage from '@react-native-async-storage/async-storage';

const FAMILY = 'tamtrade.cache';
// Raise it when a screen comes to need a field that older answers lack.
const VERSION = 2;
const PREFIX = `${FAMILY}.${VERSION}:`;
const MAX_ENTRIES = 60;
// Prices arrive every second; the disk need not hear of each one.
const WRITE_DELAY_MS = 2000;

// Oldest first. Memory answers the reads, and the disk is for the next cold start.
const entries = new Map();
const unwritten = new Set();
let timer = null;

const report = (error) => console.warn('The offline cache is not available', error);
const storedKeys = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(FAMILY));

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

function readEntry([storedKey, text]) {
  try {
    const entry = storedKey.startsWith(PREFIX) && JSON.parse(text);
    return entry.savedAt && entry.data != null ? entry : null;
  } catch {
    return null;
  }
}

/** Drops what another version saved, and what cannot be read. */
async function load() {
  entries.clear();
  const pairs = await AsyncStorage.multiGet(await storedKeys());
  const stored = pairs.map((pair) => ({ key: pair[0], entry: readEntry(pair) }));
  const usable = stored.filter(({ entry }) => entry);
  usable.sort((a, b) => a.entry.savedAt - b.entry.savedAt);
  for (const { key, entry } of usable) entries.set(key.slice(PREFIX.length), entry);
  const unusable = stored.filter(({ entry }) => !entry).map(({ key }) => key);
  if (unusable.length > 0) await AsyncStorage.multiRemove(unusable);
}

export const offlineCache = {
  load: () => load().catch(report),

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
    await storedKeys()
      .then((keys) => keys.length > 0 && AsyncStorage.multiRemove(keys))
      .catch(report);
  },
};
