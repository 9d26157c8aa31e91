import type { Note } from '../utils/notes/note';
import type { Database, SqlConnection } from './database';

type NoteRow = Omit<Note, 'isChecklist' | 'isPinned'> & { isChecklist: number; isPinned: number };

export async function loadNotes(database: Database): Promise<Note[]> {
  const rows = await database.all<NoteRow>(
    `SELECT id, title, body, is_checklist AS isChecklist, is_pinned AS isPinned,
            created_at AS createdAt, updated_at AS updatedAt
     FROM notes`,
  );
  return rows.map((row) => ({
    ...row,
    isChecklist: row.isChecklist === 1,
    isPinned: row.isPinned === 1,
  }));
}

export function saveNote(database: SqlConnection, note: Note): Promise<void> {
  const { id, title, body, isChecklist, isPinned, createdAt, updatedAt } = note;
  return database.run(
    `INSERT OR REPLACE INTO notes (id, title, body, is_checklist, is_pinned, created_at, updated_at)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [id, title, body, Number(isChecklist), Number(isPinned), createdAt, updatedAt],
  );
}

export function deleteNote(database: Database, id: string): Promise<void> {
  return database.run('DELETE FROM notes WHERE id = ?', [id]);
}
