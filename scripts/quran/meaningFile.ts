/** Each verse's meaning, by its `verseKey`. */
export type Meaning = Map<string, string>;

const LINE = /^(\d+)\s*\|\s*(\d+)\s*\|\s*(.+)$/;

export function verseKey(surah: number, verse: number): string {
  return `${surah}:${verse}`;
}

/** Reads `surah|verse|text` lines, which must give each of the verses once. */
export function parseMeaningFile(content: string, verseKeys: string[]): Meaning {
  const known = new Set(verseKeys);
  const meaning: Meaning = new Map();

  content.split(/\r\n?|\n/).forEach((untrimmed, index) => {
    // A spreadsheet pads its rows with empty cells.
    const line = untrimmed.replace(/[|\s]+$/, '').trim();
    if (line === '' || line.startsWith('#')) return;
    const fault = (cause: string) => new Error(`Line ${index + 1} ${cause}.`);

    const [, surah, verse, text] = LINE.exec(line) ?? [];
    if (!text) throw fault(`is not surah|verse|text: "${line.slice(0, 40)}"`);
    const key = verseKey(Number(surah), Number(verse));
    if (!known.has(key)) throw fault(`names ${key}, which is no verse`);
    if (meaning.has(key)) throw fault(`gives ${key} a second time`);
    meaning.set(key, text.normalize().replace(/\s+/g, ' '));
  });

  const missing = verseKeys.filter((key) => !meaning.has(key));
  if (missing.length > 0) {
    throw new Error(
      `Verses with no meaning: ${missing.length}, starting at ${String(missing[0])}.`,
    );
  }
  return meaning;
}
