import * as z from 'zod';
import { Id, Instant } from '../api/fields';

export const BackupFailure = z.object({
  reason: z.enum([
    'unreachable',
    'refused',
    'no_bucket',
    'unwritable',
    'disk_full',
    'dump_failed',
    'damaged',
    'wrong_key',
    'restore_failed',
    'books_differ',
    'other',
  ]),
  /** In the system's own words, for whoever mends it. */
  detail: z.string(),
});
export type BackupFailure = z.output<typeof BackupFailure>;

/** How a destination, or the restore drill, has fared. */
const Outcome = z.object({
  succeededAt: Instant.nullable(),
  /** Of the last try. */
  failure: BackupFailure.nullable(),
});

export const BackupDestination = Outcome.extend({
  id: Id,
  kind: z.enum(['folder', 'bucket']),
  location: z.string(),
  /** Built-in folders make the number up to three. */
  source: z.enum(['built_in', 'operator', 'owner']),
  /** Its last copy went to another machine. */
  offMachine: z.boolean(),
  bytes: z.int().nullable(),
});
export type BackupDestination = z.output<typeof BackupDestination>;

export const BackupStatus = z.object({
  destinations: z.array(BackupDestination),
  drill: Outcome,
  recoveryKeySaved: z.boolean(),
  running: z.boolean(),
});
export type BackupStatus = z.output<typeof BackupStatus>;

export type BackupConcern = 'failing' | 'drill_failed' | 'key_not_saved' | 'only_on_machine';

/** What the owner must see to, worst first. */
export function backupConcerns(status: BackupStatus): BackupConcern[] {
  const { destinations, drill, recoveryKeySaved } = status;
  const concerns: BackupConcern[] = [];
  if (destinations.some(({ failure }) => failure)) concerns.push('failing');
  if (drill.failure) concerns.push('drill_failed');
  if (!recoveryKeySaved) concerns.push('key_not_saved');
  if (!destinations.some(({ offMachine }) => offMachine)) concerns.push('only_on_machine');
  return concerns;
}
