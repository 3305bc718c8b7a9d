import { parseArgs } from 'node:util';
import { serve } from '../serve';
import { readSettings } from '../settings';

export async function run(args: string[]): Promise<void> {
  parseArgs({ args, options: {} });
  await serve(readSettings());
}
