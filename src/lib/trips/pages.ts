import type { Schemas } from '@/models';

type TripPage = Schemas['TripPage'];

/** Keeps the `loaded` trips that are older than `firstPage`, unless that would leave a gap. */
export function replaceFirstPage(loaded: TripPage | undefined, firstPage: TripPage): TripPage {
  const lastId = firstPage.items.at(-1)?.id;
  const overlapIndex = loaded?.items.findIndex(({ id }) => id === lastId) ?? -1;
  if (!loaded || overlapIndex === -1 || firstPage.nextCursor === null) {
    return firstPage;
  }
  const olderTrips = loaded.items.slice(overlapIndex + 1);
  return { items: [...firstPage.items, ...olderTrips], nextCursor: loaded.nextCursor };
}

/** Ignores `page` if `loaded` no longer ends at the `cursor` that `page` was requested with. */
export function appendPage(loaded: TripPage, cursor: string, page: TripPage): TripPage {
  if (loaded.nextCursor !== cursor) {
    return loaded;
  }
  return { items: [...loaded.items, ...page.items], nextCursor: page.nextCursor };
}
