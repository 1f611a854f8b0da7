import * as Location from 'expo-location';

import type { Position } from '@/lib/geo';

/** Single fixes outside a trip. Each resolves with null without permission, and never prompts. */
export interface PositionSource {
  getLastKnownPosition(): Promise<Position | null>;
  getCurrentPosition(): Promise<Position | null>;
}

/** An older fix could send help to a place that the user has left. */
const MAX_FIX_AGE_MS = 5 * 60_000;

async function readPosition(
  readLocation: () => Promise<Location.LocationObject | null>,
): Promise<Position | null> {
  const { granted } = await Location.getForegroundPermissionsAsync();
  const location = granted ? await readLocation() : null;
  // iOS marks an invalid position with a negative accuracy.
  if (!location || (location.coords.accuracy ?? 0) < 0) {
    return null;
  }
  const { latitude, longitude, accuracy } = location.coords;
  return { lat: latitude, lng: longitude, accuracyM: accuracy, locatedAtMs: location.timestamp };
}

export const devicePositionSource: PositionSource = {
  getLastKnownPosition: () =>
    readPosition(() => Location.getLastKnownPositionAsync({ maxAge: MAX_FIX_AGE_MS })),
  getCurrentPosition: () =>
    readPosition(() =>
      Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.High,
        mayShowUserSettingsDialog: false,
      }),
    ),
};
