import { MINUTE, type BucketAddress } from '@phone-retail/core';
import http from 'node:http';
import https from 'node:https';
import { isIP } from 'node:net';
import { networkInterfaces } from 'node:os';
import { BackupError } from '../failures';
import type { Place } from './place';

/** Each part is held in memory while it is sent. */
const PART_BYTES = 16 * 1024 * 1024;

/** A stalled upload would otherwise hold up the next backup for as long as a slow one may take. */
const LONGEST_SILENCE = MINUTE;

function isThisMachine(host: string): boolean {
  const own = Object.values(networkInterfaces()).flatMap((addresses) => addresses ?? []);
  return /^(localhost$|127\.)/.test(host) || own.some(({ address }) => address === host);
}

/** "a/b/" from any spelling of it, or nothing. */
export const folderOf = ({ prefix }: BucketAddress): string =>
  prefix
    .split('/')
    .filter(Boolean)
    .map((step) => `${step}/`)
    .join('');

export async function openBucket(
  address: BucketAddress,
  signal: AbortSignal,
  silenceMs = LONGEST_SILENCE,
): Promise<Place> {
  const { Client } = await import('minio');
  const { bucket, region, accessKey, secretKey } = address;
  const { hostname, port, protocol } = new URL(address.endpoint);
  const useSSL = protocol === 'https:';
  // The client has no time limit of its own, nor a way to be stopped.
  function request(options: http.RequestOptions, onReply: (reply: http.IncomingMessage) => void) {
    const sent = (useSSL ? https : http).request({ ...options, signal }, onReply);
    return sent.setTimeout(silenceMs, () =>
      sent.destroy(new BackupError('unreachable', `${hostname} stopped answering.`)),
    );
  }

  const client = new Client({
    endPoint: hostname,
    useSSL,
    accessKey,
    secretKey,
    ...(port && { port: Number(port) }),
    ...(region && { region }),
    // The large clouds want the bucket in the host name, which a home-made service seldom resolves.
    pathStyle: address.pathStyle || Boolean(port || isIP(hostname)) || !hostname.includes('.'),
    partSize: PART_BYTES,
    transport: { request: request as typeof http.request },
  });
  const folder = folderOf(address);

  return {
    prepare: () => Promise.resolve(),
    async list() {
      const objects = (await client.listObjectsV2(bucket, folder).toArray()) as { name?: string }[];
      return objects.flatMap(({ name }) => name?.slice(folder.length) ?? []);
    },
    read: (name) => client.getObject(bucket, folder + name),
    async write(name, sourceFile) {
      await client.fPutObject(bucket, folder + name, sourceFile);
    },
    remove: (name) => client.removeObject(bucket, folder + name),
    room: () => Promise.resolve(Infinity),
    isOffMachine: () => Promise.resolve(!isThisMachine(hostname)),
  };
}
