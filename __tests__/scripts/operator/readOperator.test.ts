import sample from '../../../dev/operator.json';
import { TEST_CODE } from '../../../dev/testCode';
import { readOperator } from '../../../scripts/operator/readOperator';
import { checkValue } from '../../../utils/access/knownCodes';
import { writeOperatorFile } from '../../support/operatorFile';
import { savedOnWindows } from '../../support/scratch';

const read = (...file) => readOperator({ OPERATOR_FILE: writeOperatorFile(...file) });
const readForStore = (changes) =>
  readOperator({ OPERATOR_FILE: writeOperatorFile(changes), APP_ENV: 'production' });

test.each([
  '0532 123 45 67',
  '5321234567',
  '0 (532) 123-45-67',
  '0090 532 123 45 67',
  '90 532 123 45 67',
  '+90 0532 123 45 67',
  '\u202a+90\u00a0532\u00a0123\u00a045\u00a067\u202c',
])('the number "%s" is stored so that it works abroad', (phone) => {
  expect(read({ phone }).phone).toBe('+90 532 123 45 67');
});

test.each([
  ['053 123 4567', '+966 53 123 4567'],
  ['0532 123 45 67', '+90 532 123 45 67'],
  ['', undefined],
  [' ', undefined],
])('the duty number "%s" is stored as %s', (dutyPhone, stored) => {
  expect(read({ dutyPhone }).dutyPhone).toBe(stored);
});

test('an address loses its last slash', () => {
  expect(read().apiUrl).toBe('https://api.acente.test');
});

test('a file saved on Windows reads the same', () => {
  expect(read({}, savedOnWindows)).toEqual(read());
});

test.each([
  [{ whatsapp: undefined }, 'whatsapp: is missing'],
  [{ name: ' ' }, 'name: is empty'],
  [{ phone: 5321234567 }, 'phone: must be text in quotes'],
  [{ phone: '0532 123 45' }, 'phone: "0532 123 45" is not a whole phone number'],
  [{ email: 'bilgi' }, 'email: is not an e-mail address'],
  [{ apiUrl: 'api.acente.test' }, 'apiUrl: must be an address'],
  [{ appId: 'com.çağrı.refik' }, 'appId: must be'],
  [{ dutyphone: '053 123 4567' }, 'dutyphone'],
])('the mistake in %j is named', (changes, message) => {
  expect(() => read(changes)).toThrow(message);
});

test('with no file, the message says what to provide', () => {
  expect(() => readOperator({})).toThrow('Set OPERATOR_FILE');
});

test('a misspelt APP_ENV is named, and not taken for a development build', () => {
  const env = { OPERATOR_FILE: 'dev/operator.json', APP_ENV: 'Production' };
  expect(() => readOperator(env)).toThrow(/APP_ENV must be .* not "Production"/);
});

test('the sample is already in the form that a build stores', () => {
  expect(readOperator({ OPERATOR_FILE: 'dev/operator.json' })).toEqual(sample);
});

describe('a store build', () => {
  test("takes an operator's own file", () => {
    expect(readForStore({}).name).toBe('Çağrı Turizm');
  });

  test('takes an address that was typed in capitals', () => {
    expect(readForStore({ apiUrl: 'HTTPS://API.acente.test' }).apiUrl).toBe(
      'https://api.acente.test',
    );
  });

  test.each([
    ['a copy of the sample', sample, "name: is still the sample's"],
    ['one number left from the sample', { dutyPhone: sample.dutyPhone }, 'dutyPhone: is still'],
    [
      'the test code',
      { guestCodes: [{ label: 'Hac', check: checkValue(TEST_CODE) }] },
      'test code',
    ],
    ['a file with no code', { guestCodes: [] }, 'has no code'],
    ['an API without HTTPS', { apiUrl: 'http://api.acente.test' }, 'apiUrl: must start with https'],
  ])('refuses %s', (_name, changes, message) => {
    expect(() => readForStore(changes)).toThrow(message);
  });
});
