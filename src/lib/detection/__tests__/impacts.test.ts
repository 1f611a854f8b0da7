import {
  buildCrashTrace,
  buildPulse,
  buildSpeedFall,
  buildVibration,
  changeFixesAfter,
  detectEvents,
  IMPACT_MS,
} from '@test/support/traces';

const KMH_PER_G_SECOND = 35.304;
const STANDING = [[0, 0]];
const GPS_LOST = changeFixesAfter(IMPACT_MS, null);

function detectCrashes(overrides, sensitivity) {
  return detectEvents('crashDetected', buildCrashTrace(overrides), sensitivity);
}

function detectRule(overrides, sensitivity) {
  return detectCrashes(overrides, sensitivity)[0]?.crash.rule ?? 'no rule';
}

function buildDeltaVPulse(deltaVKmh, startMs = IMPACT_MS) {
  return buildPulse({ startMs, durationMs: 50, magnitudeG: deltaVKmh / KMH_PER_G_SECOND / 0.05 });
}

describe('peak', () => {
  it.each([
    [4, 'standard', 'speedDrop'],
    [3.99, 'standard', 'no rule'],
    [3, 'high', 'speedDrop'],
    [2.99, 'high', 'no rule'],
  ])('%d g at %s sensitivity matches %s', (magnitudeG, sensitivity, expected) => {
    expect(detectRule({ segments: [buildPulse({ magnitudeG })] }, sensitivity)).toBe(expected);
  });

  it('counts a clipped sample below the threshold', () => {
    const segments = [buildPulse({ magnitudeG: 3.98 })];
    expect(detectRule({ segments, accelerometerRangeG: 4 })).toBe('speedDrop');
  });

  it('is ignored with no active trip', () => {
    expect(detectRule({ activities: [] })).toBe('no rule');
  });

  it('is ignored when the car drives on', () => {
    expect(detectRule({ speeds: [[0, 60]], segments: [buildDeltaVPulse(25)] })).toBe('no rule');
  });
});

describe('speedDrop rule', () => {
  it.each([
    [25.1, 0, 'speedDrop'],
    [24.9, 0, 'no rule'],
    [60, 4.9, 'speedDrop'],
    [60, 5.1, 'no rule'],
  ])('a fall from %d to %d km/h matches %s', (fromKmh, toKmh, expected) => {
    expect(detectRule({ speeds: buildSpeedFall(fromKmh, toKmh) })).toBe(expected);
  });

  it.each([
    [2.9, 'speedDrop'],
    [3.1, 'no rule'],
  ])('%d s between 25 and 5 km/h matches %s', (seconds, expected) => {
    expect(detectRule({ speeds: buildSpeedFall(40, 0, { fallSeconds: 2 * seconds }) })).toBe(
      expected,
    );
  });

  it.each([
    [9.5, 'speedDrop'],
    [10.5, 'no rule'],
    [-3, 'no rule'],
  ])('a fall %d s after the peak matches %s', (seconds, expected) => {
    const speeds = buildSpeedFall(60, 0, { startSecond: IMPACT_MS / 1000 + seconds });
    expect(detectRule({ speeds })).toBe(expected);
  });

  it.each([
    ['frozen', 60 / 3.6],
    ['unknown', null],
    ['negative', -1],
  ])('takes the stop from the positions when the speed is %s', (_description, speedMps) => {
    expect(detectRule({ changeFix: changeFixesAfter(IMPACT_MS, { speedMps }) })).toBe('speedDrop');
  });

  it('matches when the fixes end after they have shown the stop', () => {
    expect(detectRule({ changeFix: changeFixesAfter(22_000, null) })).toBe('speedDrop');
  });

  it('does not take lost GPS for a stop', () => {
    expect(detectRule({ speeds: [[0, 100]], changeFix: GPS_LOST })).toBe('no rule');
  });

  it('does not take a false zero speed for a stop, although the car stops later', () => {
    const rule = detectRule({
      durationSeconds: 70,
      speeds: buildSpeedFall(60, 0, { startSecond: 35, fallSeconds: 15 }),
      changeFix: changeFixesAfter(IMPACT_MS, { speedMps: 0 }),
    });
    expect(rule).toBe('no rule');
  });

  it('matches for a dropped phone when the four conditions hold', () => {
    const freeFall = buildPulse({ startMs: IMPACT_MS - 300, durationMs: 300, magnitudeG: 0 });
    expect(detectRule({ segments: [freeFall, buildPulse()] })).toBe('speedDrop');
  });
});

