import { DestinationAddress, SECOND } from '@phone-retail/core';
import { setMaxListeners } from 'node:events';
import { resolve } from 'node:path';
import { BackupError } from '../failures';
import { folderOf, openBucket } from './bucket';
import { openFolder } from './folder';
import type { Place } from './place';

export { flushFolder, roomIn } from './folder';
export type { Place };

/** Where it is, without its keys. */
export function locationOf(address: DestinationAddress): string {
  if (address.kind === 'folder') return resolve(address.path);
  const origin = new URL(address.endpoint).origin;
  return `${origin}/${address.bucket}/${folderOf(address)}`.slice(0, -1);
}

/** Reads a folder's path, or `https://KEY:SECRET@endpoint/bucket/folder?region=…&style=path`. */
export function parseAddress(text: string): DestinationAddress | undefined {
  if (!text.includes('://')) return { kind: 'folder', path: resolve(text) };
  try {
    const { origin, username, password, pathname, searchParams } = new URL(text);
    const [, bucket, ...folders] = pathname.split('/');
    return DestinationAddress.parse({
      kind: 'bucket',
      endpoint: origin,
      bucket,
      prefix: folders.join('/'),
      region: searchParams.get('region') ?? '',
      pathStyle: searchParams.get('style') === 'path',
      accessKey: decodeURIComponent(username),
      secretKey: decodeURIComponent(password),
    });
  } catch {
    return undefined;
  }
}

/** Places that have yet to answer a task that was given up. */
const stalled = new Set<string>();

/**
 * Runs a task on a place, and gives it up after `patienceMs`. A call to a dead network folder cannot
 * be cancelled and holds one of Node's few threads, so no other follows it until it returns.
 */
export async function visit<Result>(
  address: DestinationAddress,
  { patienceMs, signal }: { patienceMs: number; signal?: AbortSignal | undefined },
  task: (place: Place) => Promise<Result>,
): Promise<Result> {
  const location = locationOf(address);
  const silent = new BackupError('unreachable', `${location} did not answer in time.`);
  if (stalled.has(location)) throw silent;
  signal?.throwIfAborted();

  const over = new AbortController();
  setMaxListeners(0, over.signal);
  const giveUp = () => over.abort();
  const timer = setTimeout(giveUp, patienceMs);
  signal?.addEventListener('abort', giveUp);

  const open = async () =>
    address.kind === 'folder'
      ? openFolder(address.path, over.signal)
      : openBucket(address, over.signal);
  return new Promise<Result>((succeed, fail) => {
    over.signal.addEventListener('abort', () => {
      if (address.kind === 'folder') stalled.add(location);
      fail(silent);
    });
    void open()
      .then(task)
      .then(succeed, fail)
      .finally(() => stalled.delete(location));
  }).finally(() => {
    clearTimeout(timer);
    signal?.removeEventListener('abort', giveUp);
  });
}

const SLOWEST_BYTES_PER_SECOND = 100_000;

/** How long to wait for a place that must take or give so many bytes. */
export const patienceFor = (bytes: number) => (30 + bytes / SLOWEST_BYTES_PER_SECOND) * SECOND;
