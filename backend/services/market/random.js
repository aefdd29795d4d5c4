export * from '../../../rules/market/random.js';
