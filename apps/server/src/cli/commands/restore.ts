import { readFile } from 'node:fs/promises';
import { createInterface } from 'node:readline/promises';
import { text } from 'node:stream/consumers';
import { parseArgs } from 'node:util';
import { readRecoveryKey } from '../../backups';
import { OperatorError } from '../../host';
import { verifyRestored } from '../backups';
import { restore } from '../restoration';
import { readSettings } from '../settings';

const OPTIONS = {
  'key-file': { type: 'string' },
  copy: { type: 'string' },
  replace: { type: 'boolean', default: false },
} as const;

export async function run(args: string[]): Promise<void> {
  const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
  if (positionals.length > 1) throw new OperatorError('Name one file, folder or bucket.');
  const settings = readSettings();
  const recoveryKey = readRecoveryKey(await askForKey(values['key-file']));

  const order = { source: positionals[0], copy: values.copy, replace: values.replace, recoveryKey };
  await restore(settings, order, async (data, at) => {
    const differences = await verifyRestored(data);
    for (const difference of differences) console.log(difference);
    console.log(`Everything is back as it was at ${at}.`);
    if (differences.length > 0) throw new OperatorError('But the books differ, as listed above.');
    console.log(
      'The books agree. Start the server: tills will resend their cash sales since then.',
    );
  });
}

/** Never from the command line, which other users and the shell's history can read. */
async function askForKey(file: string | undefined): Promise<string> {
  if (file) {
    return readFile(file, 'utf8').catch((error: unknown) => {
      throw new OperatorError(`The key file cannot be read: ${(error as Error).message}`);
    });
  }
  if (!process.stdin.isTTY) return text(process.stdin);
  const prompt = createInterface({ input: process.stdin, output: process.stderr, terminal: false });
  return prompt.question('Recovery key: ').finally(() => prompt.close());
}
