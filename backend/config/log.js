import pino from 'pino';

// A driver's error may carry the document that it failed on, so only these three parts are logged.
const describeError = ({ name, code, stack }) => ({ name, code, stack });

/** JSON lines on standard error, which leaves standard output to the commands' own results. */
export const createLog = (config) =>
  pino(
    { level: config.logLevel, serializers: { err: describeError, error: describeError } },
    pino.destination(2),
  );
