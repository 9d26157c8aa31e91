/** Every part is drawn on this canvas, and stands on its lower edge unless told otherwise. */
export const CANVAS = { width: 390, ground: 150 };
