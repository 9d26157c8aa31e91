import type { ComponentType } from 'react';
import type { Palette } from '../constants/palettes';
import type { Coordinates } from '../utils/geo/coordinates';
import type { MapArea } from '../utils/geo/mapArea';

export type MapViewProps = {
  /** What a screen reader calls the map. */
  label: string;
  /** Read once: after that the pilgrim moves the map. */
  initialArea: MapArea;
  palette: Palette;
  pin?: Coordinates;
  route?: Coordinates[];
  /** Shows the phone's own position. Set it only once location is allowed. */
  showsPosition?: boolean;
  /** A picture that takes no touches, so the screen around it can scroll. */
  still?: boolean;
  onPick?: (point: Coordinates) => void;
};

export type MapService = {
  /** False in a build with no Maps key, where mounting the view would crash. */
  hasKey: () => boolean;
  /** Fills its parent. */
  View: ComponentType<MapViewProps>;
};
