import { readQuery } from '../../dev/address';

test('each knob is read as its own kind of value', () => {
  expect(readQuery('?online=false&heading=90&location=denied').knobs).toEqual({
    online: false,
    heading: 90,
    location: 'denied',
  });
});

test('a named place brings its time zone', () => {
  expect(readQuery('?at=medina').knobs).toMatchObject({ lat: 24.469, zone: 'Asia/Riyadh' });
});

test('a time with a bare plus sign sets the clock', () => {
  jest.useFakeTimers({ now: Date.parse('2027-02-10T00:00Z') });
  expect(readQuery('?now=2027-02-10T04:00+03:00').knobs).toEqual({ clockShiftMs: 3_600_000 });
});

test("a screen's own parameters are left for the app", () => {
  expect(readQuery('?verse=255&tilt=5').rest).toBe('verse=255');
});

test('a value that cannot be read is named', () => {
  expect(() => readQuery('?at=nowhere')).toThrow('"at"');
});
