/** Times are milliseconds since 1970 in UTC. */
export const firstRelease = `
  CREATE TABLE settings (
    name TEXT PRIMARY KEY NOT NULL,
    json TEXT NOT NULL
  );

  CREATE TABLE notes (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL,
    body TEXT NOT NULL,
    is_checklist INTEGER NOT NULL DEFAULT 0,
    is_pinned INTEGER NOT NULL DEFAULT 0,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  );

  CREATE TABLE step_progress (
    step_id TEXT PRIMARY KEY NOT NULL,
    done INTEGER NOT NULL,
    rounds INTEGER NOT NULL CHECK (rounds BETWEEN 0 AND 7),
    updated_at INTEGER NOT NULL
  );

  CREATE TABLE hotel (
    id TEXT PRIMARY KEY NOT NULL CHECK (id = 'hotel'),
    name TEXT NOT NULL,
    room TEXT,
    address_text TEXT,
    phone TEXT,
    nearest_gate TEXT,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    saved_at INTEGER NOT NULL
  );

  CREATE TABLE chat_messages (
    id TEXT PRIMARY KEY NOT NULL,
    role TEXT NOT NULL CHECK (role IN ('user', 'assistant')),
    text TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('sent', 'pending', 'failed')),
    created_at INTEGER NOT NULL
  );

  CREATE TABLE translations (
    id TEXT PRIMARY KEY NOT NULL,
    src_lang TEXT NOT NULL,
    tgt_lang TEXT NOT NULL,
    src_text TEXT NOT NULL,
    tgt_text TEXT NOT NULL,
    created_at INTEGER NOT NULL
  );
`;
