import { applyMove } from '../rules/live/moves';
import { client } from './client';

// The server says something at least every five seconds.
const SILENCE_MS = 12_000;
const RECONNECT_MS = { first: 500, longest: 5000 };

/**
 * Keeps one socket open, and passes on its messages with each move made into a whole board. Each
 * failure is passed on as `missed`, so screens stay right even where sockets cannot pass.
 * `firstReadAt` lets the server say whether anything has changed since the app's first answers.
 */
export function openLiveSocket(onMessage, { token, firstReadAt }) {
  let socket;
  let timer;
  let failures = 0;

  function hangUp() {
    clearTimeout(timer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function tryAgain() {
    hangUp();
    const wait = Math.min(RECONNECT_MS.first * 2 ** failures, RECONNECT_MS.longest);
    failures += 1;
    // At random, so that a restarted server does not meet every app in the same instant.
    timer = setTimeout(connect, wait * (0.5 + Math.random()));
    onMessage({ missed: true });
  }

  function awaitWord() {
    clearTimeout(timer);
    timer = setTimeout(tryAgain, SILENCE_MS);
  }

  function connect() {
    let board = null;
    socket = new WebSocket(`${client.defaults.baseURL.replace(/^http/, 'ws')}/live`);
    socket.onopen = () =>
      socket.send(JSON.stringify({ token, sinceMs: Math.abs(Date.now() - firstReadAt) }));
    // A close follows every error.
    socket.onerror = () => {};
    socket.onclose = tryAgain;
    socket.onmessage = ({ data }) => {
      const message = JSON.parse(data);
      const fresh = message.move ? applyMove(board, message.move) : message.board;
      board = fresh ?? board;
      if (message.move) failures = 0;
      awaitWord();
      onMessage({ ...message, board: fresh });
    };
    awaitWord();
  }

  connect();
  return hangUp;
}
