import {
  type CompiledQuery,
  type DatabaseConnection,
  type SqliteDatabase,
  SqliteDialect,
  SqliteDriver,
} from 'kysely';

/** Kysely's own driver has one connection, so every client's page would wait for the end of a long write. */
class ReaderAndWriter extends SqliteDriver {
  private readonly reader: SqliteDriver;
  private reading!: DatabaseConnection;
  /** For each caller that has begun to write, the one connection that can. Others wait until it is released. */
  private readonly writing = new WeakMap<DatabaseConnection, Promise<DatabaseConnection>>();

  constructor(reader: SqliteDatabase, writer: SqliteDatabase) {
    super({ database: writer });
    this.reader = new SqliteDriver({ database: reader });
  }

  override async init() {
    await Promise.all([super.init(), this.reader.init()]);
    this.reading = await this.reader.acquireConnection();
  }

  private async connectionFor(caller: DatabaseConnection, { sql }: CompiledQuery) {
    if (!this.writing.has(caller) && !sql.startsWith('select '))
      this.writing.set(caller, super.acquireConnection());
    return this.writing.get(caller) ?? this.reading;
  }

  override acquireConnection() {
    const caller: DatabaseConnection = {
      executeQuery: async (query) => (await this.connectionFor(caller, query)).executeQuery(query),
      streamQuery: (query) => this.reading.streamQuery(query),
    };
    return Promise.resolve(caller);
  }

  override async releaseConnection(caller?: DatabaseConnection) {
    if (caller && this.writing.delete(caller)) await super.releaseConnection();
  }

  override async destroy() {
    await this.reader.destroy();
    await super.destroy();
  }
}

/** Sends each select outside a transaction to `reader`, which sees all that was committed, and the rest to `writer`. */
export class DialectWithReader extends SqliteDialect {
  constructor(
    private readonly reader: SqliteDatabase,
    private readonly writer: SqliteDatabase,
  ) {
    super({ database: writer });
  }

  override createDriver() {
    return new ReaderAndWriter(this.reader, this.writer);
  }
}
