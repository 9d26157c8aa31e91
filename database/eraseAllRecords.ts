import type { Database } from './database';

export async function eraseAllRecords(database: Database): Promise<void> {
  await database.transaction(async (sql) => {
    const tables = await sql.all<{ name: string }>(
      "SELECT name FROM sqlite_master WHERE type = 'table'",
    );
    for (const { name } of tables) await sql.exec(`DELETE FROM "${name}"`);
  });
  // Until it is emptied, the write-ahead log still holds the old rows.
  await database.exec('PRAGMA wal_checkpoint(TRUNCATE)');
}
