import { saveHotel } from '../../database/hotel';
import { SPOTS } from '../../dev/spots';
import { openApp } from './app';
import { createDatabase, createDisk } from './disk';

/** 962 m from the Mecca spot, at a bearing of 66°. */
export const HOTEL = {
  name: 'Örnek Otel Ecyad',
  room: '1214',
  nearestGate: '79',
  addressText: 'Ecyad Caddesi, Mekke',
  phone: '+966 12 000 0000',
  lat: 21.417,
  lon: 39.83,
  savedAt: Date.parse('2027-02-01T20:00+03:00'),
};

/** The app at "Otelim", in Mecca, with the hotel saved the evening before. */
export async function openSavedHotel(knobs = {}) {
  const disk = await createDisk();
  await saveHotel(await createDatabase(disk), HOTEL);
  return openApp({ path: 'hotel', disk, ...SPOTS.mecca, ...knobs });
}
