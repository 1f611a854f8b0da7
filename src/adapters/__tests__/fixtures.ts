// Values in the shapes that the Expo libraries return.

export const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
export const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };
export const DENIED_ONCE = { status: 'denied', granted: false, canAskAgain: true };
export const BLOCKED = { status: 'denied', granted: false, canAskAgain: false };

/** A LocationObject of expo-location. */
export function buildLocation(coords = {}, timestamp = Date.now()) {
  return { coords: { latitude: -26, longitude: 28, accuracy: 8, speed: 20, ...coords }, timestamp };
}

/** A MotionActivity of the iOS module. */
export function buildMotionActivity(overrides = {}) {
  return {
    isAutomotive: false,
    isCycling: false,
    isOnFoot: false,
    isStationary: false,
    hasLowConfidence: false,
    ...overrides,
  };
}
