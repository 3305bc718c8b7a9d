import { parseArgs } from 'node:util';
import { OperatorError } from '../../host';
import { openServices } from '../../server';
import { verifyAll } from '../../verify';
import { readSettings } from '../settings';
import { withStorage } from '../storage';

export async function run(args: string[]): Promise<void> {
  parseArgs({ args, options: {} });
  const settings = readSettings();
  const differences = await withStorage(settings, async (storage) => {
    const services = await openServices({ ...settings, ...storage });
    return verifyAll(services).finally(() => services.database.close());
  });

  for (const difference of differences) console.log(difference);
  if (differences.length > 0) throw new OperatorError(`Differences found: ${differences.length}.`);
  console.log('The books agree with the ledgers.');
}
