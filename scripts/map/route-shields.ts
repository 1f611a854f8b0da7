import { centreRectangle, type Rectangle } from '@/lib/map/projection';

import { hasDuplicate, type Label } from './label';
import type { RoadSample, RoadSamples } from './road-samples';
import { expandRectangle, type SpatialIndex } from './spatial-index';
import { COLORS, type ShieldStyle } from './style';
import { buildTextSvg, measureTextWidth, type TextStyle } from './text';

const TEXT_STYLE: TextStyle = { size: 10, weight: 700 };
const SHIELD_HEIGHT = 15;
const TEXT_PADDING = 4;
const MARGIN = 9;
/** The least distance between a shield's centre and a less important numbered road. */
const JUNCTION_CLEARANCE = 3;

function buildShieldSvg(text: string, bounds: Rectangle, { color }: ShieldStyle): string {
  const { x, y, width, height } = bounds;
  const centre = { x: x + width / 2, y: y + height / 2 };
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="4" fill="${color}"/>
    <g fill="${COLORS.white}">${buildTextSvg(text, centre, TEXT_STYLE)}</g>`;
}

/** Whether a shield over `sample` could be read as the number of another road. */
function isAmbiguous(sample: RoadSample, bounds: Rectangle, { index }: RoadSamples): boolean {
  const isOtherRoute = ({ road }: RoadSample): boolean =>
    !road.routeNumbers.some((routeNumber) => sample.road.routeNumbers.includes(routeNumber));
  const coveredSamples = index.findItems(bounds).filter(isOtherRoute);
  const centralSamples = index
    .findItems(expandRectangle(sample.bounds, JUNCTION_CLEARANCE))
    .filter(isOtherRoute);
  return (
    coveredSamples.some(({ rank }) => rank <= sample.rank) ||
    centralSamples.some(({ road }) => road.routeNumbers.length > 0)
  );
}

/** Adds the route numbers that match `style`, each centred on a point of its own road. */
export async function addRouteShields(
  labels: SpatialIndex<Label>,
  samples: RoadSamples,
  style: ShieldStyle,
): Promise<void> {
  const textWidths = new Map<string, number>();
  for (const sample of samples.list) {
    const routeNumbers = sample.road.routeNumbers.filter((number) => style.pattern.test(number));
    if (routeNumbers.length === 0) {
      continue;
    }
    const text = routeNumbers.join(' · ');
    const textWidth = textWidths.get(text) ?? (await measureTextWidth(text, TEXT_STYLE));
    textWidths.set(text, textWidth);
    const size = { width: textWidth + 2 * TEXT_PADDING, height: SHIELD_HEIGHT };
    const bounds = centreRectangle(sample.bounds, size);
    if (
      labels.findItems(expandRectangle(bounds, MARGIN)).length === 0 &&
      !hasDuplicate(labels, { text, bounds }, style.repeatDistance) &&
      !isAmbiguous(sample, bounds, samples)
    ) {
      labels.addItem({ type: 'shield', text, bounds, svg: buildShieldSvg(text, bounds, style) });
    }
  }
}
