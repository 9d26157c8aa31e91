import { createHash } from 'node:crypto';
import { translator } from '../../../locales/i18n';
import { codeDigits, formatCode } from '../../../utils/access/guestCode';
import { invitationText } from '../../../utils/access/invitation';
import { checkValue, recognise } from '../../../utils/access/knownCodes';

const CODE = '0123456789012345';
const INVITATION = invitationText(translator('tr'), '1453 Turizm', CODE);

test.each([
  ['spaces', ' 0123 4567  8901\u00a02345 '],
  ['dashes', '0123-4567 – 8901-2345'],
  ['dots', '0123.4567.8901.2345'],
  ['a line break', '0123 4567\r\n8901 2345'],
  ['Arabic-Indic digits', '٠١٢٣ ٤٥٦٧ ٨٩٠١ ٢٣٤٥'],
  ['its link', `refik://guest/${CODE}`],
  ['its whole invitation', INVITATION],
  ['an invitation pasted onto one line', INVITATION.replaceAll('\n', ' ')],
  ['an invitation pasted after a false start', `0123 4${INVITATION}`],
  ["a chat's date and sender", `[02.02.2027 10:15] +90 532 123 45 67: ${INVITATION}`],
])('a code with %s is read', (_name, typed) => {
  expect(codeDigits(typed)).toBe(CODE);
});

test('a digit too many is kept, so that it can be seen and corrected', () => {
  expect(formatCode(codeDigits(`${CODE}6`))).toBe('0123 4567 8901 2345 6');
});

test('no space trails a group, so the delete key always takes a digit', () => {
  expect(formatCode('01234567')).toBe('0123 4567');
});

test("the check value is the first 20 bits of the code's SHA-256", () => {
  expect(checkValue(CODE)).toBe(createHash('sha256').update(CODE).digest('hex').slice(0, 5));
});

describe('among several valid codes', () => {
  const known = [
    { label: 'Hac', check: checkValue('5555666677778888') },
    { label: 'Umre', check: checkValue(CODE) },
  ];

  test('each has its own label', () => {
    expect(recognise(CODE, known).label).toBe('Umre');
  });

  test('one wrong digit is recognised as none', () => {
    expect(recognise('0123456789012346', known)).toBeUndefined();
  });
});
