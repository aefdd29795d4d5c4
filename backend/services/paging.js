import { z } from 'zod';
import { badCursor } from '../../rules/paging.js';
import { PAGE_SIZE } from '../../rules/requests/fields.js';

// Plain values only, so that a cursor cannot smuggle an operator into the query.
const cursorValues = z.array(z.union([z.string(), z.number(), z.boolean()]));

const encode = (values) => Buffer.from(JSON.stringify(values)).toString('base64url');

function decode(cursor, length) {
  try {
    return cursorValues.length(length).parse(JSON.parse(Buffer.from(cursor, 'base64url')));
  } catch {
    throw badCursor();
  }
}

/** The documents that `sort` puts after the one whose sort fields were `values`. */
function after([[field, direction], ...laterFields], [value, ...laterValues]) {
  const beyond = direction < 0 ? '$lt' : '$gt';
  if (laterFields.length === 0) return { [field]: { [beyond]: value } };
  return {
    [field]: { [`${beyond}e`]: value },
    $or: [{ [field]: { [beyond]: value } }, after(laterFields, laterValues)],
  };
}

/** One page of a collection, at the same cost however deep. No two documents may tie in `sort`. */
export async function findPage(Model, filter, { cursor, limit = PAGE_SIZE }, options = {}) {
  const { sort = { _id: -1 }, view = (document) => document } = options;
  const fields = Object.entries(sort);
  const where = cursor ? { $and: [filter, after(fields, decode(cursor, fields.length))] } : filter;
  const found = await Model.find(where)
    .sort(sort)
    .limit(limit + 1)
    .lean()
    .catch((error) => {
      throw cursor && error.name === 'CastError' ? badCursor() : error;
    });
  const documents = found.slice(0, limit);
  return {
    items: documents.map((document) => view(document)),
    next: found.length > limit ? encode(fields.map(([field]) => documents.at(-1)[field])) : null,
  };
}
