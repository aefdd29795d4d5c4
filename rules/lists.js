export const sumOf = (items, valueOf = (value) => value) =>
  items.reduce((sum, item) => sum + valueOf(item), 0);

export const mean = (numbers) => sumOf(numbers) / numbers.length;

/** The upper of the two middle values when there is an even number. */
export const median = (numbers) =>
  [...numbers].sort((a, b) => a - b)[Math.floor(numbers.length / 2)];
