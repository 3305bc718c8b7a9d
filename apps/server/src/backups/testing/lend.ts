import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { TestServer } from '../../testing';
import { openBackups, type BackupOptions } from '../context';
import { BackupSchedule } from '../schedule';

/** Gives a test server the backups that `phone-retail start` would, with their schedule not started. */
export async function lendBackups(server: TestServer, options: Partial<BackupOptions> = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'phone-retail-backups-'));
  const backups = openBackups({
    ...server.options,
    dataDir,
    destinations: [],
    logLevel: 'silent',
    ...options,
  });
  const schedule = new BackupSchedule(backups, server.services);
  await schedule.offerToOwner();
  return {
    backups,
    schedule,
    dataDir,
    async stop() {
      delete server.services.ownBackups;
      await schedule.stop();
      await backups.close();
      await rm(dataDir, { recursive: true });
    },
  };
}
