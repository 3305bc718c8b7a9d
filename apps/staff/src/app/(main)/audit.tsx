export { Audit as default } from '@/areas/audit';
