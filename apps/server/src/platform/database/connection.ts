import type { CompiledQuery, DatabaseConnection, QueryResult } from 'kysely';
import pg from 'pg';
import { toCamelCase } from './naming';

// Long statements are bulk inserts, whose text is seldom the same twice.
const MAX_PREPARED_LENGTH = 4000;
const MAX_PREPARED = 1000;
const statementNames = new Map<string, string>();

function statementName(text: string): string | undefined {
  if (text.length > MAX_PREPARED_LENGTH) return undefined;
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED) {
    statementNames.set(text, `s${statementNames.size}`);
  }
  return statementNames.get(text);
}

type RawResult = pg.QueryResult<Record<string, unknown>>;

function toRows<Row>({ fields, rows }: RawResult): Row[] {
  const columns = fields.map(({ name }) => ({ name, key: toCamelCase(name) }));
  return rows.map((values) => {
    const row: Record<string, unknown> = {};
    for (const { name, key } of columns) row[key] = values[name];
    return row as Row;
  });
}

/**
 * One transaction's use of a pipelined client. Statements are prepared, go out at once and run in
 * order, so a caller need not wait for an answer that it has no use for.
 */
export class PipelinedConnection implements DatabaseConnection {
  /** The first failure. Those after it only say that the transaction is aborted. */
  private failure: Error | undefined;
  private finished = false;

  constructor(private readonly client: pg.PoolClient) {}

  async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
    const result = await this.run(sql, parameters);
    return { rows: toRows(result), numAffectedRows: BigInt(result.rowCount ?? 0) };
  }

  streamQuery(): never {
    throw new Error('A pipelined connection cannot stream');
  }

  /** If the statement fails, so does the next one that is awaited, the commit at the latest. */
  send(sql: string, parameters: readonly unknown[] = []): void {
    this.run(sql, parameters).catch(() => undefined);
  }

  async commit(): Promise<void> {
    await this.finish('commit');
    if (this.failure) throw this.failure;
  }

  async rollBack(): Promise<void> {
    if (!this.finished) await this.finish('rollback');
  }

  private finish(verb: string) {
    const answer = this.run(verb, []);
    this.finished = true;
    return answer;
  }

  private assertOpen(): void {
    if (this.finished) throw new Error('This transaction has ended');
  }

  private run(text: string, parameters: readonly unknown[]): Promise<RawResult> {
    this.assertOpen();
    this.batchWrites();
    return new Promise((resolve, reject) => {
      // Given a settings object, pg would make a slow copy of it for every statement.
      const query = new pg.Query<Record<string, unknown>>(
        text,
        [...parameters],
        (error, result) => {
          if (error) reject((this.failure ??= error));
          else resolve(result);
        },
      );
      this.client.query(Object.assign(query, { name: statementName(text) }));
    });
  }

  /** All that is sent before the code next waits leaves in one system call. */
  private batchWrites(): void {
    const { stream } = this.client.connection;
    if (stream.writableCorked) return;
    stream.cork();
    process.nextTick(() => stream.uncork());
  }
}
