import { OperatorError } from '../host';
import { runCommand } from './dispatch';

process.setSourceMapsEnabled(true);

try {
  await runCommand(process.argv.slice(2));
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
}
// A start that was interrupted or failed half-way may have left timers and sockets behind.
process.stdout.write('', () => process.exit());
