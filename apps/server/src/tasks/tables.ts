import type { Task, TaskComment } from '@phone-retail/core';
import type { CompanyRow } from '../platform';

export type TaskRow = Omit<Task, 'status'> & { progressAt: string };

declare module '../platform/database/tables' {
  interface Tables {
    tasks: CompanyRow & TaskRow;
    taskComments: CompanyRow &
      Omit<TaskComment, 'hasPhoto'> & { taskId: string; photo: Buffer | null };
  }
}
