import { fold } from '../../../utils/text/fold';

test.each([
  ['İlaç', 'ilac'],
  ['Iğdır', 'igdir'],
  ['İstanbul', 'ISTANBUL'],
  ['Kâbe', 'kabe'],
  ['ٱلْحَمْدُ', 'الحمد'],
])('"%s" is found by "%s"', (text, typed) => {
  expect(fold(text)).toBe(fold(typed));
});
