import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { issueCode } from '../../scripts/guestCode/issueCode';
import { readOrder } from '../../scripts/guestCode/options';
import { codeDigits } from '../../utils/access/guestCode';
import { checkValue } from '../../utils/access/knownCodes';
import { TYPED_OPERATOR, writeOperatorFile } from '../support/operatorFile';

const ORDER = { label: 'Umre 2027', until: '2027-06-30' };

function issue() {
  const file = writeOperatorFile();
  const printed = issueCode(file, ORDER);
  const code = codeDigits(printed.split('Send this to your guests')[1]);
  return { printed, code, saved: JSON.parse(readFileSync(file, 'utf8')) };
}

test("the operator file gains the invitation's check value, and nothing else changes", () => {
  const { code, saved } = issue();
  const guestCodes = [
    ...TYPED_OPERATOR.guestCodes,
    { label: 'Umre 2027', check: checkValue(code) },
  ];
  expect(saved).toEqual({ ...TYPED_OPERATOR, guestCodes });
});

test("the server's line is the code's SHA-256 and its last day", () => {
  const { code, printed } = issue();
  expect(printed).toContain(`\n${createHash('sha256').update(code).digest('hex')}:2027-06-30\n`);
});

test('each code is new', () => {
  expect(issue().code).not.toBe(issue().code);
});

test('a label that is taken is refused', () => {
  const order = { ...ORDER, label: 'Hac 2027' };
  expect(() => issueCode(writeOperatorFile(), order)).toThrow('already a code "Hac 2027"');
});

test.each([
  ['--until 2027-06-30', '--label'],
  ['--label Umre', 'year-month-day'],
  ['--label Umre --until 30.06.2027', 'year-month-day'],
  ['--label Umre --until 2027-06-31', 'year-month-day'],
  ['--label Umre --until 2026-06-30', 'already passed'],
])('"%s" is refused with its cause', (args, cause) => {
  expect(() => readOrder(args.split(' '), '2027-02-02')).toThrow(cause);
});
