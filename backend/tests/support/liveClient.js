import { once } from 'node:events';
import WebSocket from 'ws';
import { applyMove } from '../../../rules/live/moves.js';
import { eventually } from './eventually.js';

/** Opens /api/live as the app does, and keeps the board and the topics that it has been told. */
export function connectLive(url, token) {
  const socket = new WebSocket(`${url.replace(/^http/, 'ws')}/api/live`);
  const live = {
    socket,
    board: null,
    changed: new Set(),
    closed: once(socket, 'close').then(([code]) => code),
    ready: () => eventually(() => live.board).then(() => live),
    told: (topic) => eventually(() => live.changed.delete(topic)),
    last: (symbol) => live.board.quotes.find((quote) => quote.symbol === symbol).last,
  };
  socket.on('open', () => socket.send(JSON.stringify({ token })));
  socket.on('message', (text) => {
    const { board = live.board, move, changed = [] } = JSON.parse(text);
    live.board = move ? applyMove(board, move) : board;
    changed.forEach((topic) => live.changed.add(topic));
  });
  return live;
}
