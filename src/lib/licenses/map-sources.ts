import type { NamedLink } from './types';

interface MapSource extends NamedLink {
  /** Selects the credit under `settings.licenses.mapCredits` in the translations. */
  id: 'openStreetMap' | 'openMapTiles' | 'geoBoundaries' | 'geoNames' | 'naturalEarth';
  /** Empty for data in the public domain. */
  licenses: NamedLink[];
}

const ODBL = { name: 'ODbL 1.0', url: 'https://opendatacommons.org/licenses/odbl/1-0/' };
const CC_BY = { name: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' };
const CC_BY_IGO = {
  name: 'CC BY 3.0 IGO',
  url: 'https://creativecommons.org/licenses/by/3.0/igo/',
};

/** The data from which the bundled map tiles are rendered. */
export const MAP_SOURCES: MapSource[] = [
  {
    id: 'openStreetMap',
    name: '© OpenStreetMap contributors',
    url: 'https://www.openstreetmap.org/copyright',
    licenses: [ODBL],
  },
  {
    id: 'openMapTiles',
    name: '© OpenMapTiles',
    url: 'https://openmaptiles.org/',
    licenses: [CC_BY],
  },
  {
    id: 'geoBoundaries',
    name: 'geoBoundaries',
    url: 'https://www.geoboundaries.org',
    licenses: [CC_BY, CC_BY_IGO],
  },
  { id: 'geoNames', name: 'GeoNames', url: 'https://www.geonames.org', licenses: [CC_BY] },
  {
    id: 'naturalEarth',
    name: 'Natural Earth',
    url: 'https://www.naturalearthdata.com',
    licenses: [],
  },
];
