export * from '../../../rules/market/sample.js';
