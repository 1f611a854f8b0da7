import { isInMapArea } from '../area';
import { projectToWorld } from '../projection';
import { buildRoutePath, layOutRoute } from '../route';
import { listBundledTiles } from '../tile-sources';
import { listTiles } from '../tiles';
import { centreViewport, fitViewport, projectToViewport } from '../viewport';

const SIZE = { width: 350, height: 256 };
const JOHANNESBURG = { lat: -26.2041, lng: 28.0473 };
const MIDRAND = { lat: -25.99471, lng: 28.12634 };
const BEAUFORT_WEST = { lat: -32.35, lng: 22.58 };
const HARARE = { lat: -17.83, lng: 31.05 };
const EXTREME_POINTS = [
  ['Beitbridge', { lat: -22.22, lng: 29.99 }],
  ['Cape Agulhas', { lat: -34.83, lng: 20 }],
  ['Alexander Bay', { lat: -28.6, lng: 16.48 }],
  ['Kosi Bay', { lat: -26.89, lng: 32.88 }],
];

describe('isInMapArea', () => {
  it.each(EXTREME_POINTS)('includes %s', (_name, coordinates) => {
    expect(isInMapArea(coordinates)).toBe(true);
  });

  it.each([HARARE, { lat: 0, lng: 0 }, { lat: -46.9, lng: 37.75 }])('excludes %j', (point) => {
    expect(isInMapArea(point)).toBe(false);
  });
});

describe('projection', () => {
  it('puts Johannesburg in the standard Web Mercator tile 10/591/589', () => {
    const { x, y } = projectToWorld(JOHANNESBURG, 10);
    expect([Math.floor(x / 256), Math.floor(y / 256)]).toEqual([591, 589]);
  });

  it('fits positions up to the padding', () => {
    const viewport = fitViewport([JOHANNESBURG, MIDRAND], SIZE, { padding: 20, maxZoom: 17 });
    const yValues = [MIDRAND, JOHANNESBURG].map((point) => projectToViewport(point, viewport).y);
    expect(yValues).toEqual([expect.closeTo(20), expect.closeTo(236)]);
  });

  it('centres a single position', () => {
    const viewport = fitViewport([MIDRAND], SIZE, { padding: 20, maxZoom: 17 });
    expect(projectToViewport(MIDRAND, viewport)).toEqual({ x: 175, y: 128 });
  });
});

describe('tiles', () => {
  it('leaves no gap between tiles at a fractional zoom', () => {
    const [left, right] = listTiles(centreViewport(MIDRAND, 10.3, SIZE), 10);
    expect(left.x + left.width).toBe(right.x);
  });

  it.each(EXTREME_POINTS)('has a file for %s at every zoom', (_name, coordinates) => {
    const tiles = [6, 7, 8, 9, 10, 11].flatMap((zoom) =>
      listBundledTiles(centreViewport(coordinates, zoom, { width: 1, height: 1 })),
    );
    expect(tiles.filter(({ baseSource }) => !baseSource)).toEqual([]);
  });

  it('uses zoom level 12 in Gauteng', () => {
    expect(listBundledTiles(centreViewport(MIDRAND, 12, SIZE))[0].key).toMatch(/^12\//);
  });

  it('enlarges zoom level 10 outside the cities', () => {
    const [tile] = listBundledTiles(centreViewport(BEAUFORT_WEST, 11, SIZE));
    expect(tile).toMatchObject({ key: expect.stringMatching(/^10\//), width: 2048 });
  });
});

describe('route', () => {
  it('has tiles for a drive across a city', () => {
    expect(layOutRoute([JOHANNESBURG, MIDRAND], SIZE).hasTiles).toBe(true);
  });

  it('has no tiles for a drive of 500 m', () => {
    expect(layOutRoute([MIDRAND, { ...MIDRAND, lat: -25.99 }], SIZE).hasTiles).toBe(false);
  });

  it('has no tiles when it leaves the map area', () => {
    expect(layOutRoute([MIDRAND, HARARE], SIZE).hasTiles).toBe(false);
  });

  it('omits the points of a path that are too close to see', () => {
    const route = Array.from({ length: 500 }, (_, index) => ({ lat: -26, lng: 28 + index / 1e4 }));
    const path = buildRoutePath(route, layOutRoute(route, SIZE).viewport);
    expect(path.match(/[ML]/g)).toEqual(['M', 'L']);
  });
});
