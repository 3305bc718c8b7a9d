import type { Generated } from 'kysely';

/** Every table has this column. It defaults to the transaction's company. */
export interface CompanyRow {
  companyId: Generated<string>;
}

/** Each area adds its own tables to this interface, in its `tables.ts`. */
export interface Tables {
  idempotencyKeys: CompanyRow & {
    callerId: string;
    key: string;
    requestHash: string;
    /** Encrypted. */
    reply: Buffer | null;
    at: string;
  };
  rateCounts: CompanyRow & { key: string; count: number; endsAt: string };
  auditLog: CompanyRow & {
    id: string;
    action: string;
    userId: string | null;
    deviceId: string | null;
    input: object;
    at: string;
  };
  feeds: CompanyRow & {
    epoch: Generated<string>;
    seq: Generated<number>;
    prunedSeq: Generated<number>;
  };
  changes: CompanyRow & {
    id: Generated<number>;
    /** Null until the change is numbered, after its commit. */
    seq: number | null;
    /** JSON: an array of `Change`. */
    records: string;
    at: Generated<string>;
  };
}
