import {
  Problem,
  SECOND,
  type BackupDestination,
  type BackupFailure,
  type DestinationAddress,
} from '@phone-retail/core';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { v5 as nameBasedId } from 'uuid';
import { newId, NO_COMPANY } from '../platform';
import { withWorkFile, type Backups } from './context';
import { BackupError, failureOf } from './failures';
import { locationOf, visit } from './places';

const FEWEST = 3;
const MOST = 8;
const TRIAL_PATIENCE = 8 * SECOND;

export interface Destination extends Pick<BackupDestination, 'id' | 'source' | 'location'> {
  address: DestinationAddress;
}

function destinationAt(address: DestinationAddress, source: Destination['source']): Destination {
  const location = locationOf(address);
  return { id: nameBasedId(location, NO_COMPANY), source, location, address };
}

export const builtInFolder = (dataDir: string, number: number): DestinationAddress => ({
  kind: 'folder',
  path: join(dataDir, 'backups', String(number)),
});

async function ownersAddresses({ inBooks, vault, openSignup }: Backups) {
  if (openSignup) return [];
  const rows = await inBooks((db) =>
    db.from('backupDestinations').select('keys').orderBy('id').execute(),
  );
  return rows.map(({ keys }) => vault.open(NO_COMPANY, keys) as DestinationAddress);
}

/** The operator's, the owner's, and as many folders beside the data as it takes to make three. */
export async function listDestinations(backups: Backups): Promise<Destination[]> {
  const destinations = new Map<string, Destination>();
  function add(address: DestinationAddress, source: Destination['source']) {
    const destination = destinationAt(address, source);
    if (!destinations.has(destination.id)) destinations.set(destination.id, destination);
  }

  for (const address of backups.destinations) add(address, 'operator');
  for (const address of await ownersAddresses(backups)) add(address, 'owner');
  for (let number = 1; destinations.size < FEWEST; number++) {
    add(builtInFolder(backups.dataDir, number), 'built_in');
  }
  return [...destinations.values()];
}

/** Does with a small file all that backups and a restore will need to do there. */
export function tryDestination(
  { dataDir }: Backups,
  address: DestinationAddress,
): Promise<BackupFailure | null> {
  const name = `phone-retail-trial-${newId()}`;
  return withWorkFile(dataDir, name, async (file) => {
    await writeFile(file, name);
    await visit(address, { patienceMs: TRIAL_PATIENCE }, async (place) => {
      await place.prepare();
      await place.write(name, file);
      try {
        const isListed = (await place.list()).includes(name);
        if (isListed && (await text(await place.read(name))) === name) return;
        throw new BackupError('other', 'A file that was written there did not come back.');
      } finally {
        await place.remove(name);
      }
    });
  }).then(() => null, failureOf);
}

/** Keeps a destination that passes its trial. */
export async function addDestination(backups: Backups, address: DestinationAddress) {
  const { id } = destinationAt(address, 'owner');
  const others = (await listDestinations(backups)).filter((known) => known.id !== id);
  if (others.length >= MOST) throw new Problem('destination_limit');

  const failure = await tryDestination(backups, address);
  if (failure) return failure;
  const keys = backups.vault.seal(NO_COMPANY, address);
  await backups.inBooks((db) =>
    db
      .insertInto('backupDestinations')
      .values({ id, keys })
      .onConflict((conflict) => conflict.columns(['companyId', 'id']).doUpdateSet({ keys }))
      .execute(),
  );
  return null;
}

export const removeDestination = ({ inBooks }: Backups, id: string) =>
  inBooks(async (db) => {
    db.send(db.remove('backupOutcomes').where('subject', '=', id));
    await db.remove('backupDestinations').where('id', '=', id).execute();
  });
