// A line is one entry of a feed, ready to send: {view, digest}.

import { hash } from 'node:crypto';
import { FEED_LISTS } from '../../../rules/copying/limits.js';

const digestOf = (content) => hash('sha1', JSON.stringify(content), 'base64url').slice(0, 12);

const forLists = (valueOf) => Object.fromEntries(FEED_LISTS.map((list) => [list, valueOf(list)]));

/** `steady` is the same entry without anything that depends on live prices. */
export const lineOf = (view, steady = view) => ({ view, digest: digestOf(steady) });

/** `lines` is {items, pending, notices}. Returns {digests, cursor}. */
export function digestLines(lines) {
  const digests = forLists((list) => lines[list].map(({ digest }) => digest));
  return { digests, cursor: digestOf(digests) };
}

/**
 * The lists of an answer, or null if a line lacks its view. An entry that the outline `shown` has
 * too is sent as its position there, which spares mobile data.
 */
export function entriesOf(lines, shown) {
  const entries = forLists((list) =>
    lines[list].map(({ view, digest }) => {
      const position = shown ? shown.digests[list].indexOf(digest) : -1;
      return position < 0 ? view : position;
    }),
  );
  return FEED_LISTS.some((list) => entries[list].includes(null)) ? null : entries;
}
