import { toAccelerationSample, toActivity, toLocationFix } from '../ios-samples';
import { buildLocation, buildMotionActivity } from './fixtures';

it('converts an acceleration from uptime in seconds to monotonic milliseconds', () => {
  const sample = toAccelerationSample({ x: 4, y: -2, z: -1, timestamp: 12.5 }, 60_000);
  expect(sample).toEqual({ timeMs: 72_500, xG: 4, yG: -2, zG: -1 });
});

it('dates a fix by its age on receipt', () => {
  expect(toLocationFix(buildLocation({}, Date.now() - 1500), 10_000).timeMs).toBe(8500);
});

it('dates no fix after its receipt when the clock has been set back', () => {
  expect(toLocationFix(buildLocation({}, Date.now() + 60_000), 10_000).timeMs).toBe(10_000);
});

it.each([
  [-1, null],
  [null, null],
  [0, 0],
  [27.5, 27.5],
])('converts speed %s to speedMps %s', (speed, expected) => {
  expect(toLocationFix(buildLocation({ speed }), 0).speedMps).toBe(expected);
});

it.each([
  [{ isAutomotive: true }, 'automotive'],
  [{ isAutomotive: true, isStationary: true }, 'unknown'],
  [{ isAutomotive: true, hasLowConfidence: true }, 'unknown'],
  [{ isCycling: true }, 'cycling'],
  [{ isOnFoot: true }, 'walking'],
  [{ isStationary: true }, 'stationary'],
  [{}, 'unknown'],
])('converts the flags %j to the activity %s', (flags, expected) => {
  expect(toActivity(buildMotionActivity(flags))).toBe(expected);
});
