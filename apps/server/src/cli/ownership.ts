import { spawnSync } from 'node:child_process';
import { statSync } from 'node:fs';
import { isRoot, OperatorError } from '../host';

/** What root writes among another user's data is closed to that user, whose server then fails. */
export function refuseRootIfAnothers(path: string): void {
  const uid = isRoot() ? statSync(path, { throwIfNoEntry: false })?.uid : undefined;
  if (!uid) return;
  const lookup = spawnSync('id', ['-un', String(uid)], { encoding: 'utf8' });
  const user = lookup.status === 0 ? lookup.stdout.trim() : String(uid);
  throw new OperatorError(
    `${path} belongs to user ${user}. Run this as that user, not as root:\n` +
      `  runuser -u ${user} -- env DATA_DIR=… phone-retail …`,
  );
}
