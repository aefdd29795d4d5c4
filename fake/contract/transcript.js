const METHODS = ['get', 'post', 'patch', 'put', 'delete'];
const ID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

// Secrets and cursors are opaque: they must be there, but may be anything.
const OPAQUE = ['token', 'cursor', 'next'];

/**
 * Wraps a server so that every answer is written down. Ids become numbers in the order they were
 * first seen, which makes two servers' transcripts comparable.
 */
export function transcribing(server) {
  const transcript = [];
  const numbers = new Map();
  const numbered = (text) =>
    text.replace(ID, (id) => numbers.get(id) ?? numbers.set(id, `#${numbers.size}`).get(id));

  function note(method, path, { status, body }) {
    const opaque = path.endsWith('/reset-code') ? ['code', 'expiresAt'] : OPAQUE;
    const hide = (key, value) => (value && opaque.includes(key) ? typeof value : value);
    const request = `${method} ${numbered(path.replace(/(cursor|after)=[^&]+/, '$1='))}`;
    transcript.push({ request, status, body: JSON.parse(numbered(JSON.stringify(body, hide))) });
  }

  function watched(client) {
    const call = (method) => async (path, body, headers) => {
      const answer = await client[method](path, body, headers);
      note(method, path, answer);
      return answer;
    };
    return { ...client, ...Object.fromEntries(METHODS.map((method) => [method, call(method)])) };
  }

  const admin = watched(server.admin);
  return {
    transcript,
    admin,
    anonymous: watched(server.anonymous),
    client: (token) => watched(server.client(token)),
    newUser: async (options) => watched(await server.newUser(options)),
    step: (body = {}) => admin.post('/admin/market/step', body),
    quote: (symbol, last, more) =>
      admin.post('/admin/market/step', { quotes: [{ symbol, last, ...more }] }),
  };
}
