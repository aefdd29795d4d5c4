const METHODS = ['get', 'post', 'patch', 'put', 'delete'];

/**
 * Calls the API at `urlOf()` with `token`. Each method takes `(path, body?, headers?)`, the path
 * without /api, and resolves with `{status, body, headers}`.
 */
export function createClient(urlOf, token) {
  const call = (method) => async (path, body, headers) => {
    const response = await fetch(`${urlOf()}/api${path}`, {
      method: method.toUpperCase(),
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: body === undefined ? undefined : JSON.stringify(body),
    });
    const isCsv = response.headers.get('content-type')?.startsWith('text/csv');
    const answer = await (isCsv ? response.text() : response.json());
    return { status: response.status, body: answer, headers: response.headers };
  };
  return { token, ...Object.fromEntries(METHODS.map((method) => [method, call(method)])) };
}

/** The body of a response that had to succeed. */
export function bodyOf({ status, body }) {
  if (status >= 300) throw new Error(`The API answered ${status}: ${JSON.stringify(body)}`);
  return body;
}
