import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { FeatureCollection, Geometry, MultiLineString, Point, Position } from 'geojson';

import { computeDistanceM, type Coordinates } from '@/lib/geo';
import type { Area } from '@/lib/map/area';

/** The source files are clipped to this area. */
export const SOURCE_AREA: Area = { north: -21, south: -36, west: 15, east: 34 };

/** Most important first. */
export const ROAD_CLASSES = ['motorway', 'trunk', 'primary', 'secondary'] as const;
export type RoadClass = (typeof ROAD_CLASSES)[number];
export type PlaceClass = 'city' | 'town' | 'village' | 'suburb';

/** Ranks a place whose population is unknown or lower. */
const MIN_POPULATIONS = { city: 120_000, town: 3000, village: 500, suburb: 0 };
/** The countries that places.geojson covers. */
const PLACE_COUNTRIES = ['ZA', 'LS', 'SZ'];
/** Towns in those countries that places.geojson lacks. */
const MISSING_TOWN_NAMES = ['Kuruman'];
const RENAMED_PLACES: Record<string, string> = { 'Port Elizabeth': 'Gqeberha (Port Elizabeth)' };
const SAME_TOWN_DISTANCE_M = 20_000;

export interface Road {
  roadClass: RoadClass;
  routeNumbers: string[];
  geometry: MultiLineString;
}

export interface Place extends Coordinates {
  name: string;
  placeClass: PlaceClass;
  population: number;
}

export interface SourceData {
  land: FeatureCollection;
  borders: FeatureCollection;
  roads: Road[];
  /** Highest population first. */
  places: Place[];
}

interface TownProperties {
  name: string;
  country: string;
  population: number;
}

export function toCoordinates(position: Position): Coordinates {
  const [lng, lat] = position as [number, number];
  return { lat, lng };
}

function readLayer<Shape extends Geometry, Properties>(
  directory: string,
  name: string,
): FeatureCollection<Shape, Properties> {
  return JSON.parse(readFileSync(path.join(directory, `${name}.geojson`), 'utf8'));
}

function readRoads(directory: string): Road[] {
  const layer = readLayer<MultiLineString, { class: RoadClass; ref: string }>(directory, 'roads');
  return layer.features.map(({ geometry, properties }) => ({
    roadClass: properties.class,
    routeNumbers: properties.ref.split(';').filter(Boolean),
    geometry,
  }));
}

function readPlaces(directory: string): Place[] {
  const towns = readLayer<Point, TownProperties>(directory, 'towns').features.map(
    ({ geometry, properties }) => ({ ...properties, ...toCoordinates(geometry.coordinates) }),
  );
  const layer = readLayer<Point, { class: PlaceClass; name: string }>(directory, 'places');
  const places = layer.features.map(({ geometry, properties }): Place => {
    const { class: placeClass, name: sourceName } = properties;
    const coordinates = toCoordinates(geometry.coordinates);
    // Some names have a suffix, as in `Valdezia, South Africa`.
    const name = RENAMED_PLACES[sourceName] ?? sourceName.replace(/,.*/, '');
    // A renamed place has two, as in `Mbombela (Nelspruit)`.
    const aliases = name.replace(')', '').split(' (');
    const town = towns.find(
      (candidate) =>
        aliases.includes(candidate.name) &&
        computeDistanceM(candidate, coordinates) < SAME_TOWN_DISTANCE_M,
    );
    const population = Math.max(town?.population ?? 0, MIN_POPULATIONS[placeClass]);
    return { name, ...coordinates, placeClass, population };
  });
  const additionalTowns = towns
    .filter(
      ({ country, name }) =>
        !PLACE_COUNTRIES.includes(country) || MISSING_TOWN_NAMES.includes(name),
    )
    .map((town): Place => ({ ...town, placeClass: 'town' }));

  // A name with a digit is a ward or an extension, such as `Thaba Nchu 10`.
  return [...places, ...additionalTowns]
    .filter(({ name }) => /^\D+$/.test(name))
    .sort((first, second) => second.population - first.population);
}

export function readSourceData(directory: string): SourceData {
  return {
    land: readLayer(directory, 'land'),
    borders: readLayer(directory, 'borders'),
    roads: readRoads(directory),
    places: readPlaces(directory),
  };
}
