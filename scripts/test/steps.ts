import { stripVTControlCharacters } from 'node:util';
import { capture, secondsSince, withHeartbeat } from '../shell';

/** Command lines by the name that the summary gives them. */
export type Steps = Record<string, string>;

export interface Result {
  name: string;
  command: string;
  passed: boolean;
  took: string;
  /** A test runner's own count, such as "12 passed". */
  count: string;
}

/** Runs every step in order, `width` at a time. Only a failure's output is shown, all together. */
export async function runSteps(steps: Steps, width: number, log = console.log): Promise<Result[]> {
  const waiting = Object.entries(steps);
  const running = new Set<string>();
  const results: Result[] = [];

  async function runWaiting() {
    for (let step = waiting.shift(); step; step = waiting.shift()) {
      const [name, command] = step;
      const start = performance.now();
      running.add(name);
      const { passed, output } = await capture(command);
      running.delete(name);

      const result = { name, command, passed, took: secondsSince(start), count: countIn(output) };
      results.push(result);
      if (!passed) log(`\n──── ${name} ────\n${output}`);
      log(resultLine(result));
    }
  }

  await withHeartbeat(
    () => log(`        running: ${[...running].join(', ')}`),
    () => Promise.all(Array.from({ length: width }, runWaiting)),
  );
  return results;
}

function countIn(output: string): string {
  const counts = stripVTControlCharacters(output).match(/\d+ passed/g);
  return counts?.at(-1) ?? '';
}

function resultLine({ name, passed, took, count }: Result): string {
  const verdict = passed ? 'ok' : 'FAILED';
  return `${verdict.padEnd(8)}${name.padEnd(26)}${took.padStart(6)}  ${count}`.trimEnd();
}

export function summary(results: Result[], took: string): string {
  const failed = results.filter(({ passed }) => !passed);
  const verdict =
    failed.length === 0
      ? [`All ${results.length} steps passed in ${took}.`]
      : [
          `${failed.length} of ${results.length} steps failed. To run one again:`,
          ...failed.map(({ command }) => `  ${command}`),
        ];
  return ['', 'Summary', ...results.map(resultLine), '', ...verdict].join('\n');
}
