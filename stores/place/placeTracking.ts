import { onForeground } from '../../services/device';
import type { Stop } from '../../services/liveValue';
import type { StoreDeps } from '../storeDeps';
import type { PlaceStore } from './placeStore';

/** Looks where the phone is, now and on each return to the app. It never prompts. */
export function startPlaceTracking({
  services: { device, location },
  place,
}: StoreDeps & { place: PlaceStore }): Stop {
  let stopped = false;

  async function look() {
    const permission = await location.permission();
    place.setState({ permission, fix: null });
    if (permission !== 'granted') return;
    const fix = await location.currentFix().catch(() => null);
    if (fix && !stopped) place.noteFix(fix);
  }

  void look();
  const stopListening = onForeground(device, () => void look());
  return () => {
    stopped = true;
    stopListening();
  };
}
