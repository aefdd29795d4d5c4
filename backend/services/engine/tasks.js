export * from '../ledger/tasks.js';
