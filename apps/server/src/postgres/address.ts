import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { freePort } from '../host';
import { handOver, type Account } from './account';
import { clusterPaths } from './layout';

export const SUPERUSER = 'postgres';
export const DATABASE = 'phone_retail';

/**
 * A socket in a private folder admits only its owner and root, so it needs no password. Windows
 * has no such folder, and uses loopback with a random password.
 */
export const USES_SOCKET = process.platform !== 'win32';

export interface Address {
  /** Empty on Windows. */
  socketDir: string;
  port: number;
}

export async function reserveAddress(account: Account): Promise<Address> {
  if (!USES_SOCKET) return { socketDir: '', port: await freePort('127.0.0.1') };
  // Not the data folder or TMPDIR: a socket's path may have only about 100 bytes.
  const socketDir = await mkdtemp('/tmp/phone-retail-socket-');
  handOver(socketDir, account);
  return { socketDir, port: 5432 };
}

export async function releaseAddress({ socketDir }: Address): Promise<void> {
  if (socketDir) await rm(socketDir, { recursive: true, force: true });
}

export function listenSettings({ socketDir, port }: Address): Record<string, string | number> {
  return {
    port,
    unix_socket_directories: socketDir,
    listen_addresses: socketDir ? '' : '127.0.0.1',
  };
}

export async function connectionUrl(dataDir: string, address: Address): Promise<string> {
  const { socketDir, port } = address;
  if (socketDir) return `postgresql://${SUPERUSER}@localhost:${port}/${DATABASE}?host=${socketDir}`;
  const password = await readFile(clusterPaths(dataDir).passwordFile, 'utf8');
  return `postgresql://${SUPERUSER}:${password}@127.0.0.1:${port}/${DATABASE}`;
}
