import { api } from '@phone-retail/core';
import { line } from '../testing/fixtures';
import type { Samples, World } from '../testing/samples';

const request = ({ storeA, film }: World) => ({
  storeId: storeA,
  kind: 'damage' as const,
  lines: [line(film)],
});

const adjustmentId = async (world: World) => ({
  adjustmentId: (await world.assistant.call(api.createAdjustment, request(world))).id,
});

export default {
  createAdjustment: request,
  listAdjustments: (world) => adjustmentId(world).then(() => ({})),
  getAdjustment: adjustmentId,
  cancelAdjustment: adjustmentId,
} satisfies Samples;
