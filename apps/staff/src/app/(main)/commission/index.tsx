export { Commission as default } from '@/areas/commission';
