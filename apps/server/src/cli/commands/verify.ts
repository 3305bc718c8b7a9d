import { parseArgs } from 'node:util';
import { OperatorError } from '../../host';
import { verifyAll } from '../../verify';
import { withServices } from '../services';

export async function run(args: string[]): Promise<void> {
  parseArgs({ args, options: {} });
  const differences = await withServices(verifyAll);

  for (const difference of differences) console.log(difference);
  if (differences.length > 0) throw new OperatorError(`Differences found: ${differences.length}.`);
  console.log('The books agree with the ledgers.');
}
