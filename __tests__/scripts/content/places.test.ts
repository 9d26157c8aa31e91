import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { checkPlaces } from '../../../scripts/content/places';
import { holyPlacesIn } from '../../../utils/holyPlaces/catalogue';
import { HOLY_CITIES } from '../../../utils/holyPlaces/holyPlace';
import { savedOnWindows, scratchFolder } from '../../support/scratch';

let folder;

beforeEach(() => {
  folder = scratchFolder();
  cpSync('content/places', folder, { recursive: true });
});

function rewriteMedina(rewrite) {
  const file = path.join(folder, 'medina.json');
  writeFileSync(file, rewrite(readFileSync(file, 'utf8')));
}

function changeQuba(change) {
  const changed = (place) => (place.id === 'quba' ? { ...place, ...change } : place);
  rewriteMedina((text) => JSON.stringify(JSON.parse(text).map(changed)));
}

test('the build checks exactly what the app loads', () => {
  expect(HOLY_CITIES.flatMap(holyPlacesIn)).toMatchObject(checkPlaces());
});

test.each([
  ['a missing translation', { visit: { tr: 'Namaz kılın.' } }, 'visit > en: is missing'],
  ['a blank text', { name: { tr: ' ', en: 'Quba' } }, 'name > tr: must not be empty'],
  ['swapped coordinates', { pin: { lat: 39.617, lon: 24.439 } }, 'pin: is over 150 km'],
  ['a pin in the other city', { entrance: { lat: 21.42, lon: 39.82 } }, 'entrance: is over 150 km'],
  ['a decimal comma', { pin: { lat: '24,439', lon: 39.617 } }, 'pin > lat: must be a number'],
  ['a Latin name as the Arabic', { arabicName: 'Quba' }, 'arabicName: must be in Arabic letters'],
])('%s is reported with its file, place and field', (_, change, mistake) => {
  changeQuba(change);
  expect(() => checkPlaces(folder)).toThrow(`medina.json: "quba" > ${mistake}`);
});

test('a misspelt field is reported, not dropped', () => {
  changeQuba({ entrence: { lat: 24.439, lon: 39.617 } });
  expect(() => checkPlaces(folder)).toThrow(/"quba": .*entrence/);
});

test('an id that the other city uses is reported', () => {
  changeQuba({ id: 'kaaba' });
  expect(() => checkPlaces(folder)).toThrow('medina.json: "kaaba" > id: is already used');
});

test('a file saved on Windows reads the same', () => {
  rewriteMedina(savedOnWindows);
  expect(checkPlaces(folder)).toEqual(checkPlaces());
});
