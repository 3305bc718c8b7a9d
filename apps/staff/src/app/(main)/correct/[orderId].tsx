export { OrderCorrection as default } from '@/areas/sales';
