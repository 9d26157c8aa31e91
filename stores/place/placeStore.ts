import { createStore } from 'zustand/vanilla';
import { SECOND_MS } from '../../constants/time';
import { storedSetting } from '../../database/settings';
import type { Permission } from '../../services/permission';
import { withDeadline } from '../../utils/async/withDeadline';
import type { City } from '../../utils/cities/city';
import type { Fix } from '../../utils/geo/coordinates';
import { type Place, placeAfterFix, placeOfCity, placeOfFix } from '../../utils/place/place';
import type { StoreDeps } from '../storeDeps';

/** Short enough for city search to be on screen within ten seconds. */
const FIX_DEADLINE_MS = 9 * SECOND_MS;

type SavedPlace = {
  place: Place | null;
  /** The last city outside Saudi Arabia. */
  homeCity: City | null;
};

type PlaceState = SavedPlace & {
  permission: Permission;
  /** The latest fix since the app last came to the foreground. */
  fix: Fix | null;
};

const savedPlace = storedSetting<SavedPlace>('place', { place: null, homeCity: null });

export async function openPlaceStore({ services: { clock, location }, database }: StoreDeps) {
  const [saved, permission] = await Promise.all([savedPlace.load(database), location.permission()]);
  const store = createStore<PlaceState>(() => ({ ...saved, permission, fix: null }));

  /** The times follow at once, even if the write then fails and this rejects. */
  function moveTo(place: Place): Promise<void> {
    const homeCity = place.city.country === 'SA' ? store.getState().homeCity : place.city;
    store.setState({ place, homeCity });
    return savedPlace.save(database, { place, homeCity });
  }

  function takeFix(fix: Fix, place: Place): void {
    // A place that could not be saved is found again by the next fix, so nothing is lost.
    if (place !== store.getState().place) moveTo(place).catch(() => undefined);
    store.setState({ fix });
  }

  /** Shows the system's dialog if it can still be shown. */
  async function askPermission(): Promise<Permission> {
    const answer = await location.requestPermission();
    store.setState({ permission: answer });
    return answer;
  }

  /** Gives up a chosen city for the phone's own position. */
  async function followPhone(): Promise<'found' | 'refused' | 'noFix'> {
    const before = store.getState().place;
    if ((await askPermission()) !== 'granted') return 'refused';
    const fix = await withDeadline(location.currentFix(), FIX_DEADLINE_MS).catch(() => null);
    if (!fix) return 'noFix';

    const { place } = store.getState();
    const choseMeanwhile = place !== before && place?.source === 'manual';
    takeFix(fix, choseMeanwhile ? place : placeOfFix(fix, clock.zone().name));
    return 'found';
  }

  return {
    ...store,
    askPermission,
    followPhone,
    chooseCity: (city: City) => moveTo(placeOfCity(city, clock.zone().name)),
    noteFix: (fix: Fix) =>
      takeFix(fix, placeAfterFix(store.getState().place, fix, clock.zone().name)),
  };
}

export type PlaceStore = Awaited<ReturnType<typeof openPlaceStore>>;
