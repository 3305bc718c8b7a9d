export { ShiftClosing as default } from '@/areas/shifts';
