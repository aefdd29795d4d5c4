const MOST = Number.MAX_SAFE_INTEGER;

function ruleOf(path) {
  const { whole, min = -MOST, required } = path.options;
  if (whole) {
    const bsonType = required ? 'number' : ['number', 'null'];
    return { bsonType, multipleOf: 1, minimum: min, maximum: MOST };
  }
  const inner = path.schema && jsonSchemaOf(path.schema);
  return inner && path.instance === 'Array' ? { items: inner } : inner;
}

/** The `$jsonSchema` that guards a Mongoose schema's amounts, or null if it has none. */
export function jsonSchemaOf(schema) {
  const guarded = Object.values(schema.paths).filter(ruleOf);
  if (guarded.length === 0) return null;
  const required = guarded.filter((path) => path.options.required).map(({ path }) => path);
  return {
    properties: Object.fromEntries(guarded.map((path) => [path.path, ruleOf(path)])),
    ...(required.length > 0 && { required }),
  };
}
