import type { ChatMessage } from '../utils/assistant/chatMessage';
import type { Database } from './database';

/** In the order of saving, which holds even if the phone's clock is put back. */
export function loadMessages(database: Database): Promise<ChatMessage[]> {
  return database.all(
    'SELECT id, role, text, status, created_at AS createdAt FROM chat_messages ORDER BY rowid',
  );
}

/** A message that was saved before moves to the end. */
export function saveMessages(database: Database, messages: ChatMessage[]): Promise<void> {
  return database.transaction(async (sql) => {
    for (const { id, role, text, status, createdAt } of messages) {
      await sql.run(
        'INSERT OR REPLACE INTO chat_messages (id, role, text, status, created_at) VALUES (?, ?, ?, ?, ?)',
        [id, role, text, status, createdAt],
      );
    }
  });
}

export function deleteMessages(database: Database): Promise<void> {
  return database.run('DELETE FROM chat_messages');
}
