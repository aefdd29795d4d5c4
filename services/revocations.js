// Tokens that were signed out of on this device, until the server has heard of it.

import { ask } from './client';
import { unrevokedStore } from './tokenStore';

const owed = new Set();

const report = (error) => console.warn('The keychain is not available', error);
const save = () =>
  (owed.size > 0 ? unrevokedStore.write([...owed].join(' ')) : unrevokedStore.clear()).catch(
    report,
  );

export const revocations = {
  async load() {
    (await unrevokedStore.read())?.split(' ').forEach((token) => owed.add(token));
  },

  add(token) {
    owed.add(token);
    return save();
  },

  areOwed: () => owed.size > 0,

  async send() {
    for (const token of owed) {
      const { error } = await ask({ url: '/auth/signout', method: 'post' }, token);
      if (error && error.status !== 401) return;
      owed.delete(token);
      await save();
    }
  },
};
