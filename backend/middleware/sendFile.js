import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

/** Streams text, or an iterable of it, as the download that a route's `answers` describes. */
export async function sendFile(response, { type, filename }, content) {
  response.attachment(filename).type(type).setHeader('Cache-Control', 'no-store');
  try {
    await pipeline(Readable.from(content), response);
  } catch (error) {
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  }
}
