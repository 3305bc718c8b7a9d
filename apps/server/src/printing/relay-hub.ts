import { SECOND, type PrintStatus } from '@phone-retail/core';
import { sql } from 'kysely';
import { broadcast, newId, runWork, type Services, type Work } from '../platform';
import type { PrintJob } from './direct';
import { DONE_WITHIN, TAKEN_WITHIN, type RelayLink } from './relay-link';
import { NOT_PAIRED, PING_EVERY } from './relay-protocol';

declare module '../platform/services' {
  interface Broadcasts {
    printAsked: [linkId: string, jobId: string, job: PrintJob];
    printReported: [jobId: string, status: PrintStatus | 'taken'];
    relayRevoked: [storeId: string];
  }
}

const LEASE_MS = 2.5 * PING_EVERY;
/** For word to pass between two busy servers. */
const PASSED_ON_WITHIN = 5 * SECOND;

export interface Pairing {
  companyId: string;
  storeId: string;
  credentialHash: string;
}

/** The newest link to a store's relay, whichever server holds it. */
export async function findLinkId({ db }: Work, storeId: string): Promise<string | undefined> {
  const link = await db
    .from('relayLinks')
    .select('id')
    .where('storeId', '=', storeId)
    .where('heldUntil', '>', sql<string>`now()`)
    .orderBy('id', 'desc')
    .executeTakeFirst();
  return link?.id;
}

export function revokeLinks(work: Work, storeId: string): void {
  work.db.send(work.db.remove('relayLinks').where('storeId', '=', storeId));
  broadcast(work, 'relayRevoked', storeId);
}

/** Hands a job to the server that holds the link, and waits to hear how it went. */
export async function printThrough({ services, companyId }: Work, linkId: string, job: PrintJob) {
  const jobId = newId();
  const outcome = awaitOutcome(services, jobId);
  await runWork(services, companyId, (work) => broadcast(work, 'printAsked', linkId, jobId, job));
  return outcome;
}

function awaitOutcome({ events }: Services, jobId: string): Promise<PrintStatus> {
  return new Promise((resolve) => {
    let deadline = setTimeout(() => hear(jobId, 'no_relay'), PASSED_ON_WITHIN);
    function hear(id: string, status: PrintStatus | 'taken') {
      if (id !== jobId) return;
      clearTimeout(deadline);
      if (status === 'taken') {
        const longest = TAKEN_WITHIN + DONE_WITHIN + PASSED_ON_WITHIN;
        deadline = setTimeout(() => hear(jobId, 'interrupted'), longest);
        return;
      }
      events.off('printReported', hear);
      resolve(status);
    }
    events.on('printReported', hear);
  });
}

/** Offers a link that this server holds to all servers, for as long as it is open and paired. */
export function shareLink(services: Services, link: RelayLink, pairing: Pairing): void {
  const { events, log } = services;
  const { companyId, storeId, credentialHash } = pairing;
  const id = newId();

  // In turn, so that a renewal cannot land after the closing.
  let steps = Promise.resolve();
  function inTurn(step: (work: Work) => void | Promise<void>) {
    steps = steps
      .then(() => runWork(services, companyId, step))
      .catch((error: unknown) => log.warn({ err: error }, 'could not share a print relay'));
  }

  function forget({ db }: Work) {
    const stale = sql<boolean>`(id = ${id} or held_until < now())`;
    db.send(db.remove('relayLinks').where('storeId', '=', storeId).where(stale));
  }

  async function renew(work: Work) {
    const { rows } = await sql`
      insert into relay_links (store_id, id, held_until)
      select store_id, ${id}, now() + ${LEASE_MS} * interval '1 millisecond' from print_relays
      where company_id = ${companyId} and credential_hash = ${credentialHash} for share
      on conflict (company_id, store_id, id) do update set held_until = excluded.held_until
      returning id`.execute(work.db);
    if (rows.length === 0) link.close(NOT_PAIRED);
  }

  // Settings shows whether the relay is online.
  const announce = (work: Work) => work.changed('printers', storeId, storeId);
  const keepLease = () => inTurn(renew);
  const onRevoked = (store: string) => store === storeId && keepLease();
  function onAsked(linkId: string, jobId: string, job: PrintJob) {
    if (linkId !== id) return;
    const report = (status: PrintStatus | 'taken') =>
      inTurn((work) => broadcast(work, 'printReported', jobId, status));
    report('taken');
    void link.print(job).then(report);
  }

  const timer = setInterval(keepLease, PING_EVERY);
  events.on('printAsked', onAsked).on('relayRevoked', onRevoked).on('connected', keepLease);
  inTurn((work) => renew(work).then(() => announce(work)));
  link.onClose(() => {
    clearInterval(timer);
    events.off('printAsked', onAsked).off('relayRevoked', onRevoked).off('connected', keepLease);
    inTurn((work) => {
      forget(work);
      announce(work);
    });
  });
}
