import { api, MINUTE } from '@phone-retail/core';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { expectRefusal, photo, useShop } from '../testing/fixtures';

let shop, server, taskId;
useShop(async (opened, running) => {
  [shop, server] = [opened, running];
  const task = {
    title: '回访',
    dueDate: '2020-01-01',
    storeIds: [shop.storeA],
    assigneeId: shop.assistant.id,
  };
  [{ id: taskId }] = (await shop.manager.call(api.createTasks, task)).items;
});

const update = (fields, person = shop.assistant) =>
  person.call(api.updateTask, { taskId, ...fields });
const read = () => shop.manager.call(api.getTask, { taskId });

test('progress sets the status, and is for the assignee or a manager to set', async () => {
  const statuses = [];
  for (const progress of [50, 100, 0]) statuses.push((await update({ progress })).status);
  expect(statuses).toEqual(['doing', 'done', 'todo']);
  expect((await shop.manager.call(api.listTasks, { status: 'overdue' })).items).toHaveLength(1);

  const colleague = await shop.hire('刘洋', shop.roles.assistant);
  await expectRefusal(update({ progress: 100 }, colleague), 'forbidden');
  await update({ text: '我来帮忙' }, colleague);
});

test('an update made offline arrives once, with its photo, and does not undo a later one', async () => {
  const deviceTime = server.clock.now().toISOString();
  const queued = {
    format: 1,
    id: randomUUID(),
    taskId,
    storeId: shop.storeA,
    authorId: shop.assistant.id,
    deviceTime,
    progress: 30,
    photo: await photo(),
  };
  server.clock.advance(MINUTE);
  await update({ progress: 80 }, shop.manager);
  await Promise.all([1, 2].map(() => shop.assistant.upload(api.uploadTaskUpdate, queued)));

  expect(await read()).toMatchObject({
    progress: 80,
    comments: [{ progress: 30, hasPhoto: true }, { progress: 80 }],
  });
  expect((await shop.manager.call(api.getTaskPhoto, { commentId: queued.id })).jpeg).toMatch(
    /^\/9j\//,
  );
  await expectRefusal(update({ photo: 'bm90IGEgcGljdHVyZQ==' }), 'photo_not_an_image');
});

test('each store gets a task of its own, and only its maker deletes it', async () => {
  const { items } = await shop.owner.call(api.createTasks, {
    title: '换海报',
    dueDate: '2099-01-01',
    storeIds: [shop.storeA, shop.storeB],
  });
  expect((await shop.assistant.call(api.listTasks, {})).items.map(({ id }) => id)).toEqual([
    items[0].id,
    taskId,
  ]);
  await expectRefusal(shop.owner.call(api.deleteTask, { taskId }), 'forbidden');
  await shop.manager.call(api.deleteTask, { taskId });
  await expectRefusal(read(), 'not_found');
});
