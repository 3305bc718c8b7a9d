import { execFileSync, spawn, spawnSync, type ChildProcess } from 'node:child_process';
import { closeSync, openSync, statSync } from 'node:fs';
import { isRoot } from '../host';

/** Who runs PostgreSQL's programs, as options for `spawn`. Empty means the current user. */
export type Account = { uid: number; gid: number } | { uid?: never; gid?: never };

/** PostgreSQL refuses to run as root, so root lends it an unprivileged account. */
export function databaseAccount(): Account {
  if (!isRoot()) return {};
  try {
    return accountOf('postgres');
  } catch {
    return accountOf('nobody');
  }
}

function accountOf(user: string): Account {
  const id = (flag: string) => Number(execFileSync('id', [flag, user], { stdio: 'pipe' }));
  return { uid: id('-u'), gid: id('-g') };
}

export function handOver(dir: string, { uid, gid }: Account): void {
  if (uid === undefined || statSync(dir).uid === uid) return;
  execFileSync('chown', ['-R', `${uid}:${gid}`, `${dir}/`]);
}

type Command = [program: string, ...args: string[]];

interface ClusterProgram {
  command: Command;
  clusterDir: string;
  account: Account;
  logFile: string;
}

/** Runs `initdb` or `postgres` on a cluster folder. */
export function spawnOnCluster(options: ClusterProgram): ChildProcess {
  const { command, clusterDir, account, logFile } = options;
  const [program, ...args] = endingWithThisProcess(command);
  const log = openSync(logFile, 'w', 0o600);
  // A lent account cannot walk through folders such as /root. Given the cluster folder already
  // open, it needs no right to any folder above.
  const passOpen = account.uid !== undefined && process.platform === 'linux';
  const opened = passOpen ? [openSync(clusterDir, 'r')] : [];
  try {
    return spawn(program, [...args, '-D', passOpen ? '/proc/self/fd/3' : clusterDir], {
      ...account,
      cwd: '/',
      env: environment(),
      stdio: ['ignore', log, log, ...opened],
      // Keeps Ctrl-C from reaching the database before the server has finished its requests.
      detached: true,
      windowsHide: true,
    });
  } finally {
    for (const descriptor of [log, ...opened]) closeSync(descriptor);
  }
}

/** Linux can tell a child that its parent is gone, even after `kill -9`. */
function endingWithThisProcess(command: Command): Command {
  const onParentDeath = ['--pdeathsig', 'INT'];
  const supported = spawnSync('setpriv', [...onParentDeath, 'true']).status === 0;
  return supported ? ['setpriv', ...onParentDeath, ...command] : command;
}

/** Leaves out the operator's PG* settings and locale: start-up failures are read in English. */
function environment(): NodeJS.ProcessEnv {
  return { PATH: process.env.PATH, SystemRoot: process.env.SystemRoot, LC_ALL: 'C' };
}
