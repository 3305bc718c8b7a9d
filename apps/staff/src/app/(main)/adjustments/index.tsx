export { Adjustments as default } from '@/areas/adjustments';
