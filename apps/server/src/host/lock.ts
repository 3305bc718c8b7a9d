import { spawnSync } from 'node:child_process';
import { closeSync, constants, openSync } from 'node:fs';
import { hasErrorCode, OperatorError } from './errors';

const READ_OR_CREATE = constants.O_RDWR | constants.O_CREAT;

/** Flags of `open` that take a lock. Node passes them on but has no names for them. */
const LOCKING_FLAGS: Partial<Record<NodeJS.Platform, number>> = {
  darwin: 0x20 | constants.O_NONBLOCK,
  win32: 0x10000000,
};

/**
 * Locks a file and returns the way to unlock it, or null if another process holds it. The kernel
 * keeps the lock, so it ends with this process however that ends, and holds between containers.
 */
export function tryLock(path: string): (() => void) | null {
  const flags = LOCKING_FLAGS[process.platform];
  const descriptor = flags ? openLocked(path, flags) : openAndFlock(path);
  return descriptor === null ? null : () => closeSync(descriptor);
}

function openLocked(path: string, flags: number): number | null {
  try {
    return openSync(path, READ_OR_CREATE | flags, 0o600);
  } catch (error) {
    if (hasErrorCode(error, 'EAGAIN') || hasErrorCode(error, 'EBUSY')) return null;
    throw error;
  }
}

/** The lock belongs to the open file, which stays open here after `flock` has exited. */
function openAndFlock(path: string): number | null {
  const descriptor = openSync(path, READ_OR_CREATE, 0o600);
  const { status } = spawnSync('flock', ['-n', '3'], {
    stdio: ['ignore', 'ignore', 2, descriptor],
  });
  if (status === 0) return descriptor;
  closeSync(descriptor);
  if (status === 1) return null;
  throw new OperatorError(`Could not lock ${path} with flock, which comes with util-linux.`);
}
