export { Backups as default } from '@/areas/backups';
