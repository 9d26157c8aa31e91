import { z } from 'zod';
import { readJson } from '../../../scripts/support/readJson';
import { savedOnWindows, scratchFile } from '../../support/scratch';

const schema = z.array(z.strictObject({ id: z.string().optional(), title: z.string() }));
const CLEAN = '[\n{ "title": "İhram" }\n]';

const read = (contents) => readJson(scratchFile('steps.json', contents), schema);

test('a file saved on Windows as UTF-8 reads like the clean form', () => {
  expect(read(savedOnWindows(CLEAN))).toEqual([{ title: 'İhram' }]);
});

test.each([
  ['the Turkish code page', Buffer.from('[{ "title": "\xDDhram" }]', 'latin1')],
  ['UTF-16', Buffer.from(`\uFEFF${CLEAN}`, 'utf16le')],
])('a file saved in %s is refused, with how to save it', (_, bytes) => {
  expect(() => read(bytes)).toThrow('steps.json: it is not saved as UTF-8');
});

test.each([
  ['a missing comma', '{ "title": "a" }\n{ "title": "b" }', 'line 3: a comma'],
  [
    'a comma after the last entry',
    '{ "title": "a" },',
    'line 2: the last entry must have no comma',
  ],
  [
    'a comma after the last field',
    '{ "title": "a",\n}',
    'line 2: the last entry must have no comma',
  ],
  ['a text in curly quotes', '{ "title": “a” }', 'line 2: a text goes between straight quotes'],
  ['a straight quote inside a text', '{ "title": "a "b" c" }', 'line 2: a text goes between'],
  ['a line break inside a text', '{ "title": "a\nb" }', 'line 2: a text has no closing quote'],
  ['a Windows path', '{ "title": "C:\\ezan.mp3" }', 'line 2: a \\ inside a text'],
  ['a decimal comma', '{ "title": 21,42 }', 'line 2: a name in quotes is missing, or a number'],
  ['a repeated field', '{ "title": "a",\n"title": "b" }', 'line 3: "title" is given a second time'],
])('%s is reported with its line and cause', (_slip, entries, message) => {
  expect(() => read(`[\n${entries}\n]`)).toThrow(`steps.json: it is not valid JSON on ${message}`);
});

test('an empty file is called empty', () => {
  expect(() => read('\r\n')).toThrow('steps.json: it is empty');
});

test('a mistake names the file, the entry and the field', () => {
  expect(() => read('[{ "id": "ihram" }]')).toThrow('steps.json: "ihram" > title: is missing');
});

test('an entry with no id goes by its number', () => {
  expect(() => read('[{ "title": "a" }, {}]')).toThrow('entry 2 > title: is missing');
});

test('every mistake is reported at once', () => {
  expect(() => read('[{}, {}]')).toThrow(/entry 1 > title.*\n.*entry 2 > title/);
});

test('a missing file is named', () => {
  expect(() => readJson('nowhere.json', schema)).toThrow('nowhere.json: there is no such file');
});
