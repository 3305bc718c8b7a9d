import {
  api,
  DONE,
  Problem,
  type ParsedInputOf,
  type ReplyOf,
  type Route,
} from '@phone-retail/core';
import { found, handlePrepared, NO_COMPANY, type Actor, type Handler } from '../platform';
import {
  addDestination,
  listDestinations,
  removeDestination,
  tryDestination,
} from './destinations';
import { createDownload } from './download';
import { readStatus } from './outcomes';
import { isRecoveryKeySaved, noteRecoveryKeySaved, recoveryKeyOf } from './recovery-key';
import type { BackupSchedule } from './schedule';

/** Acts outside the request's transaction, which then audits it and tells the other screens. */
function manage<R extends Route & { access: 'backups.manage' }>(
  route: R,
  act: (schedule: BackupSchedule, input: ParsedInputOf<R>, actor: Actor) => Promise<ReplyOf<R>>,
): Handler {
  return handlePrepared(
    route,
    ({ services, actor }, input) => {
      if (!services.ownBackups) throw new Problem('backups_are_the_operators');
      return act(services.ownBackups, input, actor);
    },
    (command, _input, reply) => {
      command.changed('backups', NO_COMPANY);
      return reply;
    },
  );
}

async function findDestination({ backups }: BackupSchedule, destinationId: string) {
  return found((await listDestinations(backups)).find(({ id }) => id === destinationId));
}

export const handlers: Handler[] = [
  handlePrepared(
    api.getBackups,
    async ({ services: { ownBackups } }) =>
      ownBackups
        ? { running: ownBackups.isBackingUp, ...(await readStatus(ownBackups.backups)) }
        : null,
    (_command, _input, status) => ({ status }),
  ),
  manage(api.backUpNow, (schedule) => {
    schedule.backUpNow();
    return Promise.resolve(DONE);
  }),
  manage(api.createBackupDownload, ({ backups }) => createDownload(backups)),
  manage(api.addBackupDestination, async (schedule, { address }) => {
    const failure = await addDestination(schedule.backups, address);
    if (!failure) schedule.backUpNow();
    return { failure };
  }),
  manage(api.testBackupDestination, async (schedule, { destinationId }) => {
    const { address } = await findDestination(schedule, destinationId);
    return { failure: await tryDestination(schedule.backups, address) };
  }),
  manage(api.removeBackupDestination, async (schedule, { destinationId }) => {
    const { source } = await findDestination(schedule, destinationId);
    if (source !== 'owner') throw new Problem('backups_are_the_operators');
    await removeDestination(schedule.backups, destinationId);
    return DONE;
  }),
  // With a download it opens everything, so a sign-in that is stolen later cannot get it.
  manage(api.revealRecoveryKey, async ({ backups }, _input, actor) => {
    if (!actor.isOwner) throw new Problem('forbidden');
    if (await isRecoveryKeySaved(backups)) throw new Problem('recovery_key_already_saved');
    return { recoveryKey: recoveryKeyOf(backups.vault) };
  }),
  manage(api.confirmRecoveryKey, async ({ backups }, _input, actor) => {
    if (!actor.isOwner) throw new Problem('forbidden');
    await noteRecoveryKeySaved(backups);
    return DONE;
  }),
];
