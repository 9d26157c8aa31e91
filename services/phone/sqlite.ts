import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '../../database/database';

export async function connectSqlite(): Promise<SqlConnection> {
  const sqlite = await openDatabaseAsync('refik.db');
  return {
    exec: (sql) => sqlite.execAsync(sql),
    async run(sql, values = []) {
      await sqlite.runAsync(sql, values);
    },
    all: (sql, values = []) => sqlite.getAllAsync(sql, values),
  };
}
