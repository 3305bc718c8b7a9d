import { parseArgs } from 'node:util';
import { keyFile } from '../master-key';
import { rotateKey } from '../rotation';
import { withData } from '../services';

export async function run(args: string[]): Promise<void> {
  parseArgs({ args, options: {} });
  await withData(async (data, { dataDir }) => {
    await rotateKey(data, dataDir);
    console.log(
      [
        'Private data is now encrypted under a new key, and everyone must sign in again.',
        `Copy ${keyFile(dataDir)} to any other server of this database.`,
        'New backups need a new recovery key: save it with phone-retail recovery-key.',
        'Keep the old one too, for the backups made until now.',
      ].join('\n'),
    );
  });
}
