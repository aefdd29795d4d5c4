import { applyMove } from '../rules/live/moves';
import { client } from './client';

// The server says something at least every five seconds.
const SILENCE_MS = 12_000;
const RECONNECT_MS = { first: 500, longest: 5000 };

/**
 * Keeps one socket open, and passes on its messages with each move made into a whole board. Each
 * attempt ends in `missed` or begins with it, so screens stay right even where sockets cannot pass.
 */
export function openLiveSocket(onMessage, token) {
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
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    // A close follows every error.
    socket.onerror = () => {};
    socket.onclose = tryAgain;
    socket.onmessage = ({ data }) => {
      const message = JSON.parse(data);
      const missed = !board;
      const fresh = message.move ? applyMove(board, message.move) : message.board;
      board = fresh ?? board;
      if (!missed) failures = 0;
      awaitWord();
      onMessage({ missed, board: fresh, changed: message.changed });
    };
    awaitWord();
  }

  connect();
  return hangUp;
}
