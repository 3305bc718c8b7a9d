import { api, DAY, ExportedList, hasBody } from '@phone-retail/core';
import readWorkbook from 'read-excel-file/node';
import { describe, expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { I1, I1_SECOND, I2, I3, imei } from '../testing';
import { cash, expectRefusal, line, useShop } from '../testing/fixtures';
import { finish, importFile, upload } from '../testing/imports';
import { forgetOldDrafts } from './drafts';

let shop, server;
useShop((opened, running) => ([shop, server] = [opened, running]));

const productsNamed = async (q) => (await shop.owner.call(api.listProducts, { q })).items;
const sell = (product, more = {}) =>
  shop.assistant.call(api.createOrder, {
    storeId: shop.storeA,
    lines: [line(product, more)],
    payments: [cash(product.retailPrice * (more.qty ?? 1))],
  });
const reverse = ({ id }) => shop.owner.call(api.reverseImport, { importId: id, reason: '导错了' });
const faultsOf = ({ preview }) => preview.faults.map(({ row, code }) => [row, code]);
const hireWith = async (permissions, storeIds) => {
  const role = await shop.owner.call(api.createRole, {
    name: '文员',
    permissions,
    maxDiscountPct: 0,
  });
  return shop.hire('文员', role.id, storeIds);
};

describe('products', () => {
  const CASE = '名称,售价,数量\r\n手机壳,29.90,12\r\n';
  const inGbk = Buffer.concat([
    Buffer.from('c3fbb3c62ccadbbcdb2ccafdc1bf0d0acad6bbfabfc7', 'hex'),
    Buffer.from(',29.90,12\r\n'),
  ]);

  test.each([
    ['GBK', inGbk],
    ['UTF-8', CASE],
    ['UTF-8 with a BOM', `\ufeff${CASE}`],
  ])('a file in %s is read, and importing it again leaves the stock as it is', async (_, file) => {
    await importFile(shop, 'products', file);
    const [product] = await productsNamed('手机壳');
    expect(product).toMatchObject({ name: '手机壳', retailPrice: 2990 });
    await sell(product, { qty: 5 });
    await shop.owner.call(api.updateProduct, { productId: product.id, retailPrice: 3500 });

    expect((await importFile(shop, 'products', CASE)).counts).toMatchObject({
      unchanged: 1,
      qty: 0,
    });
    expect(await productsNamed('手机壳')).toMatchObject([{ retailPrice: 3500 }]);
    expect(await shop.qty(product)).toBe(7);
  });

  test('a file with more rows adds those alone, even when the old ones have sold out', async () => {
    await importFile(shop, 'products', CASE);
    const [product] = await productsNamed('手机壳');
    await sell(product, { qty: 12 });
    const draft = await upload(shop, 'products', `${CASE}挂绳,9.9,3`);
    expect(draft.preview.notes).toMatchObject([
      { row: 2, code: 'already_stocked' },
      { row: 3, code: 'no_cost' },
    ]);
    expect((await finish(shop, draft)).counts).toMatchObject({ created: 1, unchanged: 1, qty: 3 });
    expect(await shop.qty(product)).toBe(0);
  });

  test('a report with a title, gaps and a total is read like a clean file', async () => {
    const file = await writeWorkbook([
      ['星辰通讯商品资料'],
      [],
      ['序号', '零售价（元）', '货号', '*商品名称', '条形码', '类别', '颜色'],
      [1, '￥２，９９９．００', '00123', '小米 15', 6941812700011, '手机', '白色'],
      [],
      [2, 19.9, 'film-1', null, null, null, null],
      ['合计', 3018.9],
    ]).toBuffer();
    expect((await importFile(shop, 'products', file)).counts).toMatchObject({
      created: 1,
      updated: 1,
    });
    expect(await productsNamed('小米')).toMatchObject([
      {
        name: '小米 15 白色',
        sku: '00123',
        barcode: '6941812700011',
        retailPrice: 299900,
        serialTracked: true,
      },
    ]);
    expect(await productsNamed('钢化膜')).toMatchObject([
      { sku: 'FILM-1', retailPrice: 1990, cost: 800 },
    ]);
  });

  test('stock that has no cost is pointed out, and control characters are refused', async () => {
    const file = '名称,售价,进价,数量\n壳,29,,12\n赠品袋,0,0,50\n\u001b@膜,9,1,1';
    const draft = await upload(shop, 'products', file);
    expect(draft.preview.notes).toMatchObject([{ row: 2, code: 'no_cost' }]);
    expect(faultsOf(draft)).toEqual([[4, 'garbled']]);
  });

  test('every bad row is named, and none of the file goes in', async () => {
    const rows = [
      '名称,条码,售价',
      '甲,,1',
      '乙,,19.999',
      '',
      '甲,,2',
      '丙,,',
      '丁,,2,999.00',
      ',,5',
    ];
    const draft = await upload(shop, 'products', rows.join('\n'));
    expect(faultsOf(draft)).toEqual([
      [3, 'not_money'],
      [5, 'repeated'],
      [6, 'missing'],
      [7, 'extra_cells'],
      [8, 'missing'],
    ]);
    await expectRefusal(finish(shop, draft), 'import_has_errors');
    expect(await productsNamed('甲')).toEqual([]);
  });

  test('columns under unknown names are matched by the user', async () => {
    const draft = await upload(shop, 'products', '东西,卖多少\n挂绳,9.9');
    expect(draft.preview.lacking).toHaveLength(1);
    await expectRefusal(finish(shop, draft), 'import_has_errors');
    const columns = [
      { field: 'name', column: 0 },
      { field: 'retailPrice', column: 1 },
    ];
    const { preview } = await shop.owner.call(api.layOutImport, { importId: draft.id, columns });
    expect(preview.samples).toEqual([{ row: 2, cells: ['挂绳', '¥9.90'] }]);
    await finish(shop, draft);
    expect(await productsNamed('挂绳')).toMatchObject([{ retailPrice: 990 }]);
  });

  test('a row that has gone bad since the preview stops all of it', async () => {
    const draft = await upload(shop, 'products', '名称,编码,条码,售价\n甲,A,,1\n乙,B,12345678,2');
    await shop.owner.call(api.updateProduct, { productId: shop.film.id, barcode: '12345678' });
    const stopped = await finish(shop, draft);
    expect(stopped).toMatchObject({ status: 'draft', failure: 'import_has_errors' });
    expect(faultsOf(stopped)).toEqual([[3, 'barcode_taken']]);
    expect(await productsNamed('甲')).toEqual([]);
  });

  test('a reversal restores prices and archives what was new, and the file may come again', async () => {
    const file = '编码,名称,售价,进价,库存\nFILM-1,,59,9,\nNEW,挂绳,9.9,2,4';
    const done = await importFile(shop, 'products', file);
    await shop.owner.call(api.updateProduct, { productId: shop.film.id, cost: 950 });
    await reverse(done);
    const [strap] = await productsNamed('挂绳');
    expect(await productsNamed('钢化膜')).toMatchObject([{ retailPrice: 4900, cost: 950 }]);
    expect([strap.active, await shop.qty(strap)]).toEqual([false, 0]);
    await expectRefusal(reverse(done), 'already_reversed');

    await importFile(shop, 'products', file);
    expect(await productsNamed('挂绳')).toMatchObject([{ id: strap.id, active: true }]);
    expect(await shop.qty(strap)).toBe(4);
  });
});

describe('opening stock', () => {
  const phones = (...codes) =>
    ['商品编码,串码', ...codes.map((code) => `HW-M70,${code}`)].join('\n');

  test('numbers that Excel has damaged are refused by row, and a numeric cell is read exactly', async () => {
    const damaged = await upload(shop, 'stock', phones('8.69999E+14', '19999010000018', I2));
    expect(faultsOf(damaged)).toEqual([
      [2, 'digits_lost'],
      [3, 'zero_lost'],
    ]);

    await importFile(
      shop,
      'stock',
      await writeWorkbook([
        ['货号', 'IMEI'],
        ['HW-M70', Number(I1)],
      ]).toBuffer(),
    );
    expect((await shop.owner.call(api.lookUpCode, { code: I1 })).unit).toMatchObject({ imei: I1 });
  });

  test('rows go to their stores with their own cost, supplier and age, and owe nothing', async () => {
    const supplier = await shop.owner.call(api.createSupplier, { name: '华强通讯' });
    const { counts } = await importFile(
      shop,
      'stock',
      `仓库,品名,IMEI1,IMEI2,数量,进价,供应商,入库日期
       store b,华为 Mate 70,${I1},${I1_SECOND},1,"2,600",华强通讯,2025/11/3
       ,华为Mate70,${I2}、${I3},,2,,,
       Store B,钢化膜,,,30,7.5,,`,
    );
    expect(counts).toMatchObject({ created: 3, qty: 33, totalCost: 260000 + 530000 + 22500 });
    expect((await shop.owner.call(api.lookUpCode, { code: I1_SECOND })).unit).toMatchObject({
      storeId: shop.storeB,
      cost: 260000,
      receivedAt: '2025-11-03T00:00:00.000Z',
    });
    expect([await shop.qty(shop.phone), await shop.qty(shop.film, shop.storeB)]).toEqual([2, 30]);
    expect(await shop.owner.call(api.getSupplier, { supplierId: supplier.id })).toMatchObject({
      payable: 0,
    });
  });

  test('rows that the books contradict are refused, as is a store that is not the importer’s', async () => {
    const clerk = await hireWith(['data.import']);
    const rows = [
      '门店,编码,串码,数量',
      `,NONE,${I1},`,
      ',HW-M70,,2',
      `,FILM-1,${I2},`,
      `Store B,HW-M70,${I3},`,
      `,HW-M70,${imei(1)},`,
      `,HW-M70,${imei(1)},`,
      `,HW-M70,${imei(2)},3`,
    ];
    const draft = await upload({ ...shop, owner: clerk }, 'stock', rows.join('\n'));
    expect(draft.preview.faults.map(({ code }) => code)).toEqual([
      'product_unknown',
      'unit_required',
      'not_serial_tracked',
      'store_unknown',
      'repeated',
      'unit_count_mismatch',
    ]);
    expect((await shop.owner.call(api.getImport, { importId: draft.id })).preview).toBeNull();
    await expectRefusal(upload({ ...shop, owner: clerk }, 'suppliers', '名称\n甲'), 'forbidden');
  });

  test('a sold phone does not come back with a later file, and its import cannot be reversed', async () => {
    const first = await importFile(shop, 'stock', phones(I1, I2));
    await sell(shop.phone, { imei: I1 });
    const second = await importFile(shop, 'stock', phones(I1, I2, I3));
    expect(second.counts).toMatchObject({ created: 1, unchanged: 2 });

    await expectRefusal(reverse(first), 'goods_have_moved');
    await reverse(second);
    expect(await shop.qty(shop.phone)).toBe(1);
  });

  test('two imports of one long file at once count it once', async () => {
    const file = phones(...Array.from({ length: 2100 }, (_, serial) => imei(serial + 1)));
    await Promise.all([importFile(shop, 'stock', file), importFile(shop, 'stock', file)]);
    expect(await shop.qty(shop.phone)).toBe(2100);
    expect(
      (await exported(shop.owner, 'listUnits', { productId: shop.phone.id })).rows,
    ).toHaveLength(2100);
  });
});

test('suppliers come with what is owed, once, and a reversal takes the debt back', async () => {
  const file = '供货商,电话,期初欠款\n华强通讯,0755-83001234,"¥12,000.50"\n天音,,-300';
  const payables = async () =>
    (await shop.owner.call(api.listSuppliers, {})).items.map(({ payable }) => payable);
  const draft = await upload(shop, 'suppliers', file);
  expect(await payables()).toEqual([]);
  await finish(shop, draft);
  expect((await importFile(shop, 'suppliers', `${file}\n爱施德,,`)).counts).toMatchObject({
    created: 1,
    unchanged: 2,
  });
  expect(await payables()).toEqual([1200050, -30000, 0]);
  await reverse(draft);
  expect(await payables()).toEqual([0, 0, 0]);
});

test('a debt that a later import has set anew is taken back with that one first', async () => {
  const payable = async () => (await shop.owner.call(api.listSuppliers, {})).items[0].payable;
  const first = await importFile(shop, 'suppliers', '供应商,期初应付\n天音,1000');
  const second = await importFile(shop, 'suppliers', '供应商,期初应付\n天音,600');
  await expectRefusal(reverse(first), 'opening_set_again');
  await reverse(second);
  expect(await payable()).toBe(100000);
  await reverse(first);
  expect(await payable()).toBe(0);
  await expectRefusal(reverse(first), 'already_reversed');
});

test('customers come with what they owe, once, and a reversal takes the debt back', async () => {
  const owed = async () =>
    (await shop.owner.call(api.listTradeAccounts, {})).items
      .map((each) => each.owed)
      .sort((a, b) => a - b);
  const file = '客户名称,电话,期初应收\n城南通讯,13812345678,"¥8,000.00"\n老李,,-200';
  const first = await importFile(shop, 'customers', file);
  const again = await upload(shop, 'customers', file.replace('8,000', '9,000'));
  expect(again.preview.notes).toMatchObject([{ row: 2, code: 'has_account' }, { row: 3 }]);
  await finish(shop, again);
  expect(await owed()).toEqual([-20000, 800000]);
  await reverse(first);
  expect(await owed()).toEqual([0, 0]);
  await importFile(shop, 'customers', file);
  expect(await owed()).toEqual([-20000, 800000]);
});

test('customers come with their points, once, and their file is never kept in the clear', async () => {
  const file = '会员姓名,手机,积分\n王芳,138 1234 5678,"1,200"\n老李,,30';
  const stored = () =>
    server.sql(`select encode(sealed, 'escape') as text from import_slices where company_id = $1`, [
      shop.company.id,
    ]);
  const points = async () =>
    (await shop.owner.call(api.listCustomers, {})).items.map((each) => each.points).sort();

  const draft = await upload(shop, 'customers', file);
  expect(await stored()).toEqual([{ text: expect.not.stringContaining('5678') }]);
  await finish(shop, draft);
  expect(await stored()).toEqual([]);
  await importFile(shop, 'customers', `${file}\n赵敏,13900001111,`);
  expect(await points()).toEqual([0, 1200, 30]);
  await reverse(draft);
  expect(await points()).toEqual([0, 0, 0]);

  await upload(shop, 'customers', file);
  server.clock.set(Date.now() + 2 * DAY);
  await forgetOldDrafts(server.services, shop.company.id);
  expect(await stored()).toEqual([]);
});

async function exported(person, list, filters = {}) {
  const { base64 } = await person.call(api.exportList, {
    list,
    filters: Object.entries(filters).map(([name, value]) => ({ name, value })),
  });
  const file = Buffer.from(base64, 'base64');
  const [
    {
      data: [headings, ...cells],
    },
  ] = await readWorkbook(file);
  const rows = cells.map((row) =>
    Object.fromEntries(headings.map((heading, at) => [heading, row[at]])),
  );
  return { file, headings, rows };
}

describe('export', () => {
  const NOT_EXPORTED = {
    listRoles: 'a setting, read as a matrix',
    listPaymentAccounts: 'a setting that names merchant accounts',
    listPrintTemplates: 'a setting',
    listPrinters: 'a setting',
    listWechatApps: 'a setting',
    listRobots: 'a setting',
    listMessages: 'one conversation, which is read in its thread',
    listReportOrders: 'the orders behind one figure, which the list of orders exports',
    listTags: 'a setting',
    listCustomers: 'exportCustomers gives it, under a right of its own',
    listCarriers: 'a setting, whose entries have a list of their own',
    listCarrierServices: 'a setting',
    listCorrections: 'a few notes on one order',
    loadCollection: 'the feed, whose records all have lists of their own',
  };

  test('every paged list has an export, or a reason to have none', () => {
    const paged = Object.entries(api).filter(
      ([, route]) => !hasBody(route) && route.reply.shape?.nextCursor,
    );
    expect(paged.map(([name]) => name).sort()).toEqual(
      [...ExportedList.options, ...Object.keys(NOT_EXPORTED)].sort(),
    );
  });

  test('every list can be written with its own sample', async () => {
    const samples = Object.assign(
      {},
      ...Object.values(import.meta.glob('../**/*.samples.ts', { eager: true, import: 'default' })),
    );
    await shop.receive(shop.film, 100);
    await shop.receive(shop.phone, [I1]);
    let counter = 10_000_000;
    for (const list of ExportedList.options) {
      const input = await samples[list]({
        ...shop,
        server,
        me: shop.owner,
        unique: () => String(++counter),
      });
      const { items } = await shop.owner.call(api[list], input);
      const { rows } = await exported(shop.owner, list, input);
      expect(rows.length, list).toBe(items.length);
      expect(JSON.stringify(rows), list).not.toMatch(/undefined|NaN|\[object/);
    }
  });

  test('codes and would-be formulas are text, money is a number, and filters apply', async () => {
    const name = '=HYPERLINK("http://shop.test")';
    await shop.owner.call(api.createProduct, {
      name,
      sku: '00123',
      barcode: '012345678905',
      serialTracked: false,
      retailPrice: 109910,
    });
    const { rows } = await exported(shop.owner, 'listProducts', { q: 'hyperlink' });
    expect(rows).toMatchObject([
      { 商品名称: name, 商品编码: '00123', 条码: '012345678905', 零售价: 1099.1 },
    ]);
  });

  test('it holds what the list would show the caller, and no more', async () => {
    await shop.receive(shop.film, 1);
    await sell(shop.film);
    const clerk = await hireWith(['data.export', 'sales.view', 'sales.takings'], [shop.storeB]);
    const { headings } = await exported(clerk, 'listProducts');
    expect(headings.filter((heading) => /价$/.test(heading))).toEqual([
      '零售价',
      '会员价',
      '最低售价',
    ]);
    expect((await exported(clerk, 'listOrders')).rows).toEqual([]);
    expect((await exported(shop.manager, 'listOrders')).rows).toMatchObject([
      { 门店: 'Store A', 合计: 49 },
    ]);
    await expectRefusal(exported(clerk, 'listOrders', { storeId: shop.storeA }), 'forbidden');
    await expectRefusal(exported(clerk, 'listStock'), 'forbidden');
    await expectRefusal(exported(clerk, 'listOrders', { status: 'none' }), 'invalid_input');
  });

  test('an exported file changes nothing when it is imported, and a template has every column', async () => {
    await shop.receive(shop.film, 5);
    await shop.receive(shop.phone, [I1]);
    const { id: supplierId } = await shop.owner.call(api.createSupplier, { name: '天音' });
    await shop.owner.call(api.settleWithSupplier, { supplierId, amount: 100, method: 'cash' });
    for (const [kind, list, filters] of [
      ['products', 'listProducts'],
      ['stock', 'listStock', { productId: shop.film.id }],
      ['stock', 'listUnits', { productId: shop.phone.id }],
      ['suppliers', 'listSuppliers'],
    ]) {
      const { file, rows } = await exported(shop.owner, list, filters);
      expect((await upload(shop, kind, file)).counts, list).toMatchObject({
        unchanged: rows.length,
        refused: 0,
      });

      const { base64 } = await shop.owner.call(api.getImportTemplate, { kind });
      const { preview } = await upload(shop, kind, Buffer.from(base64, 'base64'));
      expect(preview.columns.map(({ column }) => column)).toEqual(
        preview.columns.map((_, index) => index),
      );
    }
  });
});
