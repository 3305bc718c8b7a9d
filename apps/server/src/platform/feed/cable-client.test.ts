import { CHANGES_CHANNEL } from '@phone-retail/core';
import { EventEmitter } from 'node:events';
import { expect, onTestFinished, test, vi } from 'vitest';
import { CableClient } from './cable-client';

test("in a crowd, other stores' sales are told together and soon, and the store's own at once", async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const socket = Object.assign(new EventEmitter(), { send: vi.fn() });
  const client = new CableClient(socket, async () => ['here']);
  await client.open();
  const identifier = JSON.stringify({ channel: CHANGES_CHANNEL });
  socket.emit('message', JSON.stringify({ command: 'subscribe', identifier }));
  await vi.advanceTimersByTimeAsync(0);
  const timesTold = () =>
    socket.send.mock.calls.filter(([text]) => text.includes('changed')).length;
  const saleAt = (storeId) => client.hear([{ topic: 'stock' }, { topic: 'orders', storeId }], true);

  for (const storeId of ['there', 'yonder', 'there']) saleAt(storeId);
  expect(timesTold()).toBe(0);
  vi.advanceTimersByTime(6000);
  expect(timesTold()).toBe(1);
  saleAt('here');
  expect(timesTold()).toBe(2);
});
