// The open sockets of signed-in apps. docs/live-updates.md describes their messages.

import { LRUCache } from 'lru-cache';
import { boardOf } from '../../../rules/live/board.js';
import { moveBetween } from '../../../rules/live/moves.js';
import { createChangeTeller } from './changeTeller.js';

export const LIVE_LIMITS = { socketsPerAccount: 20, unreadBytes: 64 * 1024 };
export const CLOSE = { signInRequired: 4401, tooManySockets: 4429, tryAgainLater: 1013 };

const QUIET_MS = 4000;
const DRIFT_MS = 60_000;
// For how long it is remembered that a user had a change, and the time allowed for a message's way.
const RECALL = { ms: 30_000, marginMs: 5000, users: 200_000 };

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
  const teller = createChangeTeller((listener, changed) => send(listener, asMessage({ changed })));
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
    teller.tellNow(listener, ['Drifting']);
    return checkToken(listener);
  }

  function remove(listener) {
    clearTimeout(listener.minute);
    teller.drop(listener);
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

      const listener = { socket, userId, token };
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
      teller.tellSoon(listenersOf(ids), topics, urgent);
    },

    /** Closes the sockets whose tokens are no longer good. */
    checkTokens: (ids) => listenersOf(ids).forEach(checkToken),

    close: () => clearInterval(quiet),
  };
}
