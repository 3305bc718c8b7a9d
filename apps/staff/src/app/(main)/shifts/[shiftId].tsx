export { ShiftSummary as default } from '@/areas/shifts';
