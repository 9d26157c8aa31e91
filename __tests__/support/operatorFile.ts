import { scratchFile } from './scratch';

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

export function writeOperatorFile(changes = {}, encode = (json) => json) {
  const json = JSON.stringify({ ...TYPED_OPERATOR, ...changes }, null, 2);
  return scratchFile('acente.json', encode(json));
}
