import type { RawBuilder } from 'kysely';
import type { Work } from './work';

/** Recomputes something from the ledgers, and describes each difference in a line. */
export type BookCheck = (work: Work) => Promise<string[]>;

/** A check whose query returns the rows that are wrong. One statement sees one moment of the books. */
export const noRows =
  (complaint: string, query: RawBuilder<unknown>): BookCheck =>
  async ({ db }) => {
    const { rows } = await query.execute(db);
    return rows.map((row) => `${complaint}: ${JSON.stringify(row)}`);
  };
