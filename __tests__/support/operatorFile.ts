import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Fit for a store build, and typed as staff would type it. */
export const TYPED_OPERATOR = {
  name: 'Çağrı Turizm',
  whatsapp: '0532 123 45 67',
  phone: '(0212) 123 45 67',
  email: 'bilgi@acente.test',
  apiUrl: 'https://api.acente.test/',
  recitationUrl: 'https://tilavet.acente.test',
  appId: 'test.acente.refik',
  guestCodes: [{ label: 'Hac 2027', check: '0a1b2' }],
};

const folder = mkdtempSync(path.join(tmpdir(), 'refik-operator-'));
afterAll(() => rmSync(folder, { recursive: true }));

export function writeOperatorFile(changes = {}, encode = (json) => json) {
  const file = path.join(folder, 'acente.json');
  writeFileSync(file, encode(JSON.stringify({ ...TYPED_OPERATOR, ...changes }, null, 2)));
  return file;
}
