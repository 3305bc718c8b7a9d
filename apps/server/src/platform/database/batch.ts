import pg from 'pg';
import { toCamelCase } from './naming';

export interface Statement {
  text: string;
  /** Absent if it is not worth preparing. */
  name: string | undefined;
  values: (string | Buffer | null)[];
}

export interface Answer {
  rows: Record<string, unknown>[];
  rowCount: number;
}

interface Field {
  name: string;
  dataTypeID: Parameters<pg.ClientBase['getTypeParser']>[0];
}

interface Column {
  key: string;
  parse: (text: string) => unknown;
}

/**
 * Prepared statements whose answers nobody reads, then one whose answer is wanted. They share one
 * Sync message, so PostgreSQL replies once, and skips the rest if one fails. The `handle` methods
 * are how pg passes messages to a query class, as it does for pg-cursor.
 */
export class Batch extends pg.Query {
  private unread: number;
  private columns: Column[] = [];
  private readonly answer: Answer = { rows: [], rowCount: 0 };
  private unparsable: Error | undefined;

  constructor(
    private readonly client: pg.ClientBase,
    private readonly leading: readonly Statement[],
    { text, name, values }: Statement,
    private readonly resolve: (answer: Answer) => void,
    private readonly reject: (error: Error) => void,
  ) {
    // Given a settings object, pg would make a slow copy of it.
    super(text, values);
    // Text with no name and no values would otherwise go outside the batch, as a simple query.
    Object.assign(this, { name, queryMode: leading.length > 0 ? 'extended' : undefined });
    this.unread = leading.length;
  }

  override submit = (connection: pg.Connection) => {
    for (const { name, values } of this.leading) {
      connection.bind({ statement: name, values }, true);
      connection.execute({}, true);
    }
    return pg.Query.prototype.submit.call(this, connection);
  };

  handleRowDescription({ fields }: { fields: Field[] }): void {
    this.columns = fields.map(({ name, dataTypeID }) => ({
      key: toCamelCase(name),
      parse: this.client.getTypeParser(dataTypeID) as Column['parse'],
    }));
  }

  handleDataRow({ fields }: { fields: (string | null)[] }): void {
    if (this.unread > 0) return;
    const row: Record<string, unknown> = {};
    try {
      this.columns.forEach(({ key, parse }, index) => {
        const text = fields[index] ?? null;
        row[key] = text === null ? null : parse(text);
      });
    } catch (error) {
      this.unparsable ??= error as Error;
    }
    this.answer.rows.push(row);
  }

  /** The tag reads like `UPDATE 3` or `INSERT 0 1`. */
  handleCommandComplete({ text }: { text: string }): void {
    if (this.unread > 0) this.unread--;
    else this.answer.rowCount = Number(/\d+$/.exec(text)?.[0] ?? 0);
  }

  handleError(error: Error): void {
    this.reject(error);
  }

  handleReadyForQuery(): void {
    if (this.unparsable) this.reject(this.unparsable);
    else this.resolve(this.answer);
  }
}
