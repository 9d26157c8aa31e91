import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '../../database/database';
import { refikSystem } from '../../modules/refik-system';

export async function connectSqlite(): Promise<SqlConnection> {
  const sqlite = await openDatabaseAsync('refik.db');
  await refikSystem()?.excludeFromBackup?.(defaultDatabaseDirectory as string);
  return {
    exec: (sql) => sqlite.execAsync(sql),
    async run(sql, values = []) {
      await sqlite.runAsync(sql, values);
    },
    all: (sql, values = []) => sqlite.getAllAsync(sql, values),
  };
}
