export { NewTask as default } from '@/areas/tasks';
