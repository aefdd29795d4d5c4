/** The daily NAVs as chart points, ending on the live NAV. A first day starts from its opening. */
export function navPoints(days, { nav, dayChange }) {
  const points = days.map((day) => ({ x: Date.parse(day.date), y: day.nav }));
  const today = points.pop();
  if (!today) return [];
  if (points.length === 0) points.push({ x: today.x - 1, y: nav - dayChange });
  return [...points, { x: today.x, y: nav }];
}
