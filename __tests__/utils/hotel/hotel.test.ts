import { checkDetails, NO_DETAILS } from '../../../utils/hotel/hotel';

const check = (typed) => checkDetails({ ...NO_DETAILS, name: 'Hotel A', ...typed });

test('a name alone is enough, and stray spaces are dropped', () => {
  expect(check({ name: ' Hotel A ', room: ' ' }).details).toEqual({
    ...NO_DETAILS,
    name: 'Hotel A',
  });
});

test.each([
  [0, 'missing'],
  [80, undefined],
  [81, 'tooLong'],
])('a name of %i letters has the problem %s', (length, problem) => {
  expect(check({ name: 'ş'.repeat(length) }).problems.name).toBe(problem);
});

test.each([
  ['+966 12 000 0000', '+966 12 000 0000'],
  ['(012) 000-0000', '(012) 000-0000'],
  ['٠١٢ ٠٠٠ ٠٠٠٠', '012 000 0000'],
  ['\u202a+966 12 000 0000\u202c ', '+966 12 000 0000'],
])('the phone "%s" is saved as %s', (phone, saved) => {
  expect(check({ phone }).details.phone).toBe(saved);
});

test.each(['resepsiyon', '1214', '012 000 0000 / 012 000 0001'])(
  '"%s" cannot be dialled',
  (phone) => {
    expect(check({ phone })).toEqual({ details: null, problems: { phone: 'notAPhone' } });
  },
);
