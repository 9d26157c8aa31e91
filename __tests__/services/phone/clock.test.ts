import { getCalendars } from 'expo-localization';
import { phoneClock } from '../../../services/phone/clock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

test('the zone follows the phone without a restart', () => {
  getCalendars.mockReturnValueOnce([{ timeZone: 'Europe/Berlin' }]);
  getCalendars.mockReturnValueOnce([{ timeZone: 'Asia/Riyadh' }]);
  expect([phoneClock.zone().name, phoneClock.zone().name]).toEqual([
    'Europe/Berlin',
    'Asia/Riyadh',
  ]);
});
