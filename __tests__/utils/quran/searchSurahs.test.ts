import fc from 'fast-check';
import { searchSurahs } from '../../../utils/quran/searchSurahs';
import { allSurahs } from '../../../utils/quran/surahs';

function firstMatch(query) {
  const [match] = searchSurahs(query);
  return match && [match.surah.number, match.verse].filter(Boolean).join(':');
}

test.each([
  ['yasin', '36'],
  [' YASİN suresi ', '36'],
  ['Yasin-i Şerif', '36'],
  ['Tebareke', '67'],
  ['Amme', '78'],
  ['ali imran', '3'],
  ['al-i imran', '3'],
  ['al imran', '3'],
  ['IHLAS', '112'],
  ['enam', '6'],
  ['vakia', '56'],
  ['müzemmil', '73'],
  ['muhammet', '47'],
  ['Al Baqarah', '2'],
  ['er-rahman', '55'],
  ['bakare', '2'],
  ['nas', '114'],
  ['سورة الكهف', '18'],
  ['36', '36'],
  ['2:255', '2:255'],
  ['2 / 255', '2:255'],
  ['2.255', '2:255'],
  ['٢:٢٥٥', '2:255'],
  ['bakara 255. ayet', '2:255'],
  ['Âyet-el Kürsî', '2:255'],
])('"%s" finds %s first', (query, place) => {
  expect(firstMatch(query)).toBe(place);
});

test('every surah is found first by each of its own names', () => {
  const missed = allSurahs().flatMap(({ number, nameTr, nameEn, nameAr }) =>
    [nameTr, nameEn, nameAr].filter((name) => firstMatch(name) !== String(number)),
  );
  expect(missed).toEqual([]);
});

test.each(['0', '115', 'xqz', 'aeiou'])('"%s" finds nothing', (query) => {
  expect(searchSurahs(query)).toEqual([]);
});

test('an empty search lists every surah in order', () => {
  expect(searchSurahs('').map((match) => match.surah)).toEqual(allSurahs());
});

test('whatever is typed, every match is a surah', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (query) =>
      searchSurahs(query).every((match) => allSurahs().includes(match.surah)),
    ),
    { seed: 114 },
  );
});
