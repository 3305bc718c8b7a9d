import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { ROOT } from '../root';

/** A temporary folder that only its owner can enter, like /root. */
export function scratchFolder(): string {
  const dir = mkdtempSync(join(tmpdir(), 'phone-retail-launcher-'));
  onTestFinished(() => rmSync(dir, { recursive: true, force: true, maxRetries: 10 }));
  return dir;
}

/** Runs a program in a process group of its own, as a terminal would. */
export function launch([program, ...args]: string[], env = {}, cwd = ROOT) {
  const child = spawn(program, args, {
    cwd,
    env: { ...withoutOurSettings(), PORT: '0', ...env },
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  let isOver = false;
  const ended = once(child, 'close').then(([code]) => {
    isOver = true;
    return { code, output };
  });
  const url = new Promise<string>((resolve) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text) => {
        output += text;
        const announced = /running at (\S+)\n/.exec(output);
        if (announced) resolve(announced[1]);
      });
    }
  });
  function pressCtrlC() {
    if (!isOver) process.kill(-child.pid, 'SIGINT');
    return ended;
  }
  onTestFinished(async () => void (await pressCtrlC()));

  return {
    ended,
    pressCtrlC,
    output: () => output,
    ready: () => Promise.race([url, ended.then(() => Promise.reject(new Error(output)))]),
    kill(signal: NodeJS.Signals) {
      child.kill(signal);
      return ended;
    },
  };
}

function withoutOurSettings() {
  const ours =
    /^(HOST|PUBLIC_URL|DATA_DIR|DATABASE_URL|OPEN_SIGNUP|TLS_.*|NODE_ENV|npm_(?!config).*)$/;
  return Object.fromEntries(Object.entries(process.env).filter(([name]) => !ours.test(name)));
}

export function postgresPid(dataDir: string): number {
  return parseInt(readFileSync(join(dataDir, 'postgres', 'postmaster.pid'), 'utf8'));
}

export function isRunning(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch {
    return false;
  }
}

export async function expectHealthy(url: string) {
  const reply = await fetch(`${url}/api/health`);
  expect(await reply.json()).toEqual({ status: 'ok' });
}
