import {
  DONE,
  maySetProgress,
  Problem,
  type Api,
  type ParsedInputOf,
  type QueuedTaskUpdate,
  type Rights,
  type TaskUpdate,
} from '@phone-retail/core';
import { believedTime, vetAuthor, type Upload } from '../accounts';
import { found, newId, openPicture, type Command, type Work } from '../platform';
import type { TaskRow } from './tables';
import { allTasks, withStatus } from './tasks';

const PHOTO = { bytes: 12 * 1024 * 1024, pixels: 64_000_000, side: 1400 };

/** Encoded afresh, which also drops where it was taken. */
async function sealPhoto({ services, companyId }: Work, base64: string): Promise<Buffer> {
  const image = await openPicture(Buffer.from(base64, 'base64'), PHOTO);
  if (typeof image === 'string')
    throw new Problem(image === 'not_an_image' ? 'photo_not_an_image' : 'photo_too_large');
  const jpeg = await image
    .resize(PHOTO.side, PHOTO.side, { fit: 'inside', withoutEnlargement: true })
    .jpeg()
    .toBuffer()
    .catch(() => null);
  if (!jpeg) throw new Problem('photo_not_an_image');
  return services.vault.seal(companyId, jpeg.toString('base64'));
}

const lockTask = (work: Work, id: string) =>
  allTasks(work).where('id', '=', id).forUpdate().executeTakeFirst();

interface Author {
  userId: string;
  rights: Rights;
  at: string;
}

async function apply(
  work: Work,
  task: TaskRow,
  { userId, rights, at }: Author,
  update: TaskUpdate & { id: string },
): Promise<void> {
  const { db } = work;
  const { id, progress = null, text = '', photo } = update;
  if (progress === null && !text && !photo) throw new Problem('invalid_input', { field: 'text' });
  if (progress !== null && !maySetProgress(task, userId, rights)) throw new Problem('forbidden');
  if (await db.from('taskComments').select('id').where('id', '=', id).executeTakeFirst()) return;

  db.insert('taskComments', [
    {
      id,
      taskId: task.id,
      authorId: userId,
      text,
      progress,
      at,
      photo: photo ? await sealPhoto(work, photo) : null,
    },
  ]);
  work.changed('taskComments', id, task.storeId);
  const isOvertaken =
    task.progressAt !== task.createdAt && Date.parse(at) < Date.parse(task.progressAt);
  if (progress === null || isOvertaken) return;
  task.progress = progress;
  db.send(db.update('tasks').set({ progress, progressAt: at }).where('id', '=', task.id));
  work.changed('tasks', task.id, task.storeId);
}

export async function updateTask(
  command: Command,
  { taskId, id = newId(), ...update }: ParsedInputOf<Api['updateTask']>,
) {
  const { actor, now } = command;
  const task = found(await lockTask(command, taskId));
  command.stores.require(task.storeId);
  await apply(command, task, { userId: actor.userId, rights: actor, at: now }, { ...update, id });
  return withStatus(task);
}

export async function uploadTaskUpdate(upload: Upload, queued: QueuedTaskUpdate) {
  const { userId, rights, allowed } = await vetAuthor(upload, queued);
  const task = await lockTask(upload, queued.taskId);
  // Deleted meanwhile, and its comments with it.
  if (!task) return DONE;
  if (!allowed || task.storeId !== queued.storeId) throw new Problem('forbidden');
  await apply(
    upload,
    task,
    { userId, rights, at: believedTime(upload, queued.deviceTime) ?? upload.now },
    queued,
  );
  return DONE;
}
