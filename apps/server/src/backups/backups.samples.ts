import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import type { Samples, World } from '../testing/samples';
import { nameOfCopy } from './copies';
import { addDestination, listDestinations } from './destinations';
import { lendBackups } from './testing/lend';

/** The table's server has open sign-up, so for one test it is given backups as if it had not. */
async function ownBackups({ server }: World) {
  const { backups, schedule, dataDir, stop } = await lendBackups(server, { openSignup: false });
  server.services.ownBackups = schedule;
  onTestFinished(async () => {
    await stop();
    await server.sql('delete from backup_destinations; delete from saved_recovery_keys');
  });
  return { backups, address: { kind: 'folder', path: join(dataDir, 'elsewhere') } };
}

const nothing = (world: World) => ownBackups(world).then(() => ({}));

async function aDestination(world: World) {
  const { backups, address } = await ownBackups(world);
  await addDestination(backups, address);
  return { destinationId: (await listDestinations(backups))[0].id };
}

export default {
  getBackups: nothing,
  backUpNow: nothing,
  revealRecoveryKey: nothing,
  confirmRecoveryKey: nothing,
  addBackupDestination: async (world) => ({ address: (await ownBackups(world)).address }),
  testBackupDestination: aDestination,
  removeBackupDestination: aDestination,
  async createBackupDownload(world) {
    const { dataDir, series } = (await ownBackups(world)).backups;
    const name = nameOfCopy({ at: new Date().toISOString(), series, beforeUpgrade: false });
    await mkdir(join(dataDir, 'backups/1'), { recursive: true });
    await writeFile(join(dataDir, 'backups/1', name), '');
    return {};
  },
} satisfies Samples;
