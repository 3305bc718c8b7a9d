import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, open, readdir, rename, rm, statfs } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { Place } from './place';

/** Left free for the database, which may share the disk: a tenth of it, up to 2 GB. */
const reserveOf = (diskBytes: number) => Math.min(diskBytes / 10, 2e9);

/** Linux's numbers for NFS, SMB, CIFS, SMB2 and Ceph. */
const NETWORK_FILE_SYSTEMS = [0x6969, 0x517b, 0xff534d42, 0xfe534d42, 0x00c36400];

export async function roomIn(path: string): Promise<number> {
  const { bavail, blocks, bsize } = await statfs(path);
  return bavail * bsize - reserveOf(blocks * bsize);
}

/** A rename survives a power cut only once its folder is flushed. Windows cannot open a folder. */
export async function flushFolder(path: string): Promise<void> {
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

export function openFolder(path: string, signal: AbortSignal): Place {
  return {
    prepare: () => mkdir(path, { recursive: true, mode: 0o700 }),
    list: () => readdir(path),
    read: async (name) => (await open(join(path, name))).createReadStream(),
    async write(name, sourceFile) {
      const unfinished = join(path, `${name}.unfinished`);
      try {
        const target = createWriteStream(unfinished, { mode: 0o600, flush: true });
        await pipeline(createReadStream(sourceFile), target, { signal });
        await rename(unfinished, join(path, name));
      } finally {
        await rm(unfinished, { force: true });
      }
      await flushFolder(path);
    },
    remove: (name) => rm(join(path, name), { force: true }),
    room: () => roomIn(path),
    isOffMachine: async () =>
      path.startsWith('\\\\') || NETWORK_FILE_SYSTEMS.includes((await statfs(path)).type),
  };
}
