import type { Label } from './label';
import { addPlaceLabels } from './place-labels';
import { sampleRoads } from './road-samples';
import { addRouteShields } from './route-shields';
import type { SourceData } from './source-data';
import { createSpatialIndex, type SpatialIndex } from './spatial-index';
import { NATIONAL_SHIELD, REGIONAL_SHIELD, type ShieldStyle } from './style';

/** A zoom level that is not listed shows every place. */
const MIN_POPULATION_BY_ZOOM: Record<number, number> = {
  6: 40_000,
  7: 5000,
  8: 3000,
  9: 3000,
};
const CITY_POPULATION = 120_000;
const TOWN_POPULATION = 3000;

/**
 * Lays out a whole zoom level at once, so that a label on a tile edge is the same in both tiles.
 * Labels compete for space in the order in which they are added.
 */
export async function layOutLabels(data: SourceData, zoom: number): Promise<SpatialIndex<Label>> {
  const labels = createSpatialIndex<Label>();
  const samples = sampleRoads(data.roads, zoom);

  async function addPlaces(minPopulation: number, maxPopulation: number): Promise<void> {
    const threshold = Math.max(minPopulation, MIN_POPULATION_BY_ZOOM[zoom] ?? 0);
    const places = data.places.filter(
      ({ population }) => population >= threshold && population < maxPopulation,
    );
    await addPlaceLabels(labels, places, zoom);
  }

  async function addShields(style: ShieldStyle): Promise<void> {
    if (zoom >= style.minZoom) {
      await addRouteShields(labels, samples, style);
    }
  }

  await addPlaces(CITY_POPULATION, Infinity);
  await addShields(NATIONAL_SHIELD);
  await addPlaces(TOWN_POPULATION, CITY_POPULATION);
  await addShields(REGIONAL_SHIELD);
  await addPlaces(0, TOWN_POPULATION);
  return labels;
}
