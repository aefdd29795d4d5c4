// The open sockets of signed-in apps. docs/live-updates.md describes their messages.

import { LRUCache } from 'lru-cache';
import { boardOf } from '../../../rules/live/board.js';
import { moveBetween } from '../../../rules/live/moves.js';

export const LIVE_LIMITS = { socketsPerAccount: 20, unreadBytes: 64 * 1024 };
export const CLOSE = { signInRequired: 4401, tooManySockets: 4429, tryAgainLater: 1013 };

const QUIET_MS = 4000;
const DRIFT_MS = 60_000;
// One change is told as several facts, and should cost the app one round of requests. What is not
// urgent waits longer than a tick, so that a copy's order and its fill are told together.
const GATHER_MS = { urgent: 30, usual: 1500 };
// For how long it is remembered that a user had a change, and the time allowed for a message's way.
const RECALL = { ms: 30_000, marginMs: 5000, users: 200_000 };
// Each app answers word of a change with requests, so a crowd is told one after another.
const MS_PER_LISTENER = 2;

const asMessage = (content) => Buffer.from(JSON.stringify(content));

function send({ socket }, message) {
  // Nothing is queued for a reader that falls behind. It starts afresh when it reconnects.
  if (socket.bufferedAmount > LIVE_LIMITS.unreadBytes) socket.terminate();
  else socket.send(message, { binary: false });
}

export function createListeners({ market }, authenticate) {
  const all = new Set();
  const byUser = new Map();
  // What every listener holds, and so what the next move starts from.
  let sent = null;
  const changedAt = new LRUCache({ max: RECALL.users });
  let allChangedAt = performance.now();
  const quiet = setInterval(sendBoard, QUIET_MS).unref();

  const listenersOf = (ids) => (ids ? ids.flatMap((id) => byUser.get(id) ?? []) : [...all]);
  const wholeBoard = () => (sent.message ??= asMessage({ board: sent.board }));

  function mayHaveChanged(userId, sinceMs) {
    const from = performance.now() - sinceMs - RECALL.marginMs;
    return sinceMs > RECALL.ms || Math.max(allChangedAt, changedAt.get(userId) ?? 0) >= from;
  }

  function sendBoard() {
    quiet.refresh();
    if (all.size === 0) return;
    const board = boardOf(market);
    const move = moveBetween(sent.board, board);
    sent = { board };
    const message = move ? asMessage({ move }) : wholeBoard();
    for (const listener of all) send(listener, message);
  }

  function sendChanged(listener) {
    if (listener.changed.size > 0) send(listener, asMessage({ changed: [...listener.changed] }));
    listener.changed.clear();
    listener.dueAt = Infinity;
  }

  function tellOne(listener, topics, waitMs) {
    topics.forEach((topic) => listener.changed.add(topic));
    const dueAt = performance.now() + waitMs;
    if (dueAt >= listener.dueAt) return;
    clearTimeout(listener.gathering);
    Object.assign(listener, { dueAt, gathering: setTimeout(sendChanged, waitMs, listener) });
  }

  async function checkToken({ socket, token }) {
    try {
      if (!(await authenticate(token))) socket.close(CLOSE.signInRequired);
    } catch {
      socket.close(CLOSE.tryAgainLater);
    }
  }

  function everyMinute(listener) {
    if (listener.awaitsPong) return listener.socket.terminate();
    listener.awaitsPong = true;
    listener.socket.ping();
    listener.minute = setTimeout(everyMinute, DRIFT_MS, listener);
    tellOne(listener, ['Drifting'], 0);
    return checkToken(listener);
  }

  function remove(listener) {
    clearTimeout(listener.minute);
    clearTimeout(listener.gathering);
    all.delete(listener);
    const left = byUser.get(listener.userId).filter((other) => other !== listener);
    if (left.length > 0) byUser.set(listener.userId, left);
    else byUser.delete(listener.userId);
  }

  return {
    /** `sinceMs` is the age of the oldest answer that the app holds. */
    add(socket, userId, { token, sinceMs = Infinity }) {
      const others = byUser.get(userId) ?? [];
      if (others.length >= LIVE_LIMITS.socketsPerAccount) return socket.close(CLOSE.tooManySockets);
      if (all.size === 0) sent = { board: boardOf(market) };

      const listener = { socket, userId, token, changed: new Set(), dueAt: Infinity };
      // Apps that connect together, as after a restart, should not keep asking together.
      listener.minute = setTimeout(everyMinute, DRIFT_MS * Math.random(), listener);
      all.add(listener);
      byUser.set(userId, [...others, listener]);
      socket.on('pong', () => (listener.awaitsPong = false));
      socket.once('close', () => remove(listener));
      if (mayHaveChanged(userId, sinceMs)) send(listener, asMessage({ missed: true }));
      return send(listener, wholeBoard());
    },

    sendBoard,

    /** Says that these topics have changed: to the users with these ids, or else to everyone. */
    tell(topics, { ids, urgent } = {}) {
      const now = performance.now();
      if (ids) ids.forEach((id) => changedAt.set(id, now));
      else allChangedAt = now;
      const waitMs = urgent ? GATHER_MS.urgent : GATHER_MS.usual;
      listenersOf(ids).forEach((listener, place) =>
        tellOne(listener, topics, waitMs + place * MS_PER_LISTENER),
      );
    },

    /** Closes the sockets whose tokens are no longer good. */
    checkTokens: (ids) => listenersOf(ids).forEach(checkToken),

    close: () => clearInterval(quiet),
  };
}
