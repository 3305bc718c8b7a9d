export { ShiftHistory as default } from '@/areas/shifts';
