export * from '../ledger/bookEntry.js';
