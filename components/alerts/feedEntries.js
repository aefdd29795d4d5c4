const entriesOf = (type, list) => list.map((item) => ({ type, id: item.id, item }));

/** The rows of one tab of the Alerts screen, newest first. `older` may overlap the feed's alerts. */
export function feedEntries(tab, { items, pending, notices }, older) {
  const inFeed = new Set(items.map(({ id }) => id));
  const alerts = [...items, ...older.filter(({ id }) => !inFeed.has(id))];
  if (tab === 'trades') return entriesOf('alert', alerts);
  if (tab === 'pending') return entriesOf('pending', pending);
  if (tab === 'notices') return entriesOf('notice', notices);

  const kept = alerts.filter(({ status }) => status !== 'dismissed');
  return [
    ...entriesOf('notice', notices),
    ...entriesOf('pending', pending),
    ...entriesOf('alert', kept),
  ].sort((a, b) => Date.parse(b.item.createdAt) - Date.parse(a.item.createdAt));
}
