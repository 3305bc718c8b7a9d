/** A problem that the person running the server can mend. Shown as its message, with no stack. */
export class OperatorError extends Error {
  override name = 'OperatorError';
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}
