export { TaskScreen as default } from '@/areas/tasks';
