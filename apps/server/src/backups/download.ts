import { HOUR, MINUTE, Problem } from '@phone-retail/core';
import type { FastifyInstance } from 'fastify';
import { finished } from 'node:stream/promises';
import * as z from 'zod';
import { NO_COMPANY, type Services } from '../platform';
import type { Backups } from './context';
import { listDestinations } from './destinations';
import { visit } from './places';
import { listCopies } from './restoring';

const PATH = '/api/backup-downloads/copy';
const GOOD_FOR = 5 * MINUTE;

const Ticket = z.object({ destinationId: z.string(), name: z.string(), until: z.number() });

/** From a folder if one has it, since that is quickest. */
async function findNewestCopy(backups: Backups) {
  const found = await Promise.all(
    (await listDestinations(backups)).map(async ({ id, address }) => {
      const [copy] = await listCopies(address, backups.series).catch(() => []);
      return copy ? [{ ...copy, destinationId: id, isRemote: address.kind === 'bucket' }] : [];
    }),
  );
  return found
    .flat()
    .sort((a, b) => b.at.localeCompare(a.at) || Number(a.isRemote) - Number(b.isRemote))[0];
}

/** A browser cannot put a token on a plain download, so the address carries a short-lived ticket. */
export async function createDownload(backups: Backups) {
  const copy = await findNewestCopy(backups);
  if (!copy) throw new Problem('no_backup_yet');
  const { destinationId, name } = copy;
  const until = backups.clock.now().getTime() + GOOD_FOR;
  const ticket = backups.vault.seal(NO_COMPANY, { destinationId, name, until });
  return { path: `${PATH}?ticket=${ticket.toString('base64url')}` };
}

function readTicket({ vault, clock }: Backups, query: unknown) {
  try {
    const sealed = Buffer.from((query as { ticket: string }).ticket, 'base64url');
    const ticket = Ticket.parse(vault.open(NO_COMPANY, sealed));
    return ticket.until > clock.now().getTime() ? ticket : undefined;
  } catch {
    return undefined;
  }
}

export function serveDownloads(app: FastifyInstance, services: Services): void {
  app.get(PATH, { schema: { hide: true }, exposeHeadRoute: false }, async (request, reply) => {
    const backups = services.ownBackups?.backups;
    const ticket = backups && readTicket(backups, request.query);
    if (!backups || !ticket) throw new Problem('unauthenticated');
    const source = (await listDestinations(backups)).find(({ id }) => id === ticket.destinationId);
    if (!source) throw new Problem('no_backup_yet');

    await visit(source.address, { patienceMs: 6 * HOUR }, async (place) => {
      const copy = await place.read(ticket.name).catch(() => undefined);
      if (!copy) throw new Problem('no_backup_yet');
      void reply
        .type('application/octet-stream')
        .header('content-disposition', `attachment; filename="${ticket.name}"`)
        .header('cache-control', 'no-store')
        .send(copy);
      await finished(copy).catch(() => undefined);
    });
    return reply;
  });
}
