import type { Operator } from '../../services/operator';

/** The sample is known by what it says, since a copy can have any name and dev/ may be absent. */
const SAMPLE_VALUES = [
  ['name', /^Örnek Turizm$/],
  ['whatsapp', /( ?0){7}$/],
  ['phone', /( ?0){7}$/],
  ['dutyPhone', /( ?0){7}$/],
  ['email', /@example\.com$/],
  ['appId', /^com\.example\./],
] as const;
const TEST_CODE_CHECK = 'c6b25';

const ADDRESSES = ['apiUrl', 'recitationUrl'] as const;

function codeObstacles({ guestCodes }: Operator): string[] {
  if (guestCodes.length === 0) return ['guestCodes: has no code. Run `npm run guest-code`'];
  return guestCodes
    .filter(({ check }) => check === TEST_CODE_CHECK)
    .map(({ label }) => `guestCodes: "${label}" is the test code, which is public. Remove it`);
}

/** What keeps this operator's app out of the stores, one field a line. */
export function storeObstacles(operator: Operator): string[] {
  const samples = SAMPLE_VALUES.filter(([field, sample]) => sample.test(operator[field] ?? ''));
  const insecure = ADDRESSES.filter((field) => !operator[field].startsWith('https://'));
  return [
    ...samples.map(([field]) => `${field}: is still the sample's`),
    ...insecure.map((field) => `${field}: must start with https://`),
    ...codeObstacles(operator),
  ];
}
