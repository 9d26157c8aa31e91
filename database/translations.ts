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

export function insertTranslation(database: Database, translation: Translation): Promise<void> {
  const { id, srcLang, tgtLang, srcText, tgtText, createdAt } = translation;
  return database.run(
    `INSERT INTO translations (id, src_lang, tgt_lang, src_text, tgt_text, created_at)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [id, srcLang, tgtLang, srcText, tgtText, createdAt],
  );
}

export function deleteTranslations(database: Database): Promise<void> {
  return database.run('DELETE FROM translations');
}
