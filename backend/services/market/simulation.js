export * from '../../../rules/market/simulation.js';
