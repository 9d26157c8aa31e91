/** A stretch of a scroll view's content. */
export type Band = { y: number; height: number };

/** The nearest scroll offset at which the whole band shows. Of one too tall, its end shows. */
export function offsetToShow(band: Band, visible: Band): number {
  return Math.max(band.y + band.height - visible.height, Math.min(visible.y, band.y));
}
