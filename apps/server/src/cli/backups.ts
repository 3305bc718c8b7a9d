import {
  backUp,
  BackupSchedule,
  isRecoveryKeySaved,
  openBackups,
  type Backups,
  type Delivery,
  type Verify,
} from '../backups';
import { OperatorError } from '../host';
import { migrations } from '../migrations';
import { migrate, type Services } from '../platform';
import { openServices } from '../server';
import { verifyAll } from '../verify';
import type { Settings } from './settings';
import type { Data } from './storage';

export async function withBackups<Result>(
  settings: Settings,
  data: Data,
  task: (backups: Backups) => Promise<Result>,
): Promise<Result> {
  const backups = openBackups({ ...settings, ...data });
  return task(backups).finally(() => backups.close());
}

export const describeDelivery = ({ location, name, failure }: Delivery): string =>
  failure ? `FAILED  ${location}: ${failure.detail}` : `Saved   ${location}/${name}`;

/** Migrates the database, once at least one destination holds it as it was. */
export function upgrade(settings: Settings, data: Data, steps = migrations): Promise<void> {
  return migrate(data.databaseUrl, steps, async () => {
    if (!settings.automaticBackups) return;
    console.error('Backing up before the upgrade…');
    const deliveries = await withBackups(settings, data, (backups) =>
      backUp(backups, { beforeUpgrade: true }),
    );
    for (const delivery of deliveries) console.error(describeDelivery(delivery));
    if (deliveries.some(({ failure }) => !failure)) return;
    throw new OperatorError('Nothing was upgraded, since no backup could be made first.');
  });
}

export const verifyRestored: Verify = async (data) => {
  const services = await openServices({ ...data, logLevel: 'silent' });
  return verifyAll(services).finally(() => services.database.close());
};

export async function startSchedule(backups: Backups, services: Services): Promise<BackupSchedule> {
  const schedule = new BackupSchedule(backups, services);
  await schedule.offerToOwner();
  schedule.start(verifyRestored);
  return schedule;
}

/** Repeated at every start until the key is saved. The key itself is kept out of log files. */
export async function recoveryKeyReminder(backups: Backups): Promise<string[]> {
  if (await isRecoveryKeySaved(backups)) return [];
  const inApp = backups.openSignup ? '' : 'see Settings → Backups, or ';
  return [
    'Backups open only with the recovery key. Save it off this machine:',
    `  ${inApp}run phone-retail recovery-key`,
  ];
}
