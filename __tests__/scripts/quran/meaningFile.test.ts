import { parseMeaningFile } from '../../../scripts/quran/meaningFile';

const parse = (content) => Object.fromEntries(parseMeaningFile(content, ['1:1', '1:2']));

test.each([
  ['as it is published', '1|1|Hamd\n1|2|Şükür | övgü\n\n# Credit\n'],
  ['saved on Windows', '\ufeff1|1|Hamd\r\n1|2|Şükür | övgü\r\n'],
  ['with stray spaces and zeros', ' 001 | 002 | Şükür  | övgü \n1|1|Hamd'],
  ['with empty cells', '1|1|Hamd|\n1|2|Şükür | övgü|\n||'],
  ['with decomposed letters', '1|1|Hamd\n1|2|Şükür | övgü'.normalize('NFD')],
])('a meaning is read %s', (_form, content) => {
  expect(parse(content)).toEqual({ '1:1': 'Hamd', '1:2': 'Şükür | övgü' });
});

test.each([
  ['1|1|a\n1;2;b', 'Line 2 is not surah|verse|text'],
  ['1|1|a\n1|2|', 'Line 2 is not surah|verse|text'],
  ['1|1|a\n1|9|b', 'Line 2 names 1:9, which is no verse'],
  ['1|1|a\n1|1|b', 'Line 2 gives 1:1 a second time'],
  ['1|1|a', 'Verses with no meaning: 1, starting at 1:2'],
])('%j is refused with its cause', (content, cause) => {
  expect(() => parse(content)).toThrow(cause);
});
