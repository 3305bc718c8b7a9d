import { SECOND } from '@phone-retail/core';
import pg from 'pg';
import { isDiskLow } from '../../host';

const DISK_FULL = '53100';
// A lost connection, too few resources, a shutdown, a failing disk, a standby not yet promoted.
const NO_FAULT_OF_THE_REQUEST = /^(08|53|57P|58|25006)/;

/** The database cannot serve for now. Unlike a `Problem`, this is no verdict on the request. */
export class Outage extends Error {
  override name = 'Outage';

  constructor(
    readonly code: 'unavailable' | 'disk_full',
    cause?: unknown,
  ) {
    super(cause instanceof Error ? cause.message : code, { cause });
  }
}

export const isOutage = (error: unknown): boolean =>
  error instanceof pg.DatabaseError && NO_FAULT_OF_THE_REQUEST.test(error.code ?? '');

/** Knows whether the database has room: by looking, if its folder is here, and by its errors. */
export class Disk {
  private isFull = false;
  private knownUntil = 0;

  constructor(private readonly dir?: string) {}

  /** PostgreSQL crashes when its log meets a full disk, so writes stop a little before that. */
  assertRoom(): void {
    if (this.lacksRoom()) throw new Outage('disk_full');
  }

  explain(cause: unknown): Outage {
    if (cause instanceof pg.DatabaseError && cause.code === DISK_FULL) this.note(true, 10 * SECOND);
    return new Outage(this.lacksRoom() ? 'disk_full' : 'unavailable', cause);
  }

  private lacksRoom(): boolean {
    if (performance.now() >= this.knownUntil) {
      this.note(this.dir !== undefined && isDiskLow(this.dir), SECOND);
    }
    return this.isFull;
  }

  private note(isFull: boolean, forMs: number): void {
    this.isFull = isFull;
    this.knownUntil = performance.now() + forMs;
  }
}
