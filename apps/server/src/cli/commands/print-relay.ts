import { api, isProblem } from '@phone-retail/core';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { createClient } from '../../client';
import { OperatorError } from '../../host';
import { runRelay } from '../../printing';
import { readSettings } from '../settings';
import { stopRequested } from '../stop-request';

const HOW_TO_PAIR =
  'Make a pairing code in Settings, under Printers, and run the command shown there.';

interface Pairing {
  serverUrl: string;
  credential: string;
}

async function pair(address: string, code: string): Promise<Pairing> {
  try {
    const serverUrl = new URL(address).origin;
    return { serverUrl, ...(await createClient(serverUrl)(api.pairRelay, { code })) };
  } catch (error) {
    throw new OperatorError(
      isProblem(error)
        ? `That code is wrong or has expired. ${HOW_TO_PAIR}`
        : `No server answers at ${address}.`,
    );
  }
}

export async function run(args: string[]): Promise<void> {
  const [address, code] = parseArgs({ args, allowPositionals: true }).positionals;
  const { dataDir } = readSettings();
  const file = join(dataDir, 'print-relay.json');
  if (address && code) {
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
    await writeFile(file, JSON.stringify(await pair(address, code)), { mode: 0o600 });
  }
  if (!existsSync(file)) throw new OperatorError(`This relay is not paired. ${HOW_TO_PAIR}`);

  const pairing = JSON.parse(await readFile(file, 'utf8')) as Pairing;
  const stop = new AbortController();
  void stopRequested().then(() => stop.abort());
  const end = await runRelay({ ...pairing, signal: stop.signal, onNews: console.log });
  if (end === 'not_paired')
    throw new OperatorError(`This relay's pairing was revoked. ${HOW_TO_PAIR}`);
}
