import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const root = mkdtempSync(path.join(tmpdir(), 'refik-test-'));

afterAll(() => rmSync(root, { recursive: true }));

/** An empty folder that lasts until the test file ends. */
export function scratchFolder() {
  return mkdtempSync(path.join(root, 'folder-'));
}

export function scratchFile(name, contents) {
  const file = path.join(scratchFolder(), name);
  writeFileSync(file, contents);
  return file;
}

export const savedOnWindows = (text) => `\uFEFF${text.replaceAll('\n', '\r\n')}`;
