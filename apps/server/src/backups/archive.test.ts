import fc from 'fast-check';
import { randomBytes } from 'node:crypto';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { Vault } from '../platform';
import { openArchive, writeArchive } from './archive';
import { readRecoveryKey, recoveryKeyOf } from './recovery-key';

const KEY = recoveryKeyOf(new Vault(Buffer.alloc(32, 1)));
const DUMP = randomBytes(150_000);
const MANIFEST = {
  at: '2027-01-06T04:00:00.000Z',
  masterKey: 'ab'.repeat(32),
  postgres: 15,
  migrations: ['001-platform'],
};

let folder, file, whole;
beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'phone-retail-archive-'));
  file = join(folder, 'copy.age');
  await writeArchive(file, KEY, MANIFEST, Readable.from([DUMP]));
  whole = await readFile(file);
});
afterAll(() => rm(folder, { recursive: true }));

async function open(bytes: Buffer, key = KEY) {
  await writeFile(file, bytes);
  return openArchive(file, key);
}

test('gives back the manifest and the dump', async () => {
  const { manifest, dump } = await open(whole);
  expect(manifest).toEqual(MANIFEST);
  expect((await buffer(dump())).equals(DUMP)).toBe(true);
});

test('tells a wrong key from damage', async () => {
  const otherKey = recoveryKeyOf(new Vault(randomBytes(32)));
  await expect(open(whole, otherKey)).rejects.toMatchObject({ reason: 'wrong_key' });
  for (const bytes of [Buffer.of(), Buffer.from('PK not a backup'), whole.subarray(0, -1)]) {
    await expect(open(bytes)).rejects.toMatchObject({ reason: 'damaged' });
  }
});

test('refuses a copy that is cut short or has a bit flipped, wherever', async () => {
  const property = fc.asyncProperty(fc.nat(whole.length - 1), async (place) => {
    const flipped = Buffer.from(whole);
    flipped[place] ^= 1;
    for (const bytes of [flipped, whole.subarray(0, place)]) {
      await expect(open(bytes)).rejects.toThrow(/damaged|does not open/);
    }
  });
  await fc.assert(property, { seed: 9, numRuns: 25 });
});

test('a dump that fails half-way fails the copy', async () => {
  async function* failing() {
    yield DUMP;
    throw new Error('connection lost');
  }
  await expect(writeArchive(file, KEY, MANIFEST, failing())).rejects.toThrow('connection lost');
});

test('a copy in a later format asks for an upgrade', async () => {
  await writeArchive(file, KEY, { ...MANIFEST, format: 2 }, Readable.from([DUMP]));
  await expect(openArchive(file, KEY)).rejects.toThrow('newer release');
});

test('reads a recovery key as people keep it, and notices a slip of the pen', () => {
  const inGroups = KEY.toLowerCase().replace(/.{6}/g, '$& ');
  const fromNotepad = Buffer.from(`\ufeff${KEY}\r\n`, 'utf16le').toString();
  for (const text of [KEY, inGroups, fromNotepad, `恢复密钥：\n${KEY}\n2027`]) {
    expect(readRecoveryKey(text)).toBe(KEY);
  }
  const slip = KEY.slice(0, -1) + (KEY.endsWith('Q') ? 'P' : 'Q');
  expect(() => readRecoveryKey(slip)).toThrow('mistyped');
  expect(() => readRecoveryKey(KEY.slice(0, 60))).toThrow('not a recovery key');
});
