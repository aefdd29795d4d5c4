const entriesOf = (type, list) => list.map((item) => ({ type, id: item.id, item }));

/** The feed's alerts, which the poll keeps fresh, and then the rest of `older`. */
export function withOlder(items, older) {
  const inFeed = new Set(items.map(({ id }) => id));
  return [...items, ...older.filter(({ id }) => !inFeed.has(id))];
}

/** The rows of one tab of the Alerts screen, newest first. */
export function feedEntries(tab, { items, pending, notices }, older) {
  const alerts = withOlder(items, older);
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
