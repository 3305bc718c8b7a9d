import { guarded } from '@/areas/accounts';
import { NewTaskScreen } from './NewTaskScreen';

export { TaskScreen } from './TaskScreen';
export { TasksScreen } from './TasksScreen';

export const NewTask = guarded('tasks.assign', NewTaskScreen);
