import accounts from '../handlers/accounts.js';
import lifecycle from '../handlers/lifecycle.js';

export default {
  open: () => ({ accounts: new Map(), tokens: new Map(), profiles: new Map() }),
  handlers: { ...accounts, ...lifecycle },
};
