import { OperatorError } from '../host';
import { COMMANDS, type Command } from './commands';

export async function runCommand([name, ...args]: string[]): Promise<void> {
  if (name === undefined || name === 'help' || isHelp(name)) return console.log(overview());

  const command = COMMANDS.find((known) => known.name === name);
  if (!command) throw new OperatorError(`There is no command "${name}". See phone-retail --help.`);
  if (args.some(isHelp)) return console.log(`Usage: ${usage(command)}\n\n${command.summary}`);

  const { run } = await command.load();
  try {
    await run(args);
  } catch (error) {
    if (!isArgumentError(error)) throw error;
    throw new OperatorError(`${error.message}. Usage: ${usage(command)}`);
  }
}

function isHelp(arg: string): boolean {
  return arg === '--help' || arg === '-h';
}

function isArgumentError(error: unknown): error is Error {
  return (
    error instanceof Error && 'code' in error && String(error.code).startsWith('ERR_PARSE_ARGS')
  );
}

function usage(command: Command): string {
  return ['phone-retail', command.name, command.arguments].filter(Boolean).join(' ');
}

function overview(): string {
  return [
    'Usage: phone-retail <command> [--help]',
    '',
    ...COMMANDS.map(({ name, summary }) => `  ${name.padEnd(16)}${summary}`),
    '',
    'Settings come from the environment: see docs/operations.md.',
  ].join('\n');
}
