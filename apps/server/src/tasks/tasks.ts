import {
  addDays,
  dayOf,
  DONE,
  Problem,
  statusAt,
  type Api,
  type ParsedInputOf,
} from '@phone-retail/core';
import { sql } from 'kysely';
import { companyDay, loadStaffMember } from '../accounts';
import {
  anyOf,
  found,
  newestFirst,
  newId,
  readPage,
  readSelection,
  type Collection,
  type Command,
  type Work,
} from '../platform';
import type { TaskRow } from './tables';

export const withStatus = (row: TaskRow) => ({ ...row, status: statusAt(row.progress) });

export const allTasks = ({ db }: Work) => db.from('tasks').selectAll();

async function loadOwnTask(command: Command, id: string): Promise<TaskRow> {
  const task = found(await allTasks(command).where('id', '=', id).executeTakeFirst());
  command.stores.require(task.storeId);
  return task;
}

export async function listTasks(command: Command, input: ParsedInputOf<Api['listTasks']>) {
  const conditions = {
    open: sql<boolean>`progress < 100`,
    todo: sql<boolean>`progress = 0`,
    doing: sql<boolean>`progress between 1 and 99`,
    done: sql<boolean>`progress = 100`,
    overdue: sql<boolean>`progress < 100 and due_date < ${dayOf(command.now, command.actor.timeZone)}`,
  };
  let query = allTasks(command).where('storeId', '=', anyOf(command.stores.covering()));
  if (input.status) query = query.where(conditions[input.status]);
  const page = await readPage(query, newestFirst('createdAt'), input);
  return { ...page, items: page.items.map(withStatus) };
}

export async function getTask(command: Command, { taskId }: { taskId: string }) {
  const task = await loadOwnTask(command, taskId);
  const comments = await command.db
    .from('taskComments')
    .select([
      'id',
      'authorId',
      'text',
      'progress',
      'at',
      sql<boolean>`photo is not null`.as('hasPhoto'),
    ])
    .where('taskId', '=', taskId)
    .orderBy('at')
    .orderBy('id')
    .execute();
  return { ...withStatus(task), comments };
}

export async function getTaskPhoto(command: Command, { commentId }: { commentId: string }) {
  const { taskId, photo } = found(
    await command.db
      .from('taskComments')
      .select(['taskId', 'photo'])
      .where('id', '=', commentId)
      .executeTakeFirst(),
  );
  await loadOwnTask(command, taskId);
  return {
    jpeg: command.services.vault.open(command.companyId, found(photo ?? undefined)) as string,
  };
}

export async function createTasks(
  command: Command,
  { storeIds, assigneeId = null, ...fields }: ParsedInputOf<Api['createTasks']>,
) {
  const { actor, now } = command;
  for (const storeId of storeIds) command.stores.require(storeId);
  const assignee = assigneeId ? await loadStaffMember(command, assigneeId) : undefined;
  if (
    assigneeId &&
    (storeIds.length > 1 ||
      !assignee?.active ||
      !storeIds.every((id) => assignee.storeIds.includes(id)))
  )
    throw new Problem('invalid_input', { field: 'assigneeId' });

  const rows = [...new Set(storeIds)].map((storeId): TaskRow => ({
    ...fields,
    id: newId(),
    storeId,
    assigneeId,
    progress: 0,
    progressAt: now,
    createdBy: actor.userId,
    createdAt: now,
  }));
  command.db.insert('tasks', rows);
  for (const { id, storeId } of rows) command.changed('tasks', id, storeId);
  return { items: rows.map(withStatus), nextCursor: null };
}

export async function deleteTask(command: Command, { taskId }: { taskId: string }) {
  const { createdBy, storeId } = await loadOwnTask(command, taskId);
  if (createdBy !== command.actor.userId) throw new Problem('forbidden');
  command.db.send(command.db.remove('tasks').where('id', '=', taskId));
  command.changed('tasks', taskId, storeId);
  return DONE;
}

export const taskCollection: Collection<'tasks'> = {
  name: 'tasks',
  async read(work, storeId, selection) {
    const monthAgo = addDays(await companyDay(work), -30);
    const current = allTasks(work)
      .where('storeId', '=', storeId)
      .where((eb) => eb('progress', '<', 100).or('dueDate', '>=', monthAgo));
    return (await readSelection(current, 'id', selection)).map(withStatus);
  },
};
