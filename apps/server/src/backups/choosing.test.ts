import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { Vault } from '../platform';
import { writeArchive } from './archive';
import { withChosenCopy } from './choosing';
import { nameOfCopy } from './copies';
import { recoveryKeyOf } from './recovery-key';

test("the key picks its own installation's newest copy, and never an older one", async () => {
  const folder = await mkdtemp(join(tmpdir(), 'phone-retail-choosing-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const [retired, ours, theirs] = [1, 2, 3].map(() => recoveryKeyOf(new Vault(randomBytes(32))));
  async function save(day, series, key) {
    const at = `2020-01-0${day}T00:00:00.000Z`;
    const name = nameOfCopy({ at, series });
    const manifest = { at, masterKey: '0'.repeat(64), postgres: 15, migrations: [] };
    await writeArchive(join(folder, name), key, manifest, []);
    return name;
  }
  async function choose(recoveryKey, copy) {
    let at;
    const choice = { source: folder, dataDir: folder, recoveryKey, copy };
    await withChosenCopy(choice, (archive) => (at = archive.manifest.at));
    return at;
  }
  const beforeRotation = await save(1, 'aaaaaaaa', retired);
  await save(2, 'aaaaaaaa', ours);
  await save(3, 'aaaaaaaa', ours);
  await save(4, 'bbbbbbbb', theirs);

  expect(await choose(ours)).toContain('2020-01-03');
  await expect(choose(retired)).rejects.toThrow(beforeRotation);
  expect(await choose(retired, beforeRotation)).toContain('2020-01-01');
});
