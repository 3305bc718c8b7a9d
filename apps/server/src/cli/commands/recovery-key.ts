import { parseArgs } from 'node:util';
import { noteRecoveryKeySaved, recoveryKeyOf } from '../../backups';
import { withBackups } from '../backups';
import { withData } from '../services';

/** Only the key goes to standard output, so that it can be sent to a file. */
export async function run(args: string[]): Promise<void> {
  parseArgs({ args, options: {} });
  await withData((data, settings) =>
    withBackups(settings, data, async (backups) => {
      console.error('No backup opens without this key. Keep it off this machine, apart from them:');
      console.log(recoveryKeyOf(backups.vault));
      await noteRecoveryKeySaved(backups);
    }),
  );
}
