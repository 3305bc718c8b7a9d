import { pino, type DestinationStream, type Logger } from 'pino';

export type { Logger };

interface LoggedError extends Error {
  code?: string;
}

/** A mobile number, or an ID or card number or payment code, that is not one of JSON's numbers. */
const PRIVATE_NUMBER = /(?<!":|\d\.)\b(1[3-9]\d{9}|\d{16,28}[Xx]?)\b/g;

export function createLogger(level: string, output?: DestinationStream): Logger {
  return pino(
    {
      level,
      serializers: {
        // A database error's other fields quote the row, and an HTTP client's quote the request.
        err: ({ name, message, code, stack }: LoggedError) => ({ name, message, code, stack }),
      },
      // A message can still quote a value, as PostgreSQL's and providers' do.
      hooks: { streamWrite: (line) => line.replace(PRIVATE_NUMBER, '[number]') },
    },
    output,
  );
}
