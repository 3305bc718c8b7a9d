import type { CompiledQuery, DatabaseConnection, QueryResult } from 'kysely';
import type pg from 'pg';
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

function toRows<Row>(result: pg.QueryArrayResult): Row[] {
  const names = result.fields.map((field) => toCamelCase(field.name));
  return result.rows.map((values) => {
    const row: Record<string, unknown> = {};
    names.forEach((name, index) => (row[name] = values[index]));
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
    this.assertOpen();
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

  private async run(text: string, parameters: readonly unknown[]) {
    this.assertOpen();
    const values = parameters as unknown[];
    try {
      return await this.client.query({ text, values, name: statementName(text), rowMode: 'array' });
    } catch (error) {
      this.failure ??= error as Error;
      throw this.failure;
    }
  }
}
