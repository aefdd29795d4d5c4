import { gzipSync } from 'node:zlib';

const WORTH_COMPRESSING = 1024;

// Ready answers such as the quotes go to every user for a whole tick, so each is compressed once.
const compressed = new WeakMap();

function gzipOnce(bytes) {
  if (!compressed.has(bytes)) compressed.set(bytes, gzipSync(bytes, { level: 4 }));
  return compressed.get(bytes);
}

/** Sends an answer as JSON. A Buffer is JSON already. */
export function sendJson(request, response, status, answer) {
  let bytes = Buffer.isBuffer(answer) ? answer : Buffer.from(JSON.stringify(answer));
  if (bytes.length >= WORTH_COMPRESSING) {
    response.vary('Accept-Encoding');
    if (request.headers['accept-encoding'] && request.acceptsEncodings('gzip')) {
      response.setHeader('Content-Encoding', 'gzip');
      bytes = gzipOnce(bytes);
    }
  }
  response.statusCode = status;
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.setHeader('Content-Length', bytes.length);
  response.setHeader('Cache-Control', 'no-store');
  response.end(bytes);
}
