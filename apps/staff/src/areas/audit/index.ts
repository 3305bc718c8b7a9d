import { guarded } from '@/areas/accounts';
import { AuditScreen } from './AuditScreen';
import { DownloadScreen } from './DownloadScreen';

export const Audit = guarded('audit.view', AuditScreen);
export const CompanyDownload = guarded('audit.view', DownloadScreen);
