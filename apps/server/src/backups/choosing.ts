import type { DestinationAddress } from '@phone-retail/core';
import { statSync } from 'node:fs';
import { OperatorError } from '../host';
import { openArchive, type Archive } from './archive';
import { withWorkFile } from './context';
import type { Copy } from './copies';
import { builtInFolder } from './destinations';
import { BackupError, failureOf } from './failures';
import { locationOf, parseAddress } from './places';
import { fetchCopy, listCopies } from './restoring';

const OTHERS_SHOWN = 5;

interface Choice {
  /** A copy's file, a folder or a bucket. Without it, the destinations are searched. */
  source: string | undefined;
  /** A copy's name. Without it, the newest is taken. */
  copy: string | undefined;
  recoveryKey: string;
  dataDir: string;
  destinations: readonly DestinationAddress[];
}

function placesToSearch({ source, dataDir, destinations }: Choice): DestinationAddress[] {
  if (!source) return [...destinations, ...[1, 2, 3].map((each) => builtInFolder(dataDir, each))];
  const address = parseAddress(source);
  if (address) return [address];
  throw new OperatorError('Give a bucket as https://KEY:SECRET@endpoint/bucket.');
}

type Found = Copy & { address: DestinationAddress };

/** Newest first. */
async function findCopies(choice: Choice): Promise<Found[]> {
  const lists = placesToSearch(choice).map(async (address) => {
    const copies = await listCopies(address).catch((error: unknown) => {
      const isMissingFolder = (error as NodeJS.ErrnoException).code === 'ENOENT';
      if (isMissingFolder && !choice.source) return [];
      // It may hold the newest copy, so going on without it could lose sales unnoticed.
      throw new OperatorError(
        `${locationOf(address)} cannot be read (${failureOf(error).detail}). Mend that, or name another source.`,
      );
    });
    return copies.map((copy) => ({ ...copy, address }));
  });
  return (await Promise.all(lists)).flat().sort((a, b) => b.at.localeCompare(a.at));
}

const newestOfEachSeries = <Each extends Copy>(copies: Each[]): Each[] =>
  copies.filter((copy) => copy === copies.find(({ series }) => series === copy.series));

function refusal(reason: string, copies: Copy[], chosen?: Copy): OperatorError {
  const namesOf = (some: Copy[]) =>
    [...new Set(some.map(({ name }) => name))].filter((name) => name !== chosen?.name);
  const { series } = chosen ?? copies[0] ?? {};
  const sameSeries = namesOf(copies.filter((copy) => copy.series === series));
  const others = new Set([
    ...sameSeries.slice(0, OTHERS_SHOWN),
    ...namesOf(newestOfEachSeries(copies)),
  ]);
  const hint = others.size > 0 ? ['Others can be named with --copy:', ...others].join('\n  ') : '';
  return new OperatorError(`${reason}\n${hint}`.trim());
}

/** Among several installations' copies, the key says which one is meant. */
async function openChosen({ copy, recoveryKey }: Choice, copies: Found[], file: string) {
  const candidates = newestOfEachSeries(copies.filter(({ name }) => !copy || name === copy));
  for (const chosen of candidates) {
    console.error(`Reading ${chosen.name} from ${locationOf(chosen.address)}…`);
    await fetchCopy(chosen.address, chosen.name, file).catch((error: unknown) => {
      throw refusal(`The copy could not be fetched: ${failureOf(error).detail}`, copies, chosen);
    });
    try {
      return await openArchive(file, recoveryKey);
    } catch (error) {
      if (!(error instanceof BackupError)) throw error;
      const mayBeAnothers = error.reason === 'wrong_key' && chosen !== candidates.at(-1);
      if (!mayBeAnothers) throw refusal(error.message, copies, chosen);
    }
  }
  throw refusal('No such backup was found. Name its file, folder or bucket.', copies);
}

/** Lends a copy that has been proved whole. It never falls back on an older one unasked. */
export async function withChosenCopy(choice: Choice, task: (archive: Archive) => Promise<void>) {
  const { source, recoveryKey, dataDir } = choice;
  if (source && statSync(source, { throwIfNoEntry: false })?.isFile()) {
    return task(await openArchive(source, recoveryKey));
  }
  const copies = await findCopies(choice);
  await withWorkFile(dataDir, 'restore', async (file) =>
    task(await openChosen(choice, copies, file)),
  );
}
