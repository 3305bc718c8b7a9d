import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { SERVER_PROGRAM } from '../build/targets';
import { ROOT } from '../root';

/** A temporary folder that only its owner can enter, like /root. */
export function scratchFolder(): string {
  const dir = mkdtempSync(join(tmpdir(), 'phone-retail-launcher-'));
  onTestFinished(() => rmSync(dir, { recursive: true, force: true, maxRetries: 10 }));
  return dir;
}

export function copyOfCheckout(name: string): string {
  const copy = join(scratchFolder(), name);
  const listing = ['ls-files', '-z', '--cached', '--others', '--exclude-standard'];
  const files = execFileSync('git', listing, { cwd: ROOT, encoding: 'utf8' }).split('\0');
  for (const file of files.filter((file) => file && existsSync(join(ROOT, file)))) {
    cpSync(join(ROOT, file), join(copy, file));
  }
  return copy;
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
    pid: child.pid,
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

/** The built command. */
export const PHONE_RETAIL = [process.execPath, SERVER_PROGRAM];

function withoutOurSettings() {
  const ours =
    /^(HOST|PUBLIC_URL|DATA_DIR|DATABASE_URL|OPEN_SIGNUP|BACKUP.*|TLS_.*|NODE_ENV|npm_(?!config).*)$/;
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
