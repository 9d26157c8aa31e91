import { defaultDatabaseDirectory, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { SqlConnection } from '../../database/database';
import { refikSystem } from '../../modules/refik-system';

/** On Android two handles share one connection, and collecting the first closes it for both. */
let opened: SQLiteDatabase | undefined;

export async function connectSqlite(): Promise<SqlConnection> {
  const sqlite = (opened ??= await openDatabaseAsync('refik.db'));
  await refikSystem()?.excludeFromBackup?.(defaultDatabaseDirectory as string);
  return {
    exec: (sql) => sqlite.execAsync(sql),
    async run(sql, values = []) {
      await sqlite.runAsync(sql, values);
    },
    all: (sql, values = []) => sqlite.getAllAsync(sql, values),
  };
}
