import { api } from '@phone-retail/core';
import { expect, test } from 'vitest';
import { expectRefusal, useShop } from '../testing/fixtures';

let shop;
useShop((opened) => (shop = opened));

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
