import type { Rectangle } from '@/lib/map/projection';

import { expandRectangle, type SpatialIndex } from './spatial-index';

/** A place name or a route number, in world points. */
export interface Label {
  type: 'place' | 'shield';
  text: string;
  bounds: Rectangle;
  svg: string;
}

/** Whether `labels` has one with the same text within `distance` of the bounds. */
export function hasDuplicate(
  labels: SpatialIndex<Label>,
  { text, bounds }: Pick<Label, 'text' | 'bounds'>,
  distance: number,
): boolean {
  return labels.findItems(expandRectangle(bounds, distance)).some((label) => label.text === text);
}
