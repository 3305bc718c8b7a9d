import { api } from '@phone-retail/core';
import sharp from 'sharp';
import { found } from '../platform';
import type { Samples, World } from '../testing/samples';

const newProduct = ({ unique }: World) => ({
  name: 'Case',
  sku: unique(),
  serialTracked: false,
  retailPrice: 1,
});

const productId = async (world: World) =>
  (await world.owner.call(api.createProduct, newProduct(world))).id;

async function upload(world: World) {
  const red = sharp({ create: { width: 4, height: 4, channels: 3, background: 'red' } });
  const image = (await red.png().toBuffer()).toString('base64');
  return { productId: await productId(world), image };
}

async function photo(world: World) {
  const { id, photoIds } = await world.owner.call(api.addProductPhoto, await upload(world));
  return { productId: id, photoId: found(photoIds[0]) };
}

export default {
  listProducts: () => ({}),
  getProduct: ({ phone }) => ({ productId: phone.id }),
  createProduct: newProduct,
  updateProduct: ({ phone, unique }) => ({ productId: phone.id, model: unique() }),
  createProductSet: (world) => ({ products: [newProduct(world), newProduct(world)] }),
  changePrices: async (world) => ({
    changes: [
      { productId: await productId(world), from: { retailPrice: 1 }, to: { retailPrice: 2 } },
    ],
  }),
  async listPriceChanges({ owner, phone, unique }) {
    await owner.call(api.updateProduct, { productId: phone.id, memberPrice: Number(unique()) });
    return { productId: phone.id };
  },
  listUnusedProducts: () => ({}),
  archiveProducts: async (world) => ({ productIds: [await productId(world)] }),
  addProductPhoto: upload,
  removeProductPhoto: photo,
  getProductPhoto: async (world) => ({ photoId: (await photo(world)).photoId }),
} satisfies Samples;
