export { Reports as default } from '@/areas/reports';
