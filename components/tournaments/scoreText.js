/** A score in its metric's unit. `format` is from `useFormat`. */
export default function scoreText(format, metric, score) {
  if (metric === 'nav') return format.bahtShort(Math.round(score));
  return metric === 'winRate' ? format.percent(score) : format.price(score);
}
