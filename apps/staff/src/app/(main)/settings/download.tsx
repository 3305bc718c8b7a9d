export { CompanyDownload as default } from '@/areas/audit';
