export { Return as default } from '@/areas/returns';
