// Money is a whole number of satang everywhere inside. Baht exist only at the API and on screen.

export const toSatang = (baht) => Math.round(baht * 100);
export const toBaht = (satang) => satang / 100;

/** floor(a × b ÷ c) for whole numbers of zero or more, exact even past 2^53. */
export function mulDivFloor(a, b, c) {
  const product = a * b;
  if (Number.isSafeInteger(product)) return (product - (product % c)) / c;
  return Number((BigInt(a) * BigInt(b)) / BigInt(c));
}

/** a × b ÷ c, rounded half up. */
export const mulDivRound = (a, b, c) => Math.floor((mulDivFloor(2 * a, b, c) + 1) / 2);

/** "1,234.50": the same in Thai and English. */
export const bahtText = (satang) =>
  toBaht(satang)
    .toFixed(2)
    .replace(/\B(?=(\d{3})+\.)/g, ',');

/** "+฿1,234.50" or "−฿1,234.50": a profit or a loss. */
export const profitText = (satang) => `${satang < 0 ? '−' : '+'}฿${bahtText(Math.abs(satang))}`;

/** "1,200": a count of shares. */
export const countText = (count) => String(count).replace(/\B(?=(\d{3})+$)/g, ',');
