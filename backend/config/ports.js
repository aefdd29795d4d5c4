import { once } from 'node:events';
import net from 'node:net';
import { SetupError } from './SetupError.js';

/** Resolves with the port that `server` got, which is any free one when `port` is 0. */
export async function listen(server, { port, host }) {
  try {
    await once(server.listen({ port, host, backlog: 4096 }), 'listening');
  } catch (cause) {
    const advice =
      cause.code === 'EADDRINUSE'
        ? `Port ${port} is already in use. Stop the program that has it, or set PORT to another.`
        : `Cannot listen on ${host}:${port} (${cause.code}). Check the settings HOST and PORT.`;
    throw new SetupError(advice, { cause });
  }
  return server.address().port;
}

/** Checks that a port is free, or finds a free one, and lets go of it. */
export async function probePort({ port = 0, host = '127.0.0.1' } = {}) {
  const server = net.createServer((socket) => socket.destroy());
  const found = await listen(server, { port, host });
  await once(server.close(), 'close');
  return found;
}
