import { v7 } from 'uuid';

export const newId = () => v7();

/** A schema's `_id`: a UUIDv7, so that new documents land at the end of the index. */
export const idField = { type: String, default: newId };
