import type { BackupFailure } from '@phone-retail/core';
import { OperatorError } from '../host';

type Reason = BackupFailure['reason'];

export class BackupError extends OperatorError {
  constructor(
    readonly reason: Reason,
    message: string,
  ) {
    super(message);
  }
}

/** By the code of a system error or of an S3 refusal. */
const REASONS: [RegExp, Reason][] = [
  [/^(ENOSPC|EDQUOT)$/, 'disk_full'],
  [/^(EACCES|EPERM|EROFS|ENOTDIR|ENOENT|EEXIST|EIO)$/, 'unwritable'],
  [/^(ECONN|EHOST|ENET|ENOTFOUND|EAI_AGAIN|ETIMEDOUT|EPIPE|EPROTO)/, 'unreachable'],
  [/^(AccessDenied|InvalidAccessKeyId|SignatureDoesNotMatch)$/, 'refused'],
  [/^NoSuchBucket$/, 'no_bucket'],
];
const MAX_DETAIL = 500;

export function failureOf(error: unknown): BackupFailure {
  const { code = '', message } = error as NodeJS.ErrnoException;
  const reason =
    error instanceof BackupError
      ? error.reason
      : (REASONS.find(([codes]) => codes.test(code))?.[1] ?? 'other');
  return { reason, detail: (message || code).replaceAll('\0', '').slice(0, MAX_DETAIL) };
}
