import type { BackupFailure } from '@phone-retail/core';
import type { Generated } from 'kysely';
import type { CompanyRow } from '../platform';

declare module '../platform/database/tables' {
  interface Tables {
    backupDestinations: CompanyRow & { id: string; keys: Buffer };
    backupOutcomes: CompanyRow & {
      subject: string;
      triedAt: string;
      failure: BackupFailure | null;
      /** This and what follows describe the last success. */
      succeededAt: string | null;
      changeMark: string | null;
      bytes: number | null;
      offMachine: Generated<boolean>;
    };
    savedRecoveryKeys: CompanyRow & { fingerprint: string };
  }
}
