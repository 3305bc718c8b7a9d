import * as z from 'zod';
import { Done } from '../api/fields';
import { route } from '../api/route';
import { DestinationAddress } from './destination';
import { BackupFailure, BackupStatus } from './status';

const managing = { access: 'backups.manage', scope: 'company' } as const;

const Trial = z.object({ failure: BackupFailure.nullable() });

export const backupRoutes = {
  getBackups: route({
    ...managing,
    method: 'GET',
    path: '/api/backups',
    summary: "How the server's backups stand, or null where they are the operator's alone",
    reply: z.object({ status: BackupStatus.nullable() }),
    topics: ['backups'],
  }),
  backUpNow: route({
    ...managing,
    method: 'POST',
    path: '/api/backups',
    summary: 'Start a backup to every destination',
    reply: Done,
  }),
  createBackupDownload: route({
    ...managing,
    method: 'POST',
    path: '/api/backup-downloads',
    summary: 'An address that gives the newest encrypted copy, good for five minutes',
    reply: z.object({ path: z.string() }),
  }),
  addBackupDestination: route({
    ...managing,
    method: 'POST',
    path: '/api/backup-destinations',
    summary: 'Test a folder or bucket, and keep it if it works. A known one gets the new keys',
    input: z.object({ address: DestinationAddress }),
    reply: Trial,
  }),
  testBackupDestination: route({
    ...managing,
    method: 'POST',
    path: '/api/backup-destinations/{destinationId}/test',
    summary: 'Write, list, read and delete a small file',
    reply: Trial,
  }),
  removeBackupDestination: route({
    ...managing,
    method: 'DELETE',
    path: '/api/backup-destinations/{destinationId}',
    summary: 'Send no more copies there. Those already there stay',
    reply: Done,
  }),
  revealRecoveryKey: route({
    ...managing,
    method: 'POST',
    path: '/api/recovery-key/reveal',
    summary: 'The key that opens the backups, for an owner and only until it has been saved',
    reply: z.object({ recoveryKey: z.string() }),
  }),
  confirmRecoveryKey: route({
    ...managing,
    method: 'POST',
    path: '/api/recovery-key/confirm',
    summary: 'Note that the recovery key is saved off the machine',
    reply: Done,
  }),
};
