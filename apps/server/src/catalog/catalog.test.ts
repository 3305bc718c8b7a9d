import { api } from '@phone-retail/core';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { runWork } from '../platform';
import { cash, expectRefusal, line, useShop } from '../testing/fixtures';
import { planProducts, upsertProducts } from '.';

let shop, server;
useShop((opened, running) => ([shop, server] = [opened, running]));

const search = async (q) =>
  (await shop.assistant.call(api.listProducts, { q })).items.map((product) => product.sku);
const add = (fields) =>
  shop.owner.call(api.createProduct, {
    name: 'Case',
    serialTracked: false,
    retailPrice: 1,
    ...fields,
  });

test.each(['hw', 'huawei', "hua'wei", '华为mate', 'MATE70', 'ｍａｔｅ 70', 'hw-m70', '000017'])(
  'searching for %s finds the phone',
  async (query) => expect(await search(query)).toEqual(['HW-M70']),
);

test('wildcards in a search are plain text', async () => {
  await add({ sku: 'A', name: '100%棉' });
  expect(await search('%')).toEqual(['A']);
  expect(await search('_')).toEqual([]);
});

test('a SKU or barcode is used once, however it is typed', async () => {
  await expectRefusal(add({ sku: 'hw-m70' }), 'sku_taken');
  await expectRefusal(add({ sku: 'B', barcode: '６９０１４４３００００１７' }), 'barcode_taken');
  expect((await add({ sku: '00123' })).sku).toBe('00123');
});

test('an edit changes only what it names, and the search follows', async () => {
  const edited = await shop.owner.call(api.updateProduct, {
    productId: shop.film.id,
    name: '水凝膜',
  });
  expect(edited).toMatchObject({ cost: 800, retailPrice: 4900 });
  expect(await search('snm')).toEqual(['FILM-1']);
});

test('a product that has stock cannot start or stop being serial-tracked', async () => {
  await shop.receive(shop.film, 5);
  const track = (product) =>
    shop.owner.call(api.updateProduct, { productId: product.id, serialTracked: true });
  await expectRefusal(track(shop.film), 'product_in_use');
  expect((await track(shop.cable)).serialTracked).toBe(true);
});

test('pages cover a list once', async () => {
  const first = await shop.owner.call(api.listProducts, { limit: 3 });
  const second = await shop.owner.call(api.listProducts, { limit: 3, cursor: first.nextCursor });
  expect([...first.items, ...second.items].map(({ sku }) => sku)).toEqual([
    'HW-M70',
    'CHG-66',
    'FILM-1',
    'CBL-1',
  ]);
  expect(second.nextCursor).toBeNull();
  await expectRefusal(shop.owner.call(api.listProducts, { cursor: 'x' }), 'invalid_input');
});

const historyOf = async (product, person = shop.owner) =>
  (await person.call(api.listPriceChanges, { productId: product.id })).items;

describe('variants', () => {
  const variant = (sku, storage, color) => ({
    name: '小米 15',
    model: '15',
    serialTracked: true,
    retailPrice: 419900,
    sku,
    storage,
    color,
  });

  test('are added as a set, and are told apart by name and by search', async () => {
    const products = [variant('MI-1', '256GB', '黑色'), variant('MI-2', '512GB', '白色')];
    const { items } = await shop.owner.call(api.createProductSet, { products });
    expect(items.map(({ name }) => name)).toEqual(['小米 15 256GB 黑色', '小米 15 512GB 白色']);
    expect(await search('xm 512 bai')).toEqual(['MI-2']);

    const edit = { productId: items[0].id, color: '绿色' };
    expect((await shop.owner.call(api.updateProduct, edit)).name).toBe('小米 15 256GB 绿色');
  });

  test.each(['hw-m70', 'MI-1'])('a set whose SKU %s is taken adds nothing', async (sku) => {
    const products = [variant('MI-1', '256GB', '黑色'), variant(sku, '512GB', '白色')];
    await expect(shop.owner.call(api.createProductSet, { products })).rejects.toMatchObject({
      code: 'sku_taken',
      details: { field: 'products.1.sku' },
    });
    expect(await search('小米')).toEqual([]);
  });
});

describe('prices', () => {
  const reprice = (product, from, to) => ({
    productId: product.id,
    from: { retailPrice: from },
    to: { retailPrice: to },
  });

  test('change together, or not at all if one has changed since the preview', async () => {
    const change = (...changes) => shop.owner.call(api.changePrices, { changes });
    const stale = change(reprice(shop.film, 4900, 3900), reprice(shop.cable, 3800, 2900));
    await expectRefusal(stale, 'price_changed');
    expect(await historyOf(shop.film)).toEqual([]);

    await change(reprice(shop.film, 4900, 3900), reprice(shop.cable, 3900, 2900));
    expect(await historyOf(shop.film)).toMatchObject([
      {
        source: 'bulk',
        changedBy: shop.owner.id,
        before: { retailPrice: 4900 },
        after: { retailPrice: 3900 },
      },
    ]);
  });

  test('have a history in which cost is hidden', async () => {
    const edit = (fields) =>
      shop.owner.call(api.updateProduct, { productId: shop.phone.id, ...fields });
    await edit({ cost: 260000 });
    await edit({ brand: '华为' });
    await edit({ floorPrice: 280000 });
    expect(await historyOf(shop.phone)).toHaveLength(2);

    const seen = await historyOf(shop.phone, shop.assistant);
    expect(seen).toMatchObject([{ before: { floorPrice: null }, after: { floorPrice: 280000 } }]);
    expect(JSON.stringify(seen)).not.toMatch(/cost|260000/);
  });

  test('that are hidden cannot be guessed by changing them', async () => {
    const role = { name: 'Clerk', permissions: ['products.edit'], maxDiscountPct: 0 };
    const clerk = await shop.hire('Clerk', (await shop.owner.call(api.createRole, role)).id);
    for (const cost of [800, 801]) {
      const changes = [{ productId: shop.film.id, from: { cost }, to: { cost: 1 } }];
      await expectRefusal(clerk.call(api.changePrices, { changes }), 'forbidden');
    }
  });
});

