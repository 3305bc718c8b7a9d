import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { homedir, tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { Client } from 'minio';
import { vi } from 'vitest';
import { findProgram, freePort } from '../../apps/server/src/host';

const PREFIX = join(homedir(), '.cache', 'phone-retail', 'seaweedfs');
const INSTALL = ['create', '-y', '-q', '-p', PREFIX, '--override-channels', '-c', 'conda-forge'];
/** Its flags differ from version to version. */
const PACKAGE = 'seaweedfs=4.18';
const KEYS = { accessKey: 'drill', secretKey: 'a/secret+key' };

export const SEAWEED_MISSING =
  'This drill needs SeaweedFS: install micromamba, which fetches it from conda-forge, or put `weed` on PATH.';

/** The path of SeaweedFS's program, installed if need be. */
export async function findSeaweed(): Promise<string | undefined> {
  const own = join(PREFIX, 'bin', 'weed');
  const found = () => findProgram('weed') ?? (existsSync(own) ? own : undefined);
  if (!found() && findProgram('micromamba')) {
    await promisify(execFile)('micromamba', [...INSTALL, PACKAGE]).catch(console.error);
  }
  return found();
}

/** A real S3 server on loopback, with an empty bucket called `shop`. */
export async function startSeaweed(weed: string) {
  const dir = await mkdtemp(join(tmpdir(), 'phone-retail-seaweed-'));
  const identities = [{ name: 'drill', credentials: [KEYS], actions: ['Admin'] }];
  await writeFile(join(dir, 's3.json'), JSON.stringify({ identities }));

  const names = ['s3', 'master', 'volume', 'filer'].flatMap((part) => [
    `${part}.port`,
    `${part}.port.grpc`,
  ]);
  const ports = new Set<number>();
  while (ports.size < names.length) ports.add(await freePort('127.0.0.1'));
  const [port] = ports;
  const child = spawn(
    weed,
    [
      `-logdir=${dir}`,
      'server',
      '-ip=127.0.0.1',
      '-master.telemetry=false',
      `-dir=${dir}`,
      '-master.volumeSizeLimitMB=256',
      '-volume.max=20',
      '-volume.minFreeSpace=0',
      '-s3',
      `-s3.config=${join(dir, 's3.json')}`,
      '-s3.port.iceberg=0',
      `-s3.localSocket=${join(dir, 's3.sock')}`,
      `-filer.localSocket=${join(dir, 'filer.sock')}`,
      ...[...ports].map((each, index) => `-${names[index]}=${each}`),
    ],
    // A new master holds up writes for 15 s if it has to make more than one volume.
    { cwd: dir, stdio: 'ignore', env: { ...process.env, WEED_MASTER_VOLUME_GROWTH_COPY_1: '1' } },
  );
  const ended = once(child, 'exit');
  async function stop() {
    child.kill('SIGKILL');
    await ended;
    await rm(dir, { recursive: true, force: true });
  }

  const client = new Client({ ...KEYS, endPoint: '127.0.0.1', port, useSSL: false });
  async function isWritable() {
    if (!(await client.bucketExists('shop'))) await client.makeBucket('shop');
    await client.putObject('shop', 'ready', 'yes');
  }
  await vi.waitFor(isWritable, { timeout: 180_000, interval: 500 }).catch(async (error) => {
    await stop();
    throw error;
  });

  return {
    stop,
    address: { kind: 'bucket', endpoint: `http://127.0.0.1:${port}`, bucket: 'shop', ...KEYS },
    urlOf: (folder: string) =>
      `http://${KEYS.accessKey}:${encodeURIComponent(KEYS.secretKey)}@127.0.0.1:${port}/shop/${folder}`,
  };
}
