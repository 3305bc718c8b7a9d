import { api } from '@phone-retail/core';
import type { Samples, World } from '../testing/samples';

const robot = ({ server, storeA }: World) => ({ ...server.robots.wecom, storeId: storeA });
const robotId = async (world: World) => ({
  robotId: (await world.owner.call(api.addRobot, robot(world))).id,
});

export default {
  listRobots: (world) => robotId(world).then(() => ({})),
  addRobot: robot,
  testRobot: robotId,
  removeRobot: robotId,
} satisfies Samples;
