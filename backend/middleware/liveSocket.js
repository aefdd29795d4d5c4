import { WebSocketServer } from 'ws';
import { z } from 'zod';
import { CLOSE, createListeners } from '../services/live/listeners.js';

const SIGN_IN_WITHIN_MS = 10_000;
const hello = z.object({ token: z.string(), sinceMs: z.number().optional() });

function readHello(message) {
  try {
    return hello.parse(JSON.parse(message));
  } catch {
    return { token: '' };
  }
}

/**
 * Serves /api/live, and returns its listeners. The token is the first message: a browser cannot put
 * it in a header, and an address would leave it in proxies' logs.
 */
export function serveLive(server, ctx, authenticate) {
  const sockets = new WebSocketServer({ noServer: true, path: '/api/live', maxPayload: 2048 });
  const listeners = createListeners(ctx, authenticate);

  async function signIn(socket, said) {
    const user = await authenticate(said.token);
    if (socket.readyState !== socket.OPEN) return;
    if (!user) socket.close(CLOSE.signInRequired);
    else if (!ctx.market.isReady()) socket.close(CLOSE.tryAgainLater);
    else {
      listeners.add(socket, user.id, said);
      // A revocation that came during the first check had no socket to close.
      listeners.checkTokens([user.id]);
    }
  }

  function welcome(socket) {
    const deadline = setTimeout(() => socket.terminate(), SIGN_IN_WITHIN_MS);
    socket.on('error', (err) => ctx.log.debug({ err }, 'A socket broke'));
    socket.once('close', () => clearTimeout(deadline));
    socket.once('message', (message) => {
      clearTimeout(deadline);
      // An app has nothing more to say.
      socket.on('message', () => socket.terminate());
      signIn(socket, readHello(message)).catch(() => socket.close(CLOSE.tryAgainLater));
    });
  }

  server.on('upgrade', (request, stream, head) =>
    sockets.handleUpgrade(request, stream, head, welcome),
  );

  return {
    ...listeners,
    close() {
      listeners.close();
      sockets.close();
      sockets.clients.forEach((socket) => socket.terminate());
    },
  };
}