describe('deltaV rule', () => {
  it.each([
    [20.5, 'deltaV'],
    [19.5, 'no rule'],
  ])('%d km/h on a standing car matches %s', (deltaVKmh, expected) => {
    expect(detectRule({ speeds: STANDING, segments: [buildDeltaVPulse(deltaVKmh)] })).toBe(
      expected,
    );
  });

  it.each([
    [8.5, 'deltaV'],
    [7.5, 'no rule'],
  ])('%d km/h on a fast car that loses GPS matches %s', (deltaVKmh, expected) => {
    expect(detectRule({ changeFix: GPS_LOST, segments: [buildDeltaVPulse(deltaVKmh)] })).toBe(
      expected,
    );
  });

  it('uses the lower limit for a clipped pulse', () => {
    const segments = [buildPulse({ magnitudeG: 4, durationMs: 80 })];
    expect(detectRule({ speeds: STANDING, segments, accelerometerRangeG: 4 })).toBe('deltaV');
  });

  it.each([
    [160, 'deltaV'],
    [170, 'no rule'],
  ])('%i ms of free fall before the peak matches %s', (durationMs, expected) => {
    const freeFall = buildPulse({ startMs: IMPACT_MS - durationMs, durationMs, magnitudeG: 0 });
    expect(detectRule({ speeds: STANDING, segments: [freeFall, buildDeltaVPulse(25)] })).toBe(
      expected,
    );
  });

  it('ignores a vertical pulse', () => {
    const pothole = { startMs: IMPACT_MS, durationMs: 100, getAxes: () => ({ zG: 8 }) };
    expect(detectRule({ changeFix: GPS_LOST, segments: [pothole] })).toBe('no rule');
  });

  it.each([5, 20, 40])('matches at a sample interval of %i ms', (sampleIntervalMs) => {
    const segments = [buildPulse({ magnitudeG: 6, durationMs: 120 })];
    expect(detectRule({ speeds: STANDING, segments, sampleIntervalMs })).toBe('deltaV');
  });

  it('reports a crash with no fix at all', () => {
    const [{ crash }] = detectCrashes({ changeFix: () => null, segments: [buildDeltaVPulse(30)] });
    expect(crash).toMatchObject({ fix: null, speedBeforeKmh: null, headingDeg: null });
  });

  it('finishes an impact that occurs just before the trip would end', () => {
    const overrides = { durationSeconds: 320, speeds: STANDING, sampleIntervalMs: 25 };
    expect(detectRule({ ...overrides, segments: [buildDeltaVPulse(30, 295_000)] })).toBe('deltaV');
  });
});

describe('stationary period', () => {
  it.each([
    [30, 0],
    [31, 1],
  ])('a trace that ends at %i s gives %i crashes', (durationSeconds, expected) => {
    expect(detectCrashes({ durationSeconds })).toHaveLength(expected);
  });

  it('restarts after the phone moves', () => {
    const segments = [buildPulse(), buildVibration(25_010, 3000)];
    expect(detectCrashes({ segments })).toMatchObject([{ timeMs: 38_000 }]);
  });

  it.each([
    [0.04, 1],
    [0.06, 0],
  ])('continuous vibration of %d g gives %i crashes', (amplitudeG, expected) => {
    const segments = [buildPulse(), buildVibration(0, 45_000, amplitudeG)];
    expect(detectCrashes({ segments })).toHaveLength(expected);
  });

  it('tolerates a single sample that is 0.12 g off', () => {
    const segments = [buildPulse(), buildVibration(25_000, 10, 0.12)];
    expect(detectCrashes({ segments })).toMatchObject([{ timeMs: 30_500 }]);
  });

  it.each([
    [59, 1],
    [61, 0],
  ])('a period that ends %i s after the peak gives %i crashes', (seconds, expected) => {
    const segments = [buildPulse(), buildVibration(IMPACT_MS, (seconds - 10) * 1000)];
    expect(detectCrashes({ durationSeconds: 100, segments })).toHaveLength(expected);
  });
});

describe('crash details', () => {
  it('merges several peaks, with the highest g and the speed before the first', () => {
    const segments = [buildPulse(), buildPulse({ startMs: IMPACT_MS + 4000, magnitudeG: 12 })];
    expect(detectCrashes({ segments })).toMatchObject([
      { crash: { impactMs: IMPACT_MS, peakG: 12, speedBeforeKmh: expect.closeTo(60) } },
    ]);
  });

  it('does not expire a crash with a pothole 55 s before it', () => {
    const crashes = detectCrashes({
      durationSeconds: 90,
      speeds: buildSpeedFall(60, 0, { startSecond: 75.2 }),
      segments: [buildPulse(), buildPulse({ startMs: 75_200 })],
    });
    expect(crashes).toMatchObject([{ crash: { impactMs: 75_200 } }]);
  });

  it('gives the direction of travel before the impact', () => {
    expect(detectCrashes()[0].crash.headingDeg).toBe(0);
  });

  it('prefers a recent accurate fix to a later inaccurate one', () => {
    const changeFix = changeFixesAfter(25_000, { lng: 28.01, accuracyM: 900 });
    expect(detectCrashes({ changeFix })[0].crash.fix).toMatchObject({ lng: 28, accuracyM: 5 });
  });
});
