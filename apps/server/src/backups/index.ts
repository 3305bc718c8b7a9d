import type { Area } from '../platform';
import { serveDownloads } from './download';
import { handlers } from './handlers';

export { openArchive, type Archive } from './archive';
export { backUp, type Delivery } from './backing-up';
export { openBackups, withWorkFile, type BackupOptions, type Backups } from './context';
export { runDrill, type Verify } from './drill';
export { BackupError, failureOf } from './failures';
export { flushFolder, locationOf, parseAddress } from './places';
export {
  isRecoveryKeySaved,
  noteRecoveryKeySaved,
  readRecoveryKey,
  recoveryKeyOf,
} from './recovery-key';
export { checkRestorable, fetchCopy, listCopies, restoreInto } from './restoring';
export { BackupSchedule } from './schedule';
export type * from './tables';

export const backupsArea: Area = { handlers, webhooks: serveDownloads };
