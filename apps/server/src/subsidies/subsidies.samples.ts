import { api, SCHEME_OF_2026 } from '@phone-retail/core';
import { randomUUID } from 'node:crypto';
import { cash, line, photo } from '../testing/fixtures';
import type { Samples, World } from '../testing/samples';
import { startScheme, subsidise, voucher } from '../testing/subsidies';

/** On a film, of which there are plenty, under a scheme that wants no evidence. */
async function readyClaim(world: World) {
  const { owner, film, storeA: storeId } = world;
  await owner.call(api.updateProduct, { productId: film.id, category: '贴膜' });
  const { id: schemeId } = await startScheme(world, { categories: ['贴膜'], evidence: [] });
  const order = await owner.call(api.createOrder, { storeId, lines: [line(film)] });
  const entered = { ...voucher(world.unique()), schemeId, amount: 100 };
  const claimId = await subsidise(owner, order, entered);
  await owner.call(api.payOrder, { orderId: order.id, ...cash(order.total - 100) });
  return { claimId, schemeId, storeId };
}

const claim = async (world: World) => ({ claimId: (await readyClaim(world)).claimId });

async function batch(world: World) {
  const { claimId, ...ready } = await readyClaim(world);
  return { claimId, batchId: (await world.owner.call(api.fileSubsidyBatch, ready)).id };
}

const batchId = async (world: World) => ({ batchId: (await batch(world)).batchId });

const newPhoto = async (world: World) =>
  ({ ...(await claim(world)), kind: 'box', image: await photo() }) as const;

async function storedPhoto(world: World) {
  const input = await newPhoto(world);
  const { id: photoId } = await world.owner.call(api.addSubsidyPhoto, input);
  return { claimId: input.claimId, photoId };
}

export default {
  listSubsidySchemes: (world) => startScheme(world).then(() => ({})),
  saveSubsidyScheme: () => ({ ...SCHEME_OF_2026, schemeId: randomUUID() }),
  enterSubsidyVoucher: async (world) => ({
    ...voucher(world.unique()),
    schemeId: (await startScheme(world)).id,
  }),
  listSubsidyClaims: (world) => claim(world).then(() => ({})),
  tallySubsidyClaims: (world) => claim(world).then(() => ({})),
  getSubsidyClaim: claim,
  getSubsidyVoucher: claim,
  correctSubsidyVoucher: async (world) => ({
    ...(await claim(world)),
    ...voucher(world.unique()),
    reason: '输错了',
  }),
  addSubsidyPhoto: newPhoto,
  getSubsidyPhoto: storedPhoto,
  removeSubsidyPhoto: storedPhoto,
  exportSubsidyPhotos: async (world) => ({ claimIds: [(await storedPhoto(world)).claimId] }),
  stepSubsidyClaims: async (world) => ({ step: 'pay', claimIds: [(await batch(world)).claimId] }),
  fileSubsidyBatch: (world) => readyClaim(world).then(({ claimId: _, ...ready }) => ready),
  listSubsidyBatches: (world) => batch(world).then(() => ({})),
  getSubsidyBatch: batchId,
  listFiledClaims: batchId,
} satisfies Samples;
