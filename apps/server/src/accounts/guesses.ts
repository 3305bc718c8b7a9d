import { DAY, MINUTE, Problem, SECOND } from '@phone-retail/core';
import { after, runWork, type Chore, type Services } from '../platform';

export interface GuessLimit {
  /** What is being guessed, and by whom. Only a keyed hash of it is stored. */
  target: string;
  /** Wrong guesses before the first wait. Each one after that doubles the wait. */
  free: number;
  longestWaitMs: number;
}

const FIRST_WAIT = MINUTE;
const FORGOTTEN_AFTER = 2 * DAY;

function waitLeft({ free, longestWaitMs }: GuessLimit, count: number, sinceLastMs: number): number {
  return count < free ? 0 : Math.min(FIRST_WAIT * 2 ** (count - free), longestWaitMs) - sinceLastMs;
}

/**
 * Runs the check of a guessable secret. The guess is counted first, so that parallel ones cannot
 * slip past the limit, and a right guess clears the count.
 */
export async function guess(
  { services, companyId }: { services: Services; companyId: string },
  limits: readonly GuessLimit[],
  isRight: () => boolean | Promise<boolean>,
): Promise<boolean> {
  const counted = limits.map((limit) => ({
    ...limit,
    target: services.vault.hash('guess', limit.target),
  }));

  await runWork(services, companyId, async ({ db, now }) => {
    for (const limit of counted) {
      const { target } = limit;
      const { count, lastAt } = await db
        .insertInto('guesses')
        .values({ target, count: 1, lastAt: now })
        .onConflict((conflict) =>
          conflict
            .columns(['companyId', 'target'])
            .doUpdateSet((eb) => ({ count: eb('guesses.count', '+', 1) })),
        )
        .returning(['count', 'lastAt'])
        .executeTakeFirstOrThrow();
      const wait = waitLeft(limit, count - 1, Date.parse(now) - Date.parse(lastAt));
      if (wait > 0)
        throw new Problem('too_many_attempts', { retryAfterSeconds: Math.ceil(wait / SECOND) });
      db.send(db.update('guesses').set({ lastAt: now }).where('target', '=', target));
    }
  });
  if (!(await isRight())) return false;

  await runWork(services, companyId, ({ db }) => {
    for (const { target } of counted) db.send(db.remove('guesses').where('target', '=', target));
  });
  return true;
}

export const forgetOldGuesses: Chore = (services, companyId) =>
  runWork(services, companyId, ({ db, now }) => {
    db.send(db.remove('guesses').where('lastAt', '<', after(now, -FORGOTTEN_AFTER)));
  });
