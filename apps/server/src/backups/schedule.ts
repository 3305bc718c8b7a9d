import { MINUTE, SECOND } from '@phone-retail/core';
import { setTimeout as sleep } from 'node:timers/promises';
import { listCompanyIds, NO_COMPANY, runWork, type Services } from '../platform';
import { backUp, backUpIfDue } from './backing-up';
import type { Backups } from './context';
import { runDrillIfDue, type Verify } from './drill';

const LOOK_FOR_CHANGES_EVERY = 15 * SECOND;
const LOOK_FOR_DRILL_EVERY = 10 * MINUTE;
/** Short enough for a service manager that waits ten seconds. */
const LAST_BACKUP_PATIENCE = 6 * SECOND;

declare module '../platform/services' {
  interface Services {
    /** Only where the company's owner runs the server. Elsewhere backups are the operator's. */
    ownBackups?: BackupSchedule;
  }
}

/** Backs up and drills for as long as a server runs. */
export class BackupSchedule {
  private readonly stopping = new AbortController();
  private readonly tasks = new Set<Promise<unknown>>();
  /** Backups that someone asked for and that have not ended. */
  private asked = 0;

  constructor(
    readonly backups: Backups,
    private readonly services: Services,
  ) {}

  get isBackingUp(): boolean {
    return this.asked > 0;
  }

  /** A copy holds every company, so it is offered only to one that has the server to itself. */
  async offerToOwner(): Promise<void> {
    const isShared = this.backups.openSignup || (await listCompanyIds(this.services)).length > 1;
    if (!isShared) this.services.ownBackups = this;
  }

  start(verify: Verify, everyMs = LOOK_FOR_CHANGES_EVERY): void {
    const { backups } = this;
    const { signal } = this.stopping;
    this.repeat(0, everyMs, async () => (await backUpIfDue(backups, { signal })).length > 0);
    this.repeat(LOOK_FOR_DRILL_EVERY, LOOK_FOR_DRILL_EVERY, async () =>
      Boolean(await runDrillIfDue(backups, { verify, signal })),
    );
  }

  /** Returns at once. One backup may wait behind another, since the first may miss a change. */
  backUpNow(): void {
    if (this.asked > 1) return;
    this.asked++;
    void this.run(() =>
      backUp(this.backups, { signal: this.stopping.signal })
        .then(() => true)
        .finally(() => this.asked--),
    );
  }

  async stop(): Promise<void> {
    this.stopping.abort();
    await Promise.all(this.tasks);
  }

  /** For a server that has stopped: a shop's computer may now stay off until the morning. */
  async backUpLastChanges(): Promise<void> {
    const signal = AbortSignal.timeout(LAST_BACKUP_PATIENCE);
    await this.run(() => backUpIfDue(this.backups, { pauseMs: 0, signal }).then(() => false));
  }

  private repeat(firstMs: number, everyMs: number, task: () => Promise<boolean>): void {
    const { signal } = this.stopping;
    const loop = async () => {
      for (let waitMs = firstMs; ; waitMs = everyMs) {
        await sleep(waitMs, undefined, { signal });
        await this.run(task);
      }
    };
    // Only the stop ends it.
    loop().catch(() => undefined);
  }

  /** The task says whether it has news for the owner's screens. */
  private run(task: () => Promise<boolean>): Promise<void> {
    const running = task()
      .then((hasNews) => (hasNews ? this.announce() : undefined))
      .catch((error: unknown) => this.backups.log.warn({ err: error }, 'could not back up'))
      .finally(() => this.tasks.delete(running));
    this.tasks.add(running);
    return running;
  }

  private async announce(): Promise<void> {
    if (!this.services.ownBackups) return;
    for (const companyId of await listCompanyIds(this.services)) {
      await runWork(this.services, companyId, (work) => work.changed('backups', NO_COMPANY));
    }
  }
}
