import { withConnection } from '../../apps/server/src/postgres';
import { postgresPid } from './launcher';

/** The processes of a cluster that a test has started, its postmaster first. */
export async function postgresProcesses(dataDir: string, url: string): Promise<number[]> {
  const { rows } = await withConnection(url, (db) =>
    db.query(`select pid from pg_stat_activity where pid <> pg_backend_pid()
              order by backend_type = 'walwriter' desc`),
  );
  return [postgresPid(dataDir), ...rows.map(({ pid }) => pid)];
}

export function killAll(pids: number[]): void {
  for (const pid of pids) {
    try {
      process.kill(pid, 'SIGKILL');
    } catch (error) {
      // It has ended by itself, on seeing its parent go.
      if (error.code !== 'ESRCH') throw error;
    }
  }
}
