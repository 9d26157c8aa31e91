import { type Database, queuedDatabase, type SqlConnection } from './database';
import { MIGRATIONS } from './migrations';

/** Brings the stored data up to date. If that fails, it throws and leaves the data as it was. */
export async function openDatabase(
  connection: SqlConnection,
  migrations: readonly string[] = MIGRATIONS,
): Promise<Database> {
  const database = queuedDatabase(connection);
  await database.exec('PRAGMA journal_mode = WAL; PRAGMA secure_delete = ON');

  const [header] = await database.all<{ user_version: number }>('PRAGMA user_version');
  const version = header?.user_version ?? 0;
  if (version > migrations.length) {
    throw new Error(`The stored data has format ${version}, which needs a newer Refik.`);
  }

  for (const [index, migration] of migrations.entries()) {
    if (index < version) continue;
    await database.transaction(async (sql) => {
      await sql.exec(migration);
      await sql.exec(`PRAGMA user_version = ${index + 1}`);
    });
  }
  return database;
}
