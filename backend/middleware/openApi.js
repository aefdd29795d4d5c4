import { z } from 'zod';
import { VERSION } from '../config/version.js';
import { successStatusOf } from './mountRoutes.js';

const ACCESS_NOTES = {
  public: 'Needs no token.',
  account: 'Needs a token, but no profile yet.',
  user: 'Needs a token and a profile.',
  trader: 'Needs a token and a profile that is not suspended.',
  admin: 'Admins only.',
};

const refusal = z.object({ code: z.string(), message: z.string(), field: z.string().optional() });

function jsonSchemaOf(schema) {
  const converted = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  delete converted.$schema;
  return converted;
}

const asJson = (schema) => ({ 'application/json': { schema } });

const IDEMPOTENCY_KEY = {
  name: 'Idempotency-Key',
  in: 'header',
  description: 'A repeat with the same key gets the first answer, and does nothing',
  schema: { type: 'string' },
};

const contentOf = ({ answers }) =>
  answers ? { [answers.type]: { schema: { type: 'string' } } } : asJson({ type: 'object' });

function parametersOf({ method, path, params, query, secret }) {
  const inPath = params ? jsonSchemaOf(params).properties : {};
  const { properties = {}, required = [] } = query ? jsonSchemaOf(query) : {};
  return [
    ...[...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
      name,
      in: 'path',
      required: true,
      schema: inPath[name] ?? { type: 'string' },
    })),
    ...Object.entries(properties).map(([name, schema]) => ({
      name,
      in: 'query',
      required: required.includes(name),
      schema,
    })),
    ...(method === 'get' || secret ? [] : [IDEMPOTENCY_KEY]),
  ];
}

const operationOf = (route) => ({
  summary: route.summary,
  description: ACCESS_NOTES[route.access],
  tags: [route.path.split('/')[1]],
  security: route.access === 'public' ? [] : [{ token: [] }],
  parameters: parametersOf(route),
  requestBody: route.body && { content: asJson(jsonSchemaOf(route.body)) },
  responses: {
    [successStatusOf(route)]: { description: 'Done', content: contentOf(route) },
    '4XX': { description: 'Refused', content: asJson({ $ref: '#/components/schemas/Refusal' }) },
    503: { description: 'The database is away; try again' },
  },
});

function describe(routes) {
  const paths = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method]: operationOf(route) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'TamTrade', version: VERSION },
    servers: [{ url: '/api' }],
    paths,
    components: {
      schemas: { Refusal: jsonSchemaOf(refusal) },
      securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
    },
  };
}

/** The route table, with one more route that describes it from the schemas that validate it. */
export function withOpenApi(routes) {
  let document;
  const all = [
    ...routes,
    {
      method: 'get',
      path: '/openapi.json',
      access: 'public',
      summary: 'This description',
      handle: () => (document ??= Buffer.from(JSON.stringify(describe(all)))),
    },
  ];
  return all;
}
