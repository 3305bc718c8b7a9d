import { HOUR } from '@phone-retail/core';
import { I1 } from '@phone-retail/server/testing';
import { expect, test } from './support/fixtures';

test("the till says that the server's disk is full, and goes on selling for cash", async ({
  server,
  shop,
  signedIn,
}) => {
  const till = await signedIn(shop.assistant, '/sell');
  const { disk } = server.services.database;
  disk.note(true, HOUR);
  await till.sellForCash(I1, '¥2,999.00');
  await till.tap('服务器磁盘已满 · 1 单未同步');
  await till.sees('服务器磁盘已满，请老板清理磁盘空间。');
  await till.tap('立即同步');

  disk.note(false, HOUR);
  await till.synced();
  expect(await shop.qty(shop.phone)).toBe(2);
});
