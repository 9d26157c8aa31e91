import { useStore } from 'zustand';
import type { MapService, MapViewProps } from '../../../services/map';
import type { World } from '../../world';
import { DrawnMap } from './DrawnMap';

/** A drawn town on true coordinates: pins, picking, dragging and routes work as on the real map. */
export function standInMap(world: World): MapService {
  function StandInMap(props: MapViewProps) {
    const { lat, lon, gps } = useStore(world);
    return <DrawnMap {...props} position={props.showsPosition && gps ? { lat, lon } : undefined} />;
  }
  return { hasKey: () => world.getState().mapsKey, View: StandInMap };
}
