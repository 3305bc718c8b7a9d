export { Adjustment as default } from '@/areas/adjustments';
