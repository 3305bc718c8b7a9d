import { DAY, HOUR, type BackupFailure, type BackupStatus } from '@phone-retail/core';
import type { Insertable } from 'kysely';
import type { Tables } from '../platform';
import type { Backups } from './context';
import { listDestinations } from './destinations';
import { isRecoveryKeySaved } from './recovery-key';

/** The subject of the restore drill's outcome. Every other is a destination's id. */
export const DRILL = 'drill';

export async function readOutcomes({ inBooks }: Backups) {
  const rows = await inBooks((db) => db.from('backupOutcomes').selectAll().execute());
  return new Map(rows.map((row) => [row.subject, row]));
}

/** Columns that it leaves out stay as they were, so that a failure keeps the last success. */
export async function recordOutcome(
  { inBooks }: Backups,
  outcome: Insertable<Tables['backupOutcomes']>,
): Promise<void> {
  await inBooks((db) =>
    db
      .insertInto('backupOutcomes')
      .values(outcome)
      .onConflict((conflict) => conflict.columns(['companyId', 'subject']).doUpdateSet(outcome))
      .execute(),
  );
}

/** How long ago, or how far ahead if the clock has since been put back. Endless for never. */
export const ageOf = ({ clock }: Backups, instant: string | null | undefined): number =>
  instant ? Math.abs(clock.now().getTime() - Date.parse(instant)) : Infinity;

/** Even an idle shop copies daily, so a longer silence is a fault that nothing has recorded. */
function silenceSince(backups: Backups, triedAt: string | undefined): BackupFailure | null {
  if (!triedAt || ageOf(backups, triedAt) < DAY + HOUR) return null;
  return { reason: 'other', detail: `No backup has been made since ${triedAt}.` };
}

export async function readStatus(backups: Backups): Promise<Omit<BackupStatus, 'running'>> {
  const outcomes = await readOutcomes(backups);
  function outcomeOf(subject: string) {
    const { succeededAt = null, failure = null } = outcomes.get(subject) ?? {};
    return { succeededAt, failure };
  }
  return {
    destinations: (await listDestinations(backups)).map(({ address, ...destination }) => {
      const { bytes = null, offMachine = false, triedAt } = outcomes.get(destination.id) ?? {};
      const outcome = outcomeOf(destination.id);
      outcome.failure ??= silenceSince(backups, triedAt);
      const { kind } = address;
      return { ...destination, ...outcome, kind, bytes, offMachine };
    }),
    drill: outcomeOf(DRILL),
    recoveryKeySaved: await isRecoveryKeySaved(backups),
  };
}
