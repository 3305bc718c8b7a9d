import { Problem } from '@phone-retail/core';
import {
  statement,
  type Actor,
  type Gatekeeper,
  type Pass,
  type Services,
  type Work,
} from '../platform';
import { loadDevice } from './devices';
import { members, toMember } from './members';
import { accessTokenReader, readReference } from './tokens';

const holderOfSession = statement((db, { id }: { id: string }) =>
  members({ db })
    .innerJoin('sessions', (join) =>
      join
        .onRef('sessions.companyId', '=', 'users.companyId')
        .onRef('sessions.userId', '=', 'users.id'),
    )
    .innerJoin('companies', 'companies.companyId', 'users.companyId')
    .select(['deviceId', 'timeZone'])
    .where('sessions.id', '=', id),
);

async function loadActor({ db }: Work, pass: Pass): Promise<Actor> {
  const [row] = await db.all(holderOfSession(db, { id: pass.id }));
  if (!row) throw new Problem('unauthenticated');
  if (!row.active) throw new Problem('account_disabled');

  const { deviceId, timeZone } = row;
  return { ...toMember(row), userId: row.id, sessionId: pass.id, deviceId, timeZone };
}

export const createGatekeeper = (services: Services): Gatekeeper => ({
  readAccessToken: accessTokenReader(services),
  loadActor,
  readDeviceCredential(credential) {
    const pass = readReference(services.vault, 'device-credential', credential);
    if (!pass) throw new Problem('unauthenticated');
    return pass;
  },
  loadDevice,
});
