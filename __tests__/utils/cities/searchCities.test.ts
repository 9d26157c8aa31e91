import { cityArea, cityName } from '../../../utils/cities/city';
import { MECCA, MEDINA } from '../../../utils/cities/holyCities';
import { searchCities } from '../../../utils/cities/searchCities';

const first = (query) => searchCities(query)[0];

test.each([
  ['igdir', 'Iğdır'],
  ['ISTANBUL', 'İstanbul'],
  ['  İZMİR ', 'İzmir'],
  ['urfa', 'Şanlıurfa'],
  ['afyon', 'Afyonkarahisar'],
  ['kadikoy', 'Kadıköy'],
  ['jeddah', 'Cidde'],
  ['ta’if', 'Taif'],
  ['cologne', 'Köln'],
  ['koeln', 'Köln'],
  ['münchen', 'Münih'],
  ['tromso', 'Tromsø'],
  ['saint-etienne', 'Saint-Étienne'],
])('"%s" finds %s first', (query, name) => {
  expect(first(query).name).toBe(name);
});

test('the holy cities come first from the first letters', () => {
  expect(searchCities('me').slice(0, 2)).toEqual([MECCA, MEDINA]);
});

test('the holy cities are found under their other names', () => {
  expect(['makkah', 'medine', 'Medina'].map(first)).toEqual([MECCA, MEDINA, MEDINA]);
});

test('a whole name comes before a larger city that starts with it', () => {
  expect(first('kas').name).toBe('Kaş');
});

test.each(['ereğli konya', 'Konya / Ereğli'])('"%s" tells two namesakes apart', (query) => {
  expect(searchCities(query)).toMatchObject([{ name: 'Ereğli', region: 'Konya' }]);
});

test.each(['', '   ', '|', 'qqqq'])('"%s" finds nothing', (query) => {
  expect(searchCities(query)).toEqual([]);
});

test('one letter gives a list short enough to read', () => {
  expect(searchCities('a')).toHaveLength(30);
});

test('a result is named and placed in the reader’s language', () => {
  const describe = (city, language) => `${cityName(city, language)} · ${cityArea(city, language)}`;
  expect(describe(first('köln'), 'tr')).toBe('Köln · Almanya');
  expect(describe(first('köln'), 'en')).toBe('Cologne · Germany');
  expect(describe(first('kadıköy'), 'tr')).toBe('Kadıköy · İstanbul, Türkiye');
});
