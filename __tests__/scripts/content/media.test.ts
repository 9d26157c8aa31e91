import { readMediaList } from '../../../scripts/content/media';
import { listedAdhan, listedPhoto } from '../../support/media';
import { scratchFile } from '../../support/scratch';

function read({ adhans = [], photos = [] }) {
  return readMediaList(scratchFile('media.json', JSON.stringify({ adhans, photos })));
}

test('the shipped list has an adhan for the morning and one for the other prayers', () => {
  const kinds = new Set(readMediaList().adhans.map(({ morning }) => morning));

  expect(kinds).toEqual(new Set([true, false]));
});

test('a cut of exactly 29 seconds is accepted', () => {
  expect(read({ adhans: [listedAdhan({ alertCutSeconds: [3.2, 32.2] })] }).adhans).toHaveLength(1);
});

test.each([
  [{ alertCutSeconds: [0, 29.5] }, '"adhan_mecca" > alertCutSeconds: must last 29 seconds at most'],
  [{ alertCutSeconds: [9, 3] }, '"adhan_mecca" > alertCutSeconds: must end after it starts'],
  [{ stopFullAtSeconds: 2 }, '"adhan_mecca" > stopFullAtSeconds: must not come before'],
  [{ id: 'Sabah Ezanı' }, '"Sabah Ezanı" > id: must be "adhan_" followed by'],
  [{ credit: undefined }, '"adhan_mecca" > credit: is missing'],
  [{ mornng: true }, '"adhan_mecca": Unrecognized key: "mornng"'],
])('an adhan with %p is refused', (changes, message) => {
  expect(() => read({ adhans: [listedAdhan(changes)] })).toThrow(message);
});

test('an adhan that is listed twice is refused', () => {
  expect(() => read({ adhans: [listedAdhan(), listedAdhan()] })).toThrow('is listed twice');
});

test('a photograph of an unknown place is refused', () => {
  expect(() => read({ photos: [listedPhoto({ placeId: 'kabe' })] })).toThrow(
    'photos > "kabe" > placeId: is not the id of a holy place',
  );
});
