import * as z from 'zod';
import { can, type Rights } from '../accounts/permissions';
import { Day, Done, Id, Instant, PageQuery, pageOf, requiredText, text } from '../api/fields';
import { route } from '../api/route';
import { secret } from '../api/visibility';
import { QUEUE_FORMAT } from '../sales/offline';

export const TaskStatus = z.enum(['todo', 'doing', 'done']);
export type TaskStatus = z.output<typeof TaskStatus>;

const Progress = z.int().min(0).max(100);

export function statusAt(progress: number): TaskStatus {
  if (progress === 0) return 'todo';
  return progress === 100 ? 'done' : 'doing';
}

export const Task = z.object({
  id: Id,
  title: z.string(),
  detail: z.string(),
  storeId: Id,
  /** Null for anyone in the store. */
  assigneeId: Id.nullable(),
  dueDate: Day,
  progress: Progress,
  status: TaskStatus,
  createdBy: Id,
  createdAt: Instant,
});
export type Task = z.output<typeof Task>;

export const isOverdue = ({ dueDate, progress }: Task, today: string) =>
  progress < 100 && dueDate < today;

/** `open` is whatever is not done. */
export const TaskFilter = z.enum(['open', 'overdue', ...TaskStatus.options]);
export type TaskFilter = z.output<typeof TaskFilter>;

export function passesFilter(task: Task, filter: TaskFilter, today: string): boolean {
  if (filter === 'open') return task.status !== 'done';
  return filter === 'overdue' ? isOverdue(task, today) : task.status === filter;
}

/** Progress is for the assignee to set, or anyone if there is none, or a manager. */
export const maySetProgress = (task: Pick<Task, 'assigneeId'>, userId: string, rights: Rights) =>
  (task.assigneeId ?? userId) === userId || can(rights, 'tasks.assign');

export const TaskComment = z.object({
  id: Id,
  authorId: Id,
  text: z.string(),
  /** The progress that it set. */
  progress: Progress.nullable(),
  hasPhoto: z.boolean(),
  at: Instant,
});
export type TaskComment = z.output<typeof TaskComment>;

/** A picture of 12 MB, in base64. */
export const MAX_TASK_PHOTO_LENGTH = 16 * 1024 * 1024;

export const TaskUpdate = z.object({
  progress: Progress.optional(),
  text: text(500).optional(),
  photo: secret(z.string().max(MAX_TASK_PHOTO_LENGTH).optional()),
});
export type TaskUpdate = z.output<typeof TaskUpdate>;

export const QueuedTaskUpdate = TaskUpdate.extend({
  format: z.literal(QUEUE_FORMAT),
  id: Id,
  taskId: Id,
  storeId: Id,
  authorId: Id,
  deviceTime: Instant,
});
export type QueuedTaskUpdate = z.output<typeof QueuedTaskUpdate>;

export const TaskFields = z.object({
  title: requiredText(80),
  detail: text(1000).default(''),
  dueDate: Day,
  /** Each of them gets a task of its own. */
  storeIds: z.array(Id).min(1).max(200),
  /** With one store only. */
  assigneeId: Id.nullish(),
});

export const taskRoutes = {
  listTasks: route({
    method: 'GET',
    path: '/api/tasks',
    summary: "The tasks of the caller's stores, newest first",
    access: 'signed-in',
    scope: 'own-stores',
    input: PageQuery.extend({ status: TaskFilter.optional() }),
    reply: pageOf(Task),
    topics: ['tasks'],
  }),
  getTask: route({
    method: 'GET',
    path: '/api/tasks/{taskId}',
    summary: 'Read a task with its comments, oldest first',
    access: 'signed-in',
    scope: 'own-stores',
    reply: Task.extend({ comments: z.array(TaskComment) }),
    topics: ['tasks', 'taskComments'],
  }),
  getTaskPhoto: route({
    method: 'GET',
    path: '/api/task-photos/{commentId}',
    summary: "A comment's photo, as a JPEG in base64",
    access: 'signed-in',
    scope: 'own-stores',
    reply: z.object({ jpeg: z.string() }),
  }),
  createTasks: route({
    method: 'POST',
    path: '/api/tasks',
    summary: 'Give a task to one person, or to each of some stores',
    access: 'tasks.assign',
    scope: 'own-stores',
    input: TaskFields,
    reply: pageOf(Task),
  }),
  updateTask: route({
    method: 'POST',
    path: '/api/tasks/{taskId}/updates',
    summary: 'Comment on a task, or as its assignee or a manager set its progress',
    access: 'signed-in',
    scope: 'own-stores',
    input: TaskUpdate.extend({ id: Id.optional() }),
    bodyBytes: MAX_TASK_PHOTO_LENGTH + 4096,
    reply: Task,
  }),
  uploadTaskUpdate: route({
    method: 'POST',
    path: '/api/queue/task-updates',
    summary: 'The same, made offline; progress set later by someone else stands',
    access: 'device',
    scope: 'own-stores',
    input: QueuedTaskUpdate,
    bodyBytes: MAX_TASK_PHOTO_LENGTH + 4096,
    reply: Done,
  }),
  deleteTask: route({
    method: 'DELETE',
    path: '/api/tasks/{taskId}',
    summary: 'Delete a task that the caller created',
    access: 'tasks.assign',
    scope: 'own-stores',
    reply: Done,
  }),
};
