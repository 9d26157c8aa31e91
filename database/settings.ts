import type { Database } from './database';

export type StoredSetting<Value> = {
  load: (database: Database) => Promise<Value>;
  save: (database: Database, value: Value) => Promise<void>;
};

/** A record of which there is only one, kept as JSON. Changing its shape takes a migration. */
export function storedSetting<Value>(name: string, whenUnset: Value): StoredSetting<Value> {
  return {
    async load(database) {
      const [row] = await database.all<{ json: string }>(
        'SELECT json FROM settings WHERE name = ?',
        [name],
      );
      return row ? (JSON.parse(row.json) as Value) : whenUnset;
    },
    save: (database, value) =>
      database.run('INSERT OR REPLACE INTO settings (name, json) VALUES (?, ?)', [
        name,
        JSON.stringify(value),
      ]),
  };
}
