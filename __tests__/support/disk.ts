import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import { openDatabase } from '../../database/openDatabase';

const engine = initSqlJs();

/**
 * A phone's storage, on real SQLite. It outlives the app, so a test can restart on it.
 * Set `delayMs` to make it slow, `failWrites` to make it full and `failOpen` to make it unreadable.
 */
export async function createDisk(bytes = undefined) {
  const sqlite = new (await engine).Database(bytes);
  const disk = { sqlite, delayMs: 0, failWrites: false, failOpen: false, connect };

  async function wait() {
    if (disk.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, disk.delayMs));
  }

  async function connect() {
    if (disk.failOpen) throw new Error('unable to open database file');
    return {
      async exec(sql) {
        await wait();
        sqlite.exec(sql);
      },
      async run(sql, values = []) {
        await wait();
        if (disk.failWrites) throw new Error('database or disk is full');
        sqlite.run(sql, values);
      },
      async all(sql, values = []) {
        await wait();
        const rows = [];
        sqlite.each(sql, values, (row) => rows.push(row));
        return rows;
      },
    };
  }

  return disk;
}

export async function createDatabase(disk = undefined) {
  return openDatabase(await (disk ?? (await createDisk())).connect());
}
