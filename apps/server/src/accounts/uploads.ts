import { can, MINUTE, Problem, type Permission, type Rights } from '@phone-retail/core';
import type { Command, DeviceActor } from '../platform';
import { hasSignedInOn } from './devices';
import { loadStaffMember } from './members';

/** A request from a device's queue, which may come long after its author has signed out. */
export type Upload = Command<DeviceActor>;

const CLOCK_TOLERANCE = 10 * MINUTE;
const NO_RIGHTS: Rights = { permissions: [], maxDiscountPct: 0 };

/**
 * Whom to book an upload to, and whether they could do the same online now. A device speaks only
 * for stores whose people have signed in on it.
 */
export async function vetAuthor(
  upload: Upload,
  { authorId, storeId }: { authorId: string; storeId: string },
  permission?: Permission,
) {
  const [author, signedIn] = await Promise.all([
    loadStaffMember(upload, authorId),
    hasSignedInOn(upload, upload.actor.deviceId, authorId),
  ]);
  const atStore = signedIn && author !== undefined && author.storeIds.includes(storeId);
  if (!upload.stores.has(storeId) && !atStore) throw new Problem('forbidden');

  return {
    userId: author?.id ?? upload.actor.registeredBy,
    rights: author ?? NO_RIGHTS,
    allowed: atStore && author.active && (!permission || can(author, permission)),
  };
}

/** When the device says it happened, or null if that cannot be. */
export function believedTime({ actor, now }: Upload, deviceTime: string): string | null {
  const time = Date.parse(deviceTime);
  const possible =
    time >= Date.parse(actor.registeredAt) - CLOCK_TOLERANCE &&
    time <= Date.parse(now) + CLOCK_TOLERANCE;
  return possible ? new Date(Math.min(time, Date.parse(now))).toISOString() : null;
}
