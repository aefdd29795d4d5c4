import express from 'express';
import { Refusal } from '../../rules/refusal.js';

export const BODY_LIMITS = { kilobytes: 64, depth: 10, listLength: 200 };

// Every body here is JSON, whatever it is labelled. No cookie is read, so this opens no CSRF.
const parse = express.json({ limit: `${BODY_LIMITS.kilobytes}kb`, type: () => true });

function checkShape(value, depth) {
  if (value === null || typeof value !== 'object') return;
  if (depth > BODY_LIMITS.depth) throw new Refusal('bodyTooDeep', { params: BODY_LIMITS });
  const members = Object.values(value);
  if (members.length > BODY_LIMITS.listLength) {
    throw new Refusal('bodyListTooLong', { params: BODY_LIMITS });
  }
  for (const member of members) checkShape(member, depth + 1);
}

const unreadable = ({ status }) =>
  status === 413
    ? new Refusal('bodyTooLarge', { status, params: BODY_LIMITS })
    : new Refusal('bodyNotJson');

/** Reads the body within the limits. No body is read as `{}`. */
export function jsonBody(request, response, next) {
  parse(request, response, (error) => next(error && unreadable(error)));
}

export function limitShape(request, response, next) {
  request.body ??= {};
  checkShape(request.body, 1);
  next();
}
