export { NewAdjustment as default } from '@/areas/adjustments';