describe('upserting by SKU', () => {
  const run = (task, rows) => runWork(server.services, shop.company.id, (work) => task(work, rows));
  const outcomes = async (rows) => (await run(upsertProducts, rows)).map(({ outcome }) => outcome);

  test('adds, changes with history, and changes nothing the second time', async () => {
    const rows = [
      { sku: '00123', name: '手机壳', color: '黑色', retailPrice: 2990 },
      { sku: 'film-1', retailPrice: 5900, cost: undefined },
      { sku: 'CBL-1', name: '数据线' },
    ];
    expect(await outcomes(rows)).toEqual(['created', 'updated', 'unchanged']);
    expect(await outcomes(rows)).toEqual(['unchanged', 'unchanged', 'unchanged']);
    expect(await search('sjk')).toEqual(['00123']);
    expect(await historyOf(shop.film)).toMatchObject([
      { source: 'import', after: { retailPrice: 5900, cost: 800 } },
    ]);
  });

  test('names each row that it would refuse', async () => {
    await shop.receive(shop.film, 1);
    const rows = [
      { sku: 'A', name: 'A', retailPrice: 1 },
      { sku: 'a', name: 'A', retailPrice: 1 },
      { sku: 'B', name: 'B', retailPrice: 1, barcode: shop.cable.barcode },
      { sku: 'C', name: 'C' },
      { sku: 'FILM-1', serialTracked: true },
    ];
    const refusals = (await run(planProducts, rows)).map(({ refusal }) => refusal?.field);
    expect(refusals).toEqual([undefined, 'sku', 'barcode', 'retailPrice', 'serialTracked']);
    await expectRefusal(run(upsertProducts, rows), 'sku_taken');
  });
});

test('goods that nobody holds or has moved for 90 days can be archived', async () => {
  const unused = async () =>
    (await shop.owner.call(api.listUnusedProducts, {})).items.map(({ sku }) => sku);
  await shop.receive(shop.film, 1, shop.storeB);
  await shop.receive(shop.cable, 1);
  const sale = { storeId: shop.storeA, lines: [line(shop.cable)], payments: [cash(3900)] };
  await shop.assistant.call(api.createOrder, sale);
  expect(await unused()).toEqual(['HW-M70', 'CHG-66']);

  const archive = ({ id }) => shop.owner.call(api.archiveProducts, { productIds: [id] });
  await expectRefusal(archive(shop.film), 'product_has_stock');
  await archive(shop.phone);
  server.clock.set(Date.now() + 91 * 86_400_000);
  shop.owner = await shop.signIn(shop.owner.user.phone);
  expect(await unused()).toEqual(['CHG-66', 'CBL-1']);
});

describe('photos', () => {
  const picture = (width, height) =>
    sharp({ create: { width, height, channels: 3, background: 'teal' } });
  const upload = (bytes) =>
    shop.owner.call(api.addProductPhoto, {
      productId: shop.phone.id,
      image: bytes.toString('base64'),
    });

  test('are kept small, without their metadata, and sealed', async () => {
    const taken = picture(3000, 1500).withExif({ IFD0: { Artist: 'Someone' } });
    const [photoId] = (await upload(await taken.jpeg().toBuffer())).photoIds;
    const { jpeg } = await shop.assistant.call(api.getProductPhoto, { photoId });
    const { width, height, exif } = await sharp(Buffer.from(jpeg, 'base64')).metadata();
    expect([width, height, exif]).toEqual([1200, 600, undefined]);

    const [stored] = await server.sql('select picture from product_photos where id = $1', [
      photoId,
    ]);
    expect(stored.picture.includes(jpeg.slice(0, 20))).toBe(false);

    await shop.owner.call(api.removeProductPhoto, { productId: shop.phone.id, photoId });
    await expectRefusal(shop.owner.call(api.getProductPhoto, { photoId }), 'not_found');
  });

  test('are refused when broken, too large or too many', async () => {
    const png = await picture(200, 200).png().toBuffer();
    await expectRefusal(upload(Buffer.from('<svg/>')), 'photo_not_an_image');
    await expectRefusal(upload(png.subarray(0, png.length / 2)), 'photo_not_an_image');
    await expectRefusal(upload(Buffer.alloc(10 * 1024 * 1024 + 1)), 'photo_too_large');
    for (let count = 0; count < 6; count++) await upload(png);
    await expectRefusal(upload(png), 'too_many_photos');
  });
});
