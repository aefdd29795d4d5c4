const isRecord = (value) => value !== null && typeof value === 'object' && !(value instanceof Date);

/** Compares plain data in depth. A missing value, `undefined` and `null` are the same. */
export function sameData(a, b) {
  if (!isRecord(a) || !isRecord(b)) return (a?.valueOf() ?? null) === (b?.valueOf() ?? null);
  return Object.keys({ ...a, ...b }).every((name) => sameData(a[name], b[name]));
}

/** What an edit has to send: the fields that differ, with null for one that was cleared. */
export const changedFields = (before, after) =>
  Object.fromEntries(
    Object.keys({ ...before, ...after })
      .filter((name) => !sameData(before[name], after[name]))
      .map((name) => [name, after[name] ?? null]),
  );
