import { createReadStream, createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { ReadableStream } from 'node:stream/web';
import * as z from 'zod';
import { OperatorError } from '../host';
import { BackupError } from './failures';

// A copy is an age file. Inside are a line of JSON, the manifest, and then pg_dump's archive.

const FORMAT = 1;
const NEWLINE = 0x0a;

const Manifest = z.object({
  at: z.iso.datetime(),
  /** In hex. Without it the dump's private fields would not open. */
  masterKey: z.string().regex(/^([0-9a-f]{64})+$/),
  /** The major version of the pg_dump that wrote it. */
  postgres: z.int(),
  migrations: z.array(z.string()),
});
export type Manifest = z.output<typeof Manifest>;

type Bytes = AsyncIterable<Uint8Array>;

// Readable.toWeb would let the whole file gather in memory.
const toWeb = (bytes: Bytes) => ReadableStream.from(bytes) as globalThis.ReadableStream<Uint8Array>;

export async function writeArchive(
  file: string,
  recoveryKey: string,
  manifest: Manifest,
  dump: Bytes,
): Promise<void> {
  async function* content() {
    yield Buffer.from(`${JSON.stringify({ format: FORMAT, ...manifest })}\n`);
    yield* dump;
  }
  const { Encrypter, identityToRecipient } = await import('age-encryption');
  const encrypter = new Encrypter();
  encrypter.addRecipient(await identityToRecipient(recoveryKey));
  const encrypted = await encrypter.encrypt(toWeb(content()));
  await pipeline(encrypted as unknown as Bytes, createWriteStream(file, { mode: 0o600 }));
}

async function* decrypt(file: string, recoveryKey: string): Bytes {
  const { Decrypter } = await import('age-encryption');
  const decrypter = new Decrypter();
  decrypter.addIdentity(recoveryKey);
  const source = createReadStream(file);
  try {
    yield* await decrypter.decrypt(toWeb(source));
  } catch (error) {
    throw (error as Error).message.startsWith('no identity matched')
      ? new BackupError('wrong_key', 'This recovery key does not open the copy.')
      : new BackupError('damaged', 'The copy is damaged or incomplete.');
  } finally {
    source.destroy();
  }
}

function parseManifest(line: Buffer): Manifest {
  const text = line.toString();
  if (!text.startsWith('{"format":')) throw new BackupError('damaged', 'That is not a backup.');
  const fields = JSON.parse(text) as { format: number };
  if (fields.format === FORMAT) return Manifest.parse(fields);
  throw new OperatorError('This copy was made by a newer release. Upgrade the program.');
}

/** Reads a copy to its end, which proves it whole, and only then offers the dump. */
export async function openArchive(file: string, recoveryKey: string) {
  // age's first piece has 64 KiB, far more than a manifest.
  let start: Buffer | undefined;
  for await (const piece of decrypt(file, recoveryKey)) start ??= Buffer.from(piece);
  start ??= Buffer.of();
  const dumpStart = start.indexOf(NEWLINE) + 1;

  async function* dump(): Bytes {
    let skipped = dumpStart;
    for await (const piece of decrypt(file, recoveryKey)) {
      yield piece.subarray(skipped);
      skipped = 0;
    }
  }
  return { manifest: parseManifest(start.subarray(0, dumpStart)), dump };
}

export type Archive = Awaited<ReturnType<typeof openArchive>>;
