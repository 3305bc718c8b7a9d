import type { Area } from '../platform';
import { serveDownloads } from './download';
import { handlers } from './handlers';

export type { Archive } from './archive';
export { backUp, type Delivery } from './backing-up';
export { withChosenCopy } from './choosing';
export { openBackups, type Backups } from './context';
export { runDrill, type Verify } from './drill';
export { majorOf } from './dump';
export { flushFolder, parseAddress } from './places';
export {
  isRecoveryKeySaved,
  noteRecoveryKeySaved,
  readRecoveryKey,
  recoveryKeyOf,
} from './recovery-key';
export { checkRestorable, restoreInto } from './restoring';
export { BackupSchedule } from './schedule';
export type * from './tables';

export const backupsArea: Area = { handlers, webhooks: serveDownloads };
