import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { openArchive } from '../apps/server/src/backups/archive';
import { readRecoveryKey } from '../apps/server/src/backups/recovery-key';
import { lendBackups } from '../apps/server/src/backups/testing/lend';
import { expect, test } from './support/fixtures';

const A_BACKUP = 60_000;

test('the owner saves the recovery key, adds a destination, downloads a copy and hears of a failure', async ({
  server,
  shop,
  signedIn,
}) => {
  const { dataDir, schedule, stop } = await lendBackups(server);
  const nas = join(dataDir, 'nas');
  const till = await signedIn(shop.owner);
  async function download(button: string) {
    const [file] = await Promise.all([till.page.waitForEvent('download'), till.tap(button)]);
    return file.path();
  }

  await till.sees('请保存恢复密钥');
  await till.tap('去处理');
  await till.tap('查看密钥');
  const recoveryKey = readRecoveryKey(await readFile(await download('保存为文件'), 'utf8'));
  expect(readRecoveryKey(await till.figure('recovery-key').innerText())).toBe(recoveryKey);
  await till.tap('我已保存');
  await till.tap('确认已保存');
  await till.sees('已妥善保存');

  await writeFile(nas, '');
  await till.tap('添加备份位置');
  await till.page.getByRole('radio', { name: '文件夹' }).click();
  await till.fill({ 服务器上的文件夹: nas });
  await till.tap('测试并添加');
  await till.sees(/服务器无法写入/);
  await rm(nas);
  await till.tap('测试并添加');
  await expect(till.page.getByText('本机', { exact: true })).toHaveCount(3, { timeout: A_BACKUP });
  await till.sees('还没有异地备份');
  await till.passesAxe();

  const { manifest } = await openArchive(await download('下载最新备份'), recoveryKey);
  expect(manifest.masterKey).toBe(server.options.masterKey.toString('hex'));

  await rm(nas, { recursive: true });
  await writeFile(nas, '');
  schedule.backUpNow();
  await till.sees('备份失败', A_BACKUP);
  await till.tap(/nas/);
  await till.sees(/^服务器无法写入/);
  await till.open('/');
  await till.sees('备份失败');
  await stop();
});
