export { TasksScreen as default } from '@/areas/tasks';
