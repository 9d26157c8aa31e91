import { createSerialQueue } from '../utils/async/serialQueue';

type SqlValue = string | number | null;

export type SqlConnection = {
  exec: (sql: string) => Promise<void>;
  run: (sql: string, values?: SqlValue[]) => Promise<void>;
  all: <Row>(sql: string, values?: SqlValue[]) => Promise<Row[]>;
};

export type Database = SqlConnection & {
  /** All of the work is kept, or none. Inside it, use the connection that it hands over. */
  transaction: (work: (connection: SqlConnection) => Promise<void>) => Promise<void>;
};

/** Calls wait their turn: on one connection, a second transaction would roll back the first. */
export function queuedDatabase(connection: SqlConnection): Database {
  const enqueue = createSerialQueue();
  return {
    exec: (sql) => enqueue(() => connection.exec(sql)),
    run: (sql, values) => enqueue(() => connection.run(sql, values)),
    all: <Row>(sql: string, values?: SqlValue[]) => enqueue(() => connection.all<Row>(sql, values)),
    transaction: (work) =>
      enqueue(async () => {
        await connection.exec('BEGIN');
        try {
          await work(connection);
          await connection.exec('COMMIT');
        } catch (error) {
          // On a full disk SQLite may have rolled back already, and a second try would hide the cause.
          await connection.exec('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
  };
}
