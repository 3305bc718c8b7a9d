import { api } from '@phone-retail/core';
import { handle, type Area } from '../platform';
import { listGrowth } from './arrivals';
import { createFollowCode, greetJob, serveWechatPushes } from './official-account';
import { serveMall } from './pages';
import { createMallPass } from './passes';
import { getMallSettings, getPublished, publishProducts, saveMallSettings } from './settings';

export const mallArea: Area = {
  handlers: [
    handle(api.getMallSettings, getMallSettings),
    handle(api.saveMallSettings, saveMallSettings),
    handle(api.getPublished, getPublished),
    handle(api.publishProducts, publishProducts),
    handle(api.createFollowCode, createFollowCode),
    handle(api.createMallPass, createMallPass),
    handle(api.listGrowth, listGrowth),
  ],
  jobs: [greetJob],
  async webhooks(app, services) {
    serveWechatPushes(app, services);
    await serveMall(app, services);
  },
};
