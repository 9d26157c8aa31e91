import type { Hotel } from '../utils/hotel/hotel';
import type { Database } from './database';

export async function loadHotel(database: Database): Promise<Hotel | null> {
  const [hotel] = await database.all<Hotel>(
    `SELECT name, IFNULL(room, '') AS room, IFNULL(address_text, '') AS addressText,
       IFNULL(phone, '') AS phone, IFNULL(nearest_gate, '') AS nearestGate,
       lat, lon, saved_at AS savedAt
     FROM hotel`,
  );
  return hotel ?? null;
}

export function saveHotel(database: Database, hotel: Hotel): Promise<void> {
  const optional = [hotel.room, hotel.addressText, hotel.phone, hotel.nearestGate];
  return database.run(
    `INSERT OR REPLACE INTO hotel
       (id, name, room, address_text, phone, nearest_gate, lat, lon, saved_at)
     VALUES ('hotel', ?, ?, ?, ?, ?, ?, ?, ?)`,
    [hotel.name, ...optional.map((text) => text || null), hotel.lat, hotel.lon, hotel.savedAt],
  );
}

export function deleteHotel(database: Database): Promise<void> {
  return database.run('DELETE FROM hotel');
}
