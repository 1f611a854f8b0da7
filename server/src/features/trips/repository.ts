import type { Database } from '../../database.js';
import type { Schemas } from '../../models.js';

type Trip = Schemas['Trip'];
type TripRow = Omit<Trip, 'route' | 'crash'> & { route: string; crash: string | null };

/** Every method is scoped to the trips of `userId`. */
export interface TripRepository {
  findTrip(userId: string, id: string): Trip | undefined;
  /** Each route is reduced to an outline. */
  listTrips(userId: string, cursor?: string): Schemas['TripPage'];
  /** Does nothing if any user has a trip with `id`. */
  insertTrip(userId: string, id: string, upload: Schemas['TripUpload']): void;
  deleteTrip(userId: string, id: string): void;
}

const PAGE_SIZE = 20;
/** Enough for a thumbnail. The phone downloads the first page each time the app is opened. */
const MAX_OUTLINE_POINT_COUNT = 40;
// A cursor is `<startedAt>_<id>` of the last trip on the previous page.
const FIRST_PAGE_CURSOR = '9999_';

const SELECT_TRIP = `
  SELECT id, started_at AS startedAt, ended_at AS endedAt, distance_km AS distanceKm,
    max_speed_kmh AS maxSpeedKmh, route, incident_id AS incidentId,
    (SELECT json_object('occurredAt', occurred_at, 'status', status, 'lat', lat, 'lng', lng)
      FROM incidents WHERE incidents.id = incident_id AND incidents.user_id = trips.user_id
    ) AS crash
  FROM trips WHERE user_id = ?`;

function toTrip(row: TripRow): Trip {
  return { ...row, route: JSON.parse(row.route), crash: JSON.parse(row.crash ?? 'null') };
}

/** Evenly spaced points of `route`, including the first and the last. */
function toOutline(route: Trip['route']): Trip['route'] {
  const step = Math.ceil(route.length / (MAX_OUTLINE_POINT_COUNT - 1));
  return route.filter((_point, index) => index % step === 0 || index === route.length - 1);
}

export function createTripRepository(database: Database): TripRepository {
  const selectById = database.prepare<[string, string], TripRow>(`${SELECT_TRIP} AND id = ?`);
  const selectPage = database.prepare<[string, string, string], TripRow>(`${SELECT_TRIP}
    AND (started_at, id) < (?, ?) ORDER BY started_at DESC, id DESC LIMIT ${PAGE_SIZE + 1}`);
  const insertRow = database.prepare(`
    INSERT INTO trips (
      id, user_id, started_at, ended_at, distance_km, max_speed_kmh, incident_id, route
    ) VALUES (
      @id, @userId, @startedAt, @endedAt, @distanceKm, @maxSpeedKmh, @incidentId, @route
    ) ON CONFLICT (id) DO NOTHING`);
  const deleteRow = database.prepare('DELETE FROM trips WHERE user_id = ? AND id = ?');

  return {
    findTrip(userId, id) {
      const row = selectById.get(userId, id);
      return row && toTrip(row);
    },
    listTrips(userId, cursor = FIRST_PAGE_CURSOR) {
      const [startedAt = '', id = ''] = cursor.split('_');
      const rows = selectPage.all(userId, startedAt, id);
      const items = rows
        .slice(0, PAGE_SIZE)
        .map(toTrip)
        .map((trip) => ({ ...trip, route: toOutline(trip.route) }));
      const lastTrip = rows.length > PAGE_SIZE ? items.at(-1) : undefined;
      return { items, nextCursor: lastTrip ? `${lastTrip.startedAt}_${lastTrip.id}` : null };
    },
    insertTrip: (userId, id, upload) =>
      insertRow.run({
        ...upload,
        id,
        userId,
        startedAt: new Date(upload.startedAt).toISOString(),
        endedAt: new Date(upload.endedAt).toISOString(),
        route: JSON.stringify(upload.route),
      }),
    deleteTrip: (userId, id) => deleteRow.run(userId, id),
  };
}
