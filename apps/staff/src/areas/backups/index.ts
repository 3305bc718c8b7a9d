import { guarded } from '@/areas/accounts';
import { BackupsScreen } from './BackupsScreen';

export { BackupWarning } from './BackupWarning';

export const Backups = guarded('backups.manage', BackupsScreen);
