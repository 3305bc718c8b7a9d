import { statfsSync } from 'node:fs';

/** Room for four files of PostgreSQL's log. */
const RESERVE_BYTES = 64 * 1024 * 1024;

export function isDiskLow(dir: string): boolean {
  const { bavail, bsize } = statfsSync(dir);
  return bavail * bsize < RESERVE_BYTES;
}
