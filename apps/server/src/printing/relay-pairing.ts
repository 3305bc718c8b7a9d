import { DONE, Id, MINUTE, Problem } from '@phone-retail/core';
import type { FastifyInstance } from 'fastify';
import { companyIdOf } from '../accounts';
import { after, randomCode, runWork, type Services, type Visit, type Work } from '../platform';
import { findLinkId, revokeLinks, shareLink } from './relay-hub';
import { RelayLink } from './relay-link';
import { NOT_PAIRED, RELAY_PATH } from './relay-protocol';

const OFFER_LIFE = 10 * MINUTE;

interface OfStore {
  storeId: string;
}

const hashOf = ({ vault }: Services, secret: string) => vault.hash('print-relay', secret);

export async function getRelay(work: Work, { storeId }: OfStore) {
  const relay = await work.db
    .from('printRelays')
    .select('credentialHash')
    .where('storeId', '=', storeId)
    .executeTakeFirst();
  const paired = (await findLinkId(work, storeId)) ? 'online' : 'offline';
  return {
    state: relay?.credentialHash ? paired : 'none',
    serverPrints: !work.services.settings.openSignup,
  } as const;
}

export async function offerPairing({ db, now, services }: Work, { storeId }: OfStore) {
  const company = await db.from('companies').select('code').executeTakeFirstOrThrow();
  // Fifty bits, which nobody guesses in ten minutes.
  const code = `${company.code}-${randomCode(10)}`;
  const offer = { pairingHash: hashOf(services, code), pairingUntil: after(now, OFFER_LIFE) };
  await db
    .insertInto('printRelays')
    .values({ ...offer, storeId })
    .onConflict((conflict) => conflict.columns(['companyId', 'storeId']).doUpdateSet(offer))
    .execute();
  return { code, expiresAt: offer.pairingUntil };
}

export async function pairRelay(visit: Visit<{ credential: string }>, { code }: { code: string }) {
  const { services } = visit;
  const companyId = await companyIdOf(services, code.split('-')[0] ?? '');
  return visit.command({ companyId, userId: null }, async (work) => {
    const credential = `${companyId}.${randomCode(40)}`;
    const relay = await work.db
      .update('printRelays')
      .set({ pairingHash: null, credentialHash: hashOf(services, credential) })
      .where('pairingHash', '=', hashOf(services, code))
      .where('pairingUntil', '>', work.now)
      .returning('storeId')
      .executeTakeFirst();
    if (!relay) throw new Problem('pairing_code_wrong');
    revokeLinks(work, relay.storeId);
    return { credential };
  });
}

export async function unpairRelay(work: Work, { storeId }: OfStore) {
  await work.db.remove('printRelays').where('storeId', '=', storeId).execute();
  revokeLinks(work, storeId);
  work.changed('printers', storeId, storeId);
  return DONE;
}

/** Relays connect outward to here, so a shop opens no port. */
export function acceptRelays(app: FastifyInstance, services: Services): void {
  app.get(RELAY_PATH, { websocket: true, schema: { hide: true } }, async (socket, { headers }) => {
    const credential = headers.authorization?.replace('Bearer ', '') ?? '';
    const companyId = Id.safeParse(credential.split('.')[0]).data;
    const credentialHash = hashOf(services, credential);
    const relay =
      companyId &&
      (await runWork(services, companyId, ({ db }) =>
        db
          .from('printRelays')
          .select('storeId')
          .where('credentialHash', '=', credentialHash)
          .executeTakeFirst(),
      ));
    if (!relay) return socket.close(NOT_PAIRED);
    if (socket.readyState !== socket.OPEN) return;
    shareLink(services, new RelayLink(socket), { companyId, credentialHash, ...relay });
  });
}
