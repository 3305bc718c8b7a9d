import { DONE, Problem, type Api, type Device, type ParsedInputOf } from '@phone-retail/core';
import { sql } from 'kysely';
import {
  found,
  newestFirst,
  newId,
  randomCode,
  readPage,
  type Command,
  type DeviceActor,
  type Pass,
  type Vault,
  type Work,
} from '../platform';
import type { StaffMember } from './members';
import { readReference, signReference } from './tokens';

export interface DeviceClaim {
  name: string;
  credential?: string | undefined;
}

const devicesInUse = ({ db }: Work) => db.from('devices').where('revokedAt', 'is', null);

/** One from before a key's rotation can upload nothing, but at a sign-in it still names its device. */
const readOfAnyAge = (vault: Vault | undefined, credential: string): Pass | undefined =>
  vault &&
  (readReference(vault, 'device-credential', credential) ??
    readOfAnyAge(vault.earlier, credential));

/** The company's device that this credential names, unless it has been revoked. */
export async function findDevice(work: Work, credential: string | undefined) {
  const pass = readOfAnyAge(work.services.vault, credential ?? '');
  if (pass?.companyId !== work.companyId) return undefined;
  return devicesInUse(work).selectAll().where('id', '=', pass.id).executeTakeFirst();
}

async function register(work: Work, name: string) {
  for (;;) {
    // Random rather than counted, so that a server restored from a backup repeats no prefix.
    const device = await work.db
      .insertInto('devices')
      .values({
        id: newId(),
        name,
        receiptPrefix: randomCode(4),
        userIds: [],
        storeIds: [],
        registeredAt: work.now,
      })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (device) return device;
  }
}

export async function claimDevice(work: Work, claim: DeviceClaim): Promise<Device> {
  const { id, receiptPrefix } =
    (await findDevice(work, claim.credential)) ?? (await register(work, claim.name));
  work.changed('devices', id);
  const pass = { companyId: work.companyId, id };
  return {
    id,
    receiptPrefix,
    credential: signReference(work.services.vault, 'device-credential', pass),
  };
}

const withMore = (column: string, ids: readonly string[]) =>
  sql<
    string[]
  >`${sql.ref(column)} || array(select unnest(${ids}::uuid[]) except select unnest(${sql.ref(column)}))`;

/** From now on the device may upload sales of this person and their stores. */
export function noteUse({ db }: Work, deviceId: string, member: StaffMember): void {
  db.send(
    db
      .update('devices')
      .set({
        userIds: withMore('userIds', [member.id]),
        storeIds: withMore('storeIds', member.storeIds),
      })
      .where('id', '=', deviceId),
  );
}

export async function hasSignedInOn(
  work: Work,
  deviceId: string,
  userId: string,
): Promise<boolean> {
  const device = await devicesInUse(work)
    .select('userIds')
    .where('id', '=', deviceId)
    .executeTakeFirst();
  return device?.userIds.includes(userId) ?? false;
}

export async function loadDevice(work: Work, pass: Pass): Promise<DeviceActor> {
  const device = await devicesInUse(work)
    .innerJoin('companies', 'companies.companyId', 'devices.companyId')
    .select(['userIds', 'storeIds', 'registeredAt', 'timeZone'])
    .where('id', '=', pass.id)
    .executeTakeFirst();
  if (!device) throw new Problem('device_revoked');
  return { ...device, deviceId: pass.id, registeredBy: found(device.userIds[0]) };
}

/** The devices that speak for none but the caller's stores. */
const ownDevices = (command: Command) =>
  devicesInUse(command).where(sql<boolean>`store_ids <@ ${command.stores.covering()}::uuid[]`);

export const listDevices = (command: Command, input: ParsedInputOf<Api['listDevices']>) =>
  readPage(ownDevices(command).selectAll(), newestFirst('registeredAt'), input);

export async function revokeDevice(command: Command, { deviceId }: { deviceId: string }) {
  const { db, now } = command;
  const { userIds, storeIds } = found(
    await devicesInUse(command).selectAll().where('id', '=', deviceId).executeTakeFirst(),
  );
  for (const storeId of storeIds) command.stores.require(storeId);
  db.send(db.update('devices').set({ revokedAt: now }).where('id', '=', deviceId));
  db.send(db.remove('sessions').where('deviceId', '=', deviceId));
  command.changed('devices', deviceId);
  for (const userId of userIds) command.changed('sessions', userId);
  return DONE;
}
