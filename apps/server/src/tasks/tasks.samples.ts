import { api } from '@phone-retail/core';
import { randomUUID } from 'node:crypto';
import { photo } from '../testing/fixtures';
import type { Samples, World } from '../testing/samples';

const task = ({ storeA }: World) => ({
  title: '更换海报',
  dueDate: '2099-01-01',
  storeIds: [storeA],
});
async function taskId(world: World) {
  const { items } = await world.me
    .call(api.createTasks, task(world))
    .catch(() => world.owner.call(api.createTasks, task(world)));
  return { taskId: items[0].id };
}

export default {
  listTasks: (world) => taskId(world).then(() => ({})),
  getTask: taskId,
  async getTaskPhoto(world) {
    const id = randomUUID();
    await world.owner.call(api.updateTask, { ...(await taskId(world)), id, photo: await photo() });
    return { commentId: id };
  },
  createTasks: task,
  updateTask: async (world) => ({ ...(await taskId(world)), progress: 50 }),
  uploadTaskUpdate: async (world) => ({
    ...(await taskId(world)),
    format: 1,
    id: randomUUID(),
    storeId: world.storeA,
    authorId: world.me.id,
    deviceTime: new Date().toISOString(),
    progress: 50,
  }),
  deleteTask: taskId,
} satisfies Samples;
