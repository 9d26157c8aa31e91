import type { FoundPlace, RouteReply, RouteRequest } from '../../api/contract';
import { distanceKm } from '../../utils/geo/coordinates';
import { fold } from '../../utils/text/fold';

const HOTELS: FoundPlace[] = [
  // The first two are within a walk of where the preview starts.
  { name: 'Örnek Otel Beyazıt', address: 'Beyazıt, İstanbul', lat: 41.012, lon: 28.968 },
  { name: 'Sample Hotel Sirkeci', address: 'Sirkeci, Istanbul', lat: 41.015, lon: 28.975 },
  { name: 'Örnek Otel Ecyad', address: 'Ecyad Caddesi, Mekke', lat: 21.417, lon: 39.83 },
  {
    name: 'Örnek Otel Misfele',
    address: 'İbrahim el-Halil Caddesi, Mekke',
    lat: 21.414,
    lon: 39.822,
  },
  { name: 'Örnek Otel Merkeziye', address: 'Merkeziye, Medine', lat: 24.472, lon: 39.608 },
  { name: 'Sample Hotel Aziziyah', address: 'Aziziyah, Mecca', lat: 21.416, lon: 39.86 },
  { name: 'Sample Hotel Quba', address: 'Quba Road, Medina', lat: 24.461, lon: 39.611 },
];

const LONGEST_WALK_KM = 50;
const WALKING_M_PER_S = 1.3;

export function samplePlaces(query: string): FoundPlace[] {
  const words = fold(query).trim().split(/\s+/);
  return HOTELS.filter(({ name, address }) =>
    words.every((word) => fold(`${name} ${address}`).includes(word)),
  );
}

/** The drawn map has a street at every thousandth of a degree. */
function nearestStreet(degrees: number): number {
  return Math.round(degrees * 1000) / 1000;
}

/** A walk along the drawn map's streets, or null where it is too far for one. */
export function sampleRoute({ from, to }: RouteRequest): RouteReply | null {
  if (distanceKm(from, to) > LONGEST_WALK_KM) return null;
  const halfway = nearestStreet((from.lat + to.lat) / 2);
  const points = [
    from,
    { lat: from.lat, lon: nearestStreet(from.lon) },
    { lat: halfway, lon: nearestStreet(from.lon) },
    { lat: halfway, lon: nearestStreet(to.lon) },
    { lat: to.lat, lon: nearestStreet(to.lon) },
    to,
  ].map(({ lat, lon }) => ({ lat, lon }));
  const km = points.reduce((sum, at, index) => sum + distanceKm(points[index - 1] ?? at, at), 0);
  const distanceM = Math.round(km * 1000);
  return { points, distanceM, durationS: Math.round(distanceM / WALKING_M_PER_S) };
}
