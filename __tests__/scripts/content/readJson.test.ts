import { z } from 'zod';
import { readJson } from '../../../scripts/content/readJson';
import { scratchFile } from '../../support/scratch';

const schema = z.array(z.strictObject({ id: z.string().optional(), title: z.string() }));
const CLEAN = '[\n{ "title": "İhram" }\n]';

const read = (contents) => readJson(scratchFile('steps.json', contents), schema);

test('a file saved on Windows as UTF-8 reads like the clean form', () => {
  expect(read(`\uFEFF${CLEAN.replaceAll('\n', '\r\n')}`)).toEqual([{ title: 'İhram' }]);
});

test.each([
  ['the Turkish code page', Buffer.from('[{ "title": "\xDDhram" }]', 'latin1')],
  ['UTF-16', Buffer.from(`\uFEFF${CLEAN}`, 'utf16le')],
])('a file saved in %s is refused, with how to save it', (_, bytes) => {
  expect(() => read(bytes)).toThrow('steps.json: it is not saved as UTF-8');
});

test('a missing comma is reported with its line', () => {
  expect(() => read('[\n{ "title": "a" }\n{ "title": "b" }\n]')).toThrow(
    'not valid JSON on line 3',
  );
});

test('a comma after the last entry is reported with its line', () => {
  expect(() => read('[\n{ "title": "a" },\n]')).toThrow('not valid JSON on line 2');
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
