import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { ROOT } from './root';

export interface Outcome {
  passed: boolean;
  output: string;
}

/** Runs one of our own fixed command lines and collects all that it prints. */
export async function capture(commandLine: string): Promise<Outcome> {
  const child = spawn(commandLine, { cwd: ROOT, shell: true, stdio: ['ignore', 'pipe', 'pipe'] });
  const chunks: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk: Buffer) => chunks.push(chunk));
  }
  await once(child, 'close');
  return { passed: child.exitCode === 0, output: Buffer.concat(chunks).toString() };
}

export function secondsSince(start: number): string {
  return `${Math.round((performance.now() - start) / 1000)} s`;
}

/** Says now and then that long, silent work is still going. */
export async function withHeartbeat<T>(say: () => void, work: () => Promise<T>): Promise<T> {
  const timer = setInterval(say, 20_000);
  try {
    return await work();
  } finally {
    clearInterval(timer);
  }
}
