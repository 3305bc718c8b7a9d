import { pino, type Logger } from 'pino';

export type { Logger };

interface LoggedError extends Error {
  code?: string;
}

export function createLogger(level: string): Logger {
  return pino({
    level,
    serializers: {
      // A database error's other fields quote the row, and an HTTP client's quote the request.
      err: ({ name, message, code, stack }: LoggedError) => ({ name, message, code, stack }),
    },
  });
}
