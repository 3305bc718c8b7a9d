import type { CompiledQuery, DatabaseConnection, QueryResult } from 'kysely';
import pg from 'pg';
import { Batch, type Answer, type Statement } from './batch';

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

const { prepareValue } = (pg as unknown as { utils: { prepareValue: PrepareValue } }).utils;
type PrepareValue = (value: unknown) => Statement['values'][number];

/** The names that each client is known to have prepared. */
const preparedOn = new WeakMap<pg.PoolClient, Set<string>>();

/**
 * One transaction's use of a pipelined client. Statements are prepared, go out as soon as the code
 * waits and run in order, so a caller need not wait for an answer that it has no use for.
 */
export class PipelinedConnection implements DatabaseConnection {
  /** The first failure. Those after it only say that the transaction is aborted. */
  private failure: Error | undefined;
  private finished = false;
  private isCorked = false;
  /** Sent statements that will share a batch with the next one. */
  private readonly held: Statement[] = [];
  private readonly prepared: Set<string>;

  constructor(private readonly client: pg.PoolClient) {
    this.prepared = preparedOn.get(client) ?? new Set();
    preparedOn.set(client, this.prepared);
  }

  async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
    const { rows, rowCount } = await this.run(this.statementOf(sql, parameters));
    return { rows: rows as Row[], numAffectedRows: BigInt(rowCount) };
  }

  streamQuery(): never {
    throw new Error('A pipelined connection cannot stream');
  }

  /** If the statement fails, so does the next one that is awaited, the commit at the latest. */
  send(sql: string, parameters: readonly unknown[] = []): void {
    const statement = this.statementOf(sql, parameters);
    if (statement.name && this.prepared.has(statement.name)) {
      this.held.push(statement);
      this.batchWrites();
    } else {
      this.run(statement).catch(() => undefined);
    }
  }

  async commit(): Promise<void> {
    const statement = this.statementOf('commit', []);
    this.finished = true;
    await this.run(statement);
    if (this.failure) throw this.failure;
  }

  /** Also after a commit that failed, which a failure earlier in its batch has kept from running. */
  async rollBack(): Promise<void> {
    this.finished = true;
    this.sendHeld();
    await this.run({ text: 'rollback', name: undefined, values: [] });
  }

  private statementOf(text: string, parameters: readonly unknown[]): Statement {
    if (this.finished) throw new Error('This transaction has ended');
    return {
      text,
      name: statementName(text),
      values: parameters.map((each) => prepareValue(each)),
    };
  }

  private run(statement: Statement): Promise<Answer> {
    this.batchWrites();
    return new Promise((resolve, reject) => {
      const succeed = (answer: Answer) => {
        if (statement.name) this.prepared.add(statement.name);
        resolve(answer);
      };
      const fail = (error: Error) => reject((this.failure ??= error));
      this.client.query(new Batch(this.client, this.held.splice(0), statement, succeed, fail));
    });
  }

  private sendHeld(): void {
    const last = this.held.pop();
    if (last) this.run(last).catch(() => undefined);
  }

  /** All that is sent before the code next waits leaves in one system call. */
  private batchWrites(): void {
    const { stream } = this.client.connection;
    if (this.isCorked) return;
    this.isCorked = true;
    stream.cork();
    process.nextTick(() => {
      this.sendHeld();
      this.isCorked = false;
      stream.uncork();
    });
  }
}
