import { createI18n } from '../../i18n';
import { getCrashOutcome, getCrashPoint } from '../crash';
import { formatDay, formatDuration } from '../format';
import { appendPage, replaceFirstPage } from '../pages';
import { groupTripsByDay, mergeTrips } from '../trip-list';

const { t } = createI18n();

function buildTrip({ startedAt = '2027-01-08T05:11Z' } = {}) {
  return { id: startedAt, startedAt };
}

function buildCrashTrip(overrides = {}) {
  const crash = { status: 'closed', lat: -26.04, lng: 28.1, ...overrides };
  return { ...buildTrip(), incidentId: 'incident', crash };
}

function buildPage(ids, nextCursor) {
  return { items: ids.map((id) => ({ id })), nextCursor };
}

describe('mergeTrips', () => {
  it('sorts pending trips among the uploaded ones, newest first', () => {
    const [newest, middle, oldest] = ['03', '02', '01'].map((day) =>
      buildTrip({ startedAt: `2027-01-${day}T08:00:00.000Z` }),
    );
    expect(mergeTrips([newest, oldest], [middle])).toEqual([newest, middle, oldest]);
  });

  it("keeps only the server's copy of a trip that is in both lists", () => {
    const serverTrip = buildCrashTrip();
    expect(mergeTrips([serverTrip], [{ ...serverTrip, crash: null }])).toEqual([serverTrip]);
  });
});

describe('groupTripsByDay', () => {
  it('splits at local midnight, not at UTC midnight', () => {
    const trips = ['2027-01-08T00:30Z', '2027-01-07T22:00Z', '2027-01-07T21:59Z'].map((startedAt) =>
      buildTrip({ startedAt }),
    );
    const types = groupTripsByDay(trips).map(({ type }) => type);
    expect(types).toEqual(['day', 'trip', 'trip', 'day', 'trip']);
  });

  it('marks the first and the last trip of a day', () => {
    expect(groupTripsByDay([buildTrip(), buildTrip()]).slice(1)).toMatchObject([
      { isFirstOfDay: true, isLastOfDay: false },
      { isFirstOfDay: false, isLastOfDay: true },
    ]);
  });
});

describe('replaceFirstPage', () => {
  const loaded = buildPage([4, 3, 2, 1], 'after-1');

  it('keeps the older trips and their cursor', () => {
    const result = replaceFirstPage(loaded, buildPage([5, 4], 'after-4'));
    expect(result).toEqual(buildPage([5, 4, 3, 2, 1], 'after-1'));
  });

  it('drops a trip that the first page no longer has', () => {
    const result = replaceFirstPage(loaded, buildPage([4, 2], 'after-2'));
    expect(result).toEqual(buildPage([4, 2, 1], 'after-1'));
  });

  it('drops the loaded trips when the first page does not reach them', () => {
    const firstPage = buildPage([7, 6], 'after-6');
    expect(replaceFirstPage(loaded, firstPage)).toEqual(firstPage);
  });

  it('drops the older trips when the first page is the last', () => {
    const firstPage = buildPage([4], null);
    expect(replaceFirstPage(loaded, firstPage)).toEqual(firstPage);
  });
});

describe('appendPage', () => {
  const loaded = buildPage([4, 3], 'after-3');

  it('appends the page that follows the loaded trips', () => {
    const result = appendPage(loaded, 'after-3', buildPage([2], null));
    expect(result).toEqual(buildPage([4, 3, 2], null));
  });

  it('ignores a page for an outdated cursor', () => {
    expect(appendPage(loaded, 'after-5', buildPage([4, 3], 'after-3'))).toBe(loaded);
  });
});

describe('crash', () => {
  it('is reported before the incident has reached the server', () => {
    expect(getCrashOutcome({ ...buildCrashTrip(), crash: null })).toBe('crash');
  });

  it('has no point without a position', () => {
    expect(getCrashPoint(buildCrashTrip({ lat: null, lng: null }))).toBeNull();
  });

  it('has no point after a false alarm', () => {
    expect(getCrashPoint(buildCrashTrip({ status: 'falseAlarm' }))).toBeNull();
  });
});

describe('formatDay', () => {
  it.each([
    ['2027-01-08T00:00+02:00', 'Today'],
    ['2027-01-07T23:59+02:00', 'Yesterday'],
    ['2027-01-04T08:00+02:00', 'Monday 4 January'],
    ['2026-12-31T08:00+02:00', 'Thursday 31 December 2026'],
  ])('formats %s as %s', (time, expected) => {
    expect(formatDay(t, time, Date.now())).toBe(expected);
  });
});

describe('formatDuration', () => {
  it.each([
    ['07:00:10', '07:00:40', '1 min'],
    ['07:00:50', '07:27:10', '27 min'],
    ['07:00:00', '08:05:00', '1 h 5 min'],
  ])('formats %s to %s as %s', (startTime, endTime, expected) => {
    const trip = { startedAt: `2027-01-08T${startTime}Z`, endedAt: `2027-01-08T${endTime}Z` };
    expect(formatDuration(t, trip)).toBe(expected);
  });
});
