import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { BackupConcern, BackupFailure } from '@phone-retail/core';
import type { Tone } from '@/ui';

export const FAILURES: Record<BackupFailure['reason'], MessageDescriptor> = {
  unreachable: msg`It does not answer. Check the address and the network.`,
  refused: msg`The service refused the keys. Check them, and that they may write to the bucket.`,
  no_bucket: msg`There is no such bucket. Create it at the service first.`,
  unwritable: msg`The server cannot write there. Check that the disk is connected, and the folder's permissions.`,
  disk_full: msg`The disk is nearly full. Free some space.`,
  dump_failed: msg`The database could not be read. Show this to whoever looks after the server.`,
  damaged: msg`The copy is damaged or missing. Check that disk or bucket.`,
  wrong_key: msg`The copy does not open with today's recovery key. Back up again.`,
  restore_failed: msg`The copy could not be restored. Show this to whoever looks after the server.`,
  books_differ: msg`The copy restores, but its books do not agree. Show this to whoever looks after the server.`,
  other: msg`It did not work. Check the details, or show this to whoever looks after the server.`,
};

interface Warning {
  tone: Tone;
  title: MessageDescriptor;
  message: MessageDescriptor;
}

export const CONCERNS: Record<BackupConcern, Warning> = {
  failing: {
    tone: 'danger',
    title: msg`Backups are failing`,
    message: msg`At least one destination did not get the last backup.`,
  },
  drill_failed: {
    tone: 'danger',
    title: msg`The restore drill failed`,
    message: msg`A backup may not bring your data back.`,
  },
  key_not_saved: {
    tone: 'warning',
    title: msg`Save the recovery key`,
    message: msg`If the server is lost, no backup opens without it.`,
  },
  only_on_machine: {
    tone: 'warning',
    title: msg`No backup is off this server`,
    message: msg`If it breaks or is stolen, everything is lost. Add cloud storage or a network drive.`,
  },
};

export const formatSize = (bytes: number): string =>
  bytes < 1e9 ? `${Math.max(bytes / 1e6, 0.1).toFixed(1)} MB` : `${(bytes / 1e9).toFixed(1)} GB`;
