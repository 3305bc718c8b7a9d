import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import type { Samples, World } from '../testing/samples';
import { openBackups } from './context';
import { nameOfCopy } from './copies';
import { addDestination, listDestinations } from './destinations';
import { BackupSchedule } from './schedule';

/** The table's server has open sign-up, so for one test it is given backups as if it had not. */
async function lendBackups({ server }: World) {
  const dataDir = await mkdtemp(join(tmpdir(), 'phone-retail-backups-'));
  const backups = openBackups({ ...server.options, dataDir, destinations: [], openSignup: false });
  const schedule = new BackupSchedule(backups, server.services);
  server.services.ownBackups = schedule;
  onTestFinished(async () => {
    delete server.services.ownBackups;
    await schedule.stop();
    await backups.close();
    await server.sql('delete from backup_destinations; delete from saved_recovery_keys');
    await rm(dataDir, { recursive: true });
  });
  return { backups, address: { kind: 'folder', path: join(dataDir, 'elsewhere') } };
}

const nothing = (world: World) => lendBackups(world).then(() => ({}));

async function aDestination(world: World) {
  const { backups, address } = await lendBackups(world);
  await addDestination(backups, address);
  return { destinationId: (await listDestinations(backups))[0].id };
}

export default {
  getBackups: nothing,
  backUpNow: nothing,
  revealRecoveryKey: nothing,
  confirmRecoveryKey: nothing,
  addBackupDestination: async (world) => ({ address: (await lendBackups(world)).address }),
  testBackupDestination: aDestination,
  removeBackupDestination: aDestination,
  async createBackupDownload(world) {
    const { dataDir, series } = (await lendBackups(world)).backups;
    const name = nameOfCopy({ at: new Date().toISOString(), series, beforeUpgrade: false });
    await mkdir(join(dataDir, 'backups/1'), { recursive: true });
    await writeFile(join(dataDir, 'backups/1', name), '');
    return {};
  },
} satisfies Samples;
