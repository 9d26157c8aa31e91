import { blankNote } from '../../utils/notes/note';

export function aNote(fields = {}) {
  return { ...blankNote(JSON.stringify(fields), 0), ...fields };
}

/** What is on the disk at this instant, whatever the app is still waiting to write. */
export function notesOnDisk(disk) {
  const rows = [];
  disk.sqlite.each('SELECT id, title, body FROM notes ORDER BY rowid', [], (row) => rows.push(row));
  return rows;
}

export function bodiesOnDisk(disk) {
  return notesOnDisk(disk).map((note) => note.body);
}
