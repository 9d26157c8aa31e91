import type { Translation } from '../utils/translate/translation';
import type { Database } from './database';

/** Newest first. The order of writing holds even if the phone's clock is changed. */
export function loadTranslations(database: Database): Promise<Translation[]> {
  return database.all<Translation>(
    `SELECT id, src_lang AS srcLang, tgt_lang AS tgtLang, src_text AS srcText,
            tgt_text AS tgtText, created_at AS createdAt
     FROM translations ORDER BY rowid DESC`,
  );
}

/** All of them or none. One that is already on the disk stays as it is. */
export function saveTranslations(database: Database, oldestFirst: Translation[]): Promise<void> {
  return database.transaction(async (sql) => {
    for (const { id, srcLang, tgtLang, srcText, tgtText, createdAt } of oldestFirst) {
      await sql.run(
        `INSERT OR IGNORE INTO translations (id, src_lang, tgt_lang, src_text, tgt_text, created_at)
         VALUES (?, ?, ?, ?, ?, ?)`,
        [id, srcLang, tgtLang, srcText, tgtText, createdAt],
      );
    }
  });
}

export function deleteTranslations(database: Database): Promise<void> {
  return database.run('DELETE FROM translations');
}
