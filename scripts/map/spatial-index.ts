import type { Rectangle } from '@/lib/map/projection';

const CELL_SIZE = 64;

export interface SpatialIndex<Item> {
  addItem(item: Item): void;
  /** The items that overlap `area`, each once. */
  findItems(area: Rectangle): Item[];
}

export function expandRectangle({ x, y, width, height }: Rectangle, margin: number): Rectangle {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

function hasOverlap(first: Rectangle, second: Rectangle): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

function listCellKeys({ x, y, width, height }: Rectangle): string[] {
  const keys = [];
  for (let column = Math.floor(x / CELL_SIZE); column * CELL_SIZE <= x + width; column++) {
    for (let row = Math.floor(y / CELL_SIZE); row * CELL_SIZE <= y + height; row++) {
      keys.push(`${column},${row}`);
    }
  }
  return keys;
}

/** A uniform grid. */
export function createSpatialIndex<Item extends { bounds: Rectangle }>(): SpatialIndex<Item> {
  const cells = new Map<string, Item[]>();
  return {
    addItem(item) {
      for (const key of listCellKeys(item.bounds)) {
        const items = cells.get(key) ?? [];
        items.push(item);
        cells.set(key, items);
      }
    },
    findItems(area) {
      const candidates = listCellKeys(area).flatMap((key) => cells.get(key) ?? []);
      return [...new Set(candidates.filter(({ bounds }) => hasOverlap(bounds, area)))];
    },
  };
}
