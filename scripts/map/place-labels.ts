import { centreRectangle, computeBounds, type Point, projectToWorld } from '@/lib/map/projection';

import { hasDuplicate, type Label } from './label';
import type { Place } from './source-data';
import { expandRectangle, type SpatialIndex } from './spatial-index';
import { PLACE_STYLES } from './style';
import { buildTextSvg, measureTextWidth } from './text';

const DOT_RADIUS = 2.5;
const DOT_CLEARANCE = 5;
/** The source data lists some places twice. */
const DUPLICATE_DISTANCE = 60;

/** The label below, above, right of and left of the place's dot. */
async function listCandidates(place: Place, zoom: number): Promise<Label[]> {
  const style = PLACE_STYLES[place.placeClass];
  const dot = projectToWorld(place, zoom);
  const width = await measureTextWidth(place.name, style);
  const height = style.size;

  function buildLabel(centre: Point): Label {
    const { x, y } = centreRectangle(centre, { width, height });
    return {
      type: 'place',
      text: place.name,
      bounds: computeBounds([{ x, y }, { x: x + width, y: y + height }, dot]),
      svg: `<g fill-opacity="${style.opacity}">
        <circle cx="${dot.x}" cy="${dot.y}" r="${DOT_RADIUS}"/>
        ${buildTextSvg(place.name, centre, style)}
      </g>`,
    };
  }

  return [
    { x: dot.x, y: dot.y + DOT_CLEARANCE + height / 2 },
    { x: dot.x, y: dot.y - DOT_CLEARANCE - height / 2 },
    { x: dot.x + DOT_CLEARANCE + width / 2, y: dot.y },
    { x: dot.x - DOT_CLEARANCE - width / 2, y: dot.y },
  ].map(buildLabel);
}

/** Adds each of `places`, in order, that has room beside its dot. */
export async function addPlaceLabels(
  labels: SpatialIndex<Label>,
  places: Place[],
  zoom: number,
): Promise<void> {
  for (const place of places) {
    const { margin } = PLACE_STYLES[place.placeClass];
    const label = (await listCandidates(place, zoom)).find(
      ({ bounds }) => labels.findItems(expandRectangle(bounds, margin)).length === 0,
    );
    if (label && !hasDuplicate(labels, label, DUPLICATE_DISTANCE)) {
      labels.addItem(label);
    }
  }
}
