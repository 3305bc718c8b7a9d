export { RunningShift as default } from '@/areas/shifts';
