import pino from 'pino';

/** Messages of database, mail and processor errors quote their input, so only the kind is logged. */
function describeError(error) {
  return {
    type: error?.name,
    code: error?.code,
    cause: error?.meta?.driverAdapterError?.cause?.originalCode ?? error?.cause?.code,
    at: error?.stack?.split('\n').filter((line) => /^ {4}at .*:\d+:\d+\)?$/.test(line)),
  };
}

export const createLogger = (level, destination) =>
  pino({ level, base: { pid: process.pid }, serializers: { err: describeError } }, destination);
