import { I4 } from '@phone-retail/server/testing';
import { readFile } from 'node:fs/promises';
import readWorkbook from 'read-excel-file/node';
import { expect, test } from './support/fixtures';

async function chooseFile(till, button, lines) {
  const chooser = till.page.waitForEvent('filechooser');
  await till.tap(button);
  const buffer = Buffer.from(lines.join('\r\n'));
  await (await chooser).setFiles({ name: '库存明细.csv', mimeType: 'text/csv', buffer });
}

const report = (imei) => [
  '库存明细表',
  '',
  '货号,商品,串号,数量,拿货价',
  `HW-M70,华为 Mate 70,${imei},1,"¥2,600.00"`,
  'CBL-1,数据线,,１２,10',
];

test('@stock a damaged file is refused by row, and the mended one is imported, exported and reversed', async ({
  shop,
  signedIn,
}) => {
  const till = await signedIn(shop.owner, '/imports');
  await till.page.getByRole('radio', { name: '期初库存' }).click();
  await till.passesAxe();
  await chooseFile(till, '选择文件', report('8.69999E+14'));
  await till.sees('第 4 行 · 串码 · 8.69999E+14');
  await till.sees(/设为“文本”格式/);
  await till.passesAxe();

  await chooseFile(till, '重新选择文件', report(I4));
  await till.sees('¥2,770.00');
  await till.page.getByRole('combobox', { name: 'E · 拿货价' }).click();
  await till.page.getByRole('radio', { name: '成本价' }).click();
  await till.sees('¥2,720.00');
  await till.tap('导入 2 行');
  await till.sees('整个文件已导入。');
  await till.passesAxe();
  expect([await shop.qty(shop.phone), await shop.qty(shop.cable)]).toEqual([4, 12]);

  await till.open('/exports');
  await till.passesAxe();
  const download = till.page.waitForEvent('download');
  await till.tap(/^库存$/);
  const [{ data }] = await readWorkbook(await readFile(await (await download).path()));
  expect(data).toContainEqual(['Store A', 'CBL-1', '数据线', 12, 0, 0, 0, 10]);

  await till.open('/imports');
  await till.tap(/^库存明细\.csv/);
  await till.tap('撤销这次导入');
  await till.fill({ 原因: '选错了门店' });
  await till.tap('确认撤销');
  await till.sees('已撤销');
  expect([await shop.qty(shop.phone), await shop.qty(shop.cable)]).toEqual([3, 0]);
});
