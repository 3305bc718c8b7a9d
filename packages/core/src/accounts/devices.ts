import * as z from 'zod';
import { Done, Id, Instant, PageQuery, pageOf } from '../api/fields';
import { route } from '../api/route';

export const RegisteredDevice = z.object({
  id: Id,
  name: z.string(),
  receiptPrefix: z.string(),
  /** Everyone who has signed in on it. */
  userIds: z.array(Id),
  registeredAt: Instant,
});
export type RegisteredDevice = z.output<typeof RegisteredDevice>;

export const deviceRoutes = {
  listDevices: route({
    method: 'GET',
    path: '/api/devices',
    summary: "The devices that may upload to the caller's stores, newest first",
    access: 'devices.manage',
    scope: 'own-stores',
    input: PageQuery,
    reply: pageOf(RegisteredDevice),
    topics: ['devices'],
  }),
  revokeDevice: route({
    method: 'DELETE',
    path: '/api/devices/{deviceId}',
    summary: 'Sign a device out and refuse its queue, until someone signs in on it again',
    access: 'devices.manage',
    scope: 'own-stores',
    reply: Done,
  }),
};
