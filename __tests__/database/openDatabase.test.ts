import { openDatabase } from '../../database/openDatabase';
import { createDisk } from '../support/disk';

const FIRST = "CREATE TABLE gifts (name TEXT); INSERT INTO gifts VALUES ('hurma')";
const SECOND = 'ALTER TABLE gifts ADD COLUMN count INTEGER DEFAULT 1';
const BROKEN = 'DELETE FROM gifts; SELECT nothing FROM nowhere';

let connection;
const gifts = () => connection.all('SELECT * FROM gifts');

beforeEach(async () => {
  connection = await (await createDisk()).connect();
  await openDatabase(connection, [FIRST]);
});

test('a later release runs only the migrations that are new', async () => {
  await openDatabase(connection, [FIRST, SECOND]);
  expect(await gifts()).toEqual([{ name: 'hurma', count: 1 }]);
});

test('a migration that fails halfway leaves the data as it was', async () => {
  await expect(openDatabase(connection, [FIRST, BROKEN])).rejects.toThrow();
  expect(await gifts()).toEqual([{ name: 'hurma' }]);
});

test('data from a newer release is refused with the reason', async () => {
  await expect(openDatabase(connection, [])).rejects.toThrow('needs a newer Refik');
});

test('a transaction that fails does not undo one that overlaps it', async () => {
  const database = await openDatabase(connection, [FIRST]);
  await Promise.allSettled([
    database.transaction((sql) => sql.run('INSERT INTO gifts VALUES (?)', ['tesbih'])),
    database.transaction((sql) => sql.exec(BROKEN)),
  ]);
  expect(await gifts()).toEqual([{ name: 'hurma' }, { name: 'tesbih' }]);
});

test('a transaction that SQLite rolls back by itself fails with its own cause', async () => {
  const database = await openDatabase(connection, [FIRST]);
  await database.exec('PRAGMA max_page_count = 2');
  const tooLarge = database.transaction((sql) =>
    sql.run('INSERT INTO gifts VALUES (?)', ['a'.repeat(50_000)]),
  );
  await expect(tooLarge).rejects.toThrow('disk is full');
});
