import {
  buildSpeedFall,
  buildTrace,
  changeFixesAfter,
  detectEvents,
  START_LAT,
} from '@test/support/traces';

import { createDetector } from '../detector';

const STOP_AT_60_SECONDS = buildSpeedFall(60, 0, { startSecond: 59.5 });

function countEvents(type, options) {
  return detectEvents(type, buildTrace(options)).length;
}

function getProgress(options) {
  const detector = createDetector();
  detector.processBatch(
    buildTrace({ durationSeconds: 100, speeds: [[0, 72]], ...options }),
    'standard',
  );
  return detector.getTripProgress();
}

describe('trip start', () => {
  it.each([
    ['automotive', 1],
    ['walking', 0],
    ['cycling', 0],
  ])('activity %s starts %i trips', (activity, expected) => {
    const options = { durationSeconds: 5, speeds: [[0, 0]], activities: [[1, activity]] };
    expect(countEvents('tripStarted', options)).toBe(expected);
  });

  it.each([
    [15.1, 60, 1],
    [15, 120, 0],
    [40, 60, 1],
    [40, 59, 0],
  ])('%d km/h for %i s starts %i trips', (speedKmh, durationSeconds, expected) => {
    const options = { durationSeconds, speeds: [[0, speedKmh]], activities: [] };
    expect(countEvents('tripStarted', options)).toBe(expected);
  });

  it('restarts the 60 s after a slow fix', () => {
    const changeFix = ({ timeMs }) => (timeMs === 30_000 ? { speedMps: 3 } : {});
    const trace = buildTrace({
      durationSeconds: 100,
      speeds: [[0, 40]],
      activities: [],
      changeFix,
    });
    expect(detectEvents('tripStarted', trace)).toMatchObject([{ timeMs: 91_000 }]);
  });

  it.each([
    ['unknown', { speedMps: null }],
    ['negative', { speedMps: -1 }],
    ['falsely 0', { speedMps: 0 }],
    ['unknown and the fixes are coarse', { speedMps: null, accuracyM: 300 }],
  ])('starts from the positions when the speed is %s', (_description, changes) => {
    const options = { durationSeconds: 90, speeds: [[0, 60]], activities: [] };
    expect(countEvents('tripStarted', { ...options, changeFix: () => changes })).toBe(1);
  });

  it('does not start when coarse fixes jump within their accuracy', () => {
    const changeFix = ({ timeMs }) => ({
      lat: START_LAT + (timeMs % 2000 ? 0.008 : 0),
      accuracyM: 1000,
    });
    const options = { durationSeconds: 300, speeds: [[0, 0]], activities: [], changeFix };
    expect(countEvents('tripStarted', options)).toBe(0);
  });

  it('restarts at once after a standing queue, with no new activity transition', () => {
    const speeds = [...STOP_AT_60_SECONDS, [400, 0], [401, 30]];
    expect(countEvents('tripStarted', { durationSeconds: 402, speeds })).toBe(2);
  });
});

describe('trip end', () => {
  it.each([
    [4.9, 301, 1],
    [5.1, 600, 0],
    [0, 301, 1],
    [0, 299, 0],
  ])('%d km/h for %i s ends %i trips', (speedKmh, seconds, expected) => {
    const speeds = buildSpeedFall(60, speedKmh, { startSecond: 59.5 });
    expect(countEvents('tripEnded', { durationSeconds: 60 + seconds, speeds })).toBe(expected);
  });

  it('reports the time at which the car stopped', () => {
    const trace = buildTrace({ durationSeconds: 400, speeds: STOP_AT_60_SECONDS });
    expect(detectEvents('tripEnded', trace)).toMatchObject([{ endedAtMs: 60_000 }]);
  });

  it('does not follow a change of activity', () => {
    const activities = [
      [0, 'automotive'],
      [10, 'stationary'],
    ];
    expect(countEvents('tripEnded', { durationSeconds: 600, speeds: [[0, 60]], activities })).toBe(
      0,
    );
  });

  it.each([0, null])(
    'does not follow a reported speed of %s while the position changes',
    (speedMps) => {
      const changeFix = changeFixesAfter(60_000, { speedMps });
      expect(countEvents('tripEnded', { durationSeconds: 900, speeds: [[0, 30]], changeFix })).toBe(
        0,
      );
    },
  );

  it.each([
    ['walking', 299, 0],
    ['walking', 301, 1],
    ['automotive', 1799, 0],
    ['automotive', 1801, 1],
  ])('with activity %s, %i s without a fix ends %i trips', (activity, seconds, expected) => {
    const count = countEvents('tripEnded', {
      durationSeconds: 60 + seconds,
      speeds: [[0, 60]],
      activities: [
        [0, 'automotive'],
        [70, activity],
      ],
      changeFix: changeFixesAfter(60_000, null),
    });
    expect(count).toBe(expected);
  });
});

describe('trip progress', () => {
  it('measures the distance', () => {
    expect(getProgress().totals.distanceM).toBeCloseTo(2000, 0);
  });

  it.each([
    ['an inaccurate first fix', 0, { lat: -26.01, accuracyM: 1200 }],
    ['a wrong first fix that claims to be accurate', 0, { lat: -26.01 }],
    ['a position jump', 50_000, { lng: 28.05 }],
  ])('leaves %s out of the distance', (_description, faultMs, changes) => {
    const { totals } = getProgress({
      changeFix: ({ timeMs }) => (timeMs === faultMs ? changes : {}),
    });
    expect(Math.abs(totals.distanceM - 2000)).toBeLessThan(100);
  });

  it('leaves an impossible speed out of the top speed', () => {
    const { totals } = getProgress({ changeFix: changeFixesAfter(99_000, { speedMps: 200 }) });
    expect(totals.maxSpeedKmh).toBeCloseTo(72);
  });

  it('adds no distance for the wander of a standing phone', () => {
    const changeFix = ({ timeMs }) => ({ lat: START_LAT + (timeMs % 2000 ? 0.00008 : 0) });
    expect(getProgress({ speeds: [[0, 0]], changeFix }).totals.distanceM).toBe(0);
  });

  it('expires the speed when the fixes stop', () => {
    expect(getProgress({ changeFix: changeFixesAfter(80_000, null) }).speedKmh).toBeNull();
  });

  it("keeps a long route within the API's 500 points", () => {
    const changeFix = ({ timeMs }) => ({ lng: 28 + 0.002 * Math.sin(timeMs / 20_000) });
    const { totals } = getProgress({ durationSeconds: 7200, changeFix });
    expect(totals.route.length).toBeLessThanOrEqual(500);
  });
});
