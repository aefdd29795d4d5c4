// Rough figures of July–August 2026, where known. docs/market.md credits the source.

// prettier-ignore
export const PRICE_TO_EARNINGS = {
  ADVANC: 19.99, AOT: 51.15, AWC: 13.1, BBL: 8.18, BDMS: 20.52, BEM: 24.8, BH: 21.7,
  BJC: 14.8, COM7: 15.6, CPALL: 13.87, CPF: 12.65, CPN: 14.71, CRC: 20.1, DELTA: 107.95,
  EGCO: 30.9, GPSC: 17.7, GULF: 36.2, HMPRO: 14.4, KBANK: 12.12, KTB: 12.64, KTC: 10.6,
  LH: 12.5, MINT: 18.3, MTC: 9.5, OR: 15.8, OSP: 14.6, PTT: 9.39, PTTEP: 8.58,
  RATCH: 11, SCB: 11.76, SCC: 22.65, SCGP: 26.4, TISCO: 14, TOP: 3.6, TRUE: 24.63,
  TTB: 10.7, TU: 9.5,
};

// prettier-ignore
export const DIVIDEND_YIELD_PCT = {
  ADVANC: 4.85, AOT: 1.21, BBL: 8.66, BDMS: 4.04, CPALL: 3.53, CPF: 3.8, CPN: 3.64,
  DELTA: 0.23, KBANK: 4.74, KTB: 8.26, PTT: 5.15, PTTEP: 6.12, SCB: 7.45, SCC: 2.85,
  TRUE: 4.51,
};
