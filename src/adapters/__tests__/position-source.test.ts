import * as Location from 'expo-location';

import { devicePositionSource } from '../position-source';
import { buildLocation, GRANTED, UNDETERMINED } from './fixtures';

jest.mock('expo-location');

beforeEach(() => {
  jest.resetAllMocks();
  Location.getForegroundPermissionsAsync.mockResolvedValue(GRANTED);
});

describe.each([
  ['getLastKnownPosition', Location.getLastKnownPositionAsync],
  ['getCurrentPosition', Location.getCurrentPositionAsync],
])('%s', (method, readLocation) => {
  it('returns the position with the time of its fix', async () => {
    readLocation.mockResolvedValue(buildLocation({}, 1234));
    const position = await devicePositionSource[method]();
    expect(position).toEqual({ lat: -26, lng: 28, accuracyM: 8, locatedAtMs: 1234 });
  });

  it('returns null without permission, where expo-location rejects', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(UNDETERMINED);
    readLocation.mockRejectedValue(new Error('Location permission is required'));
    expect(await devicePositionSource[method]()).toBeNull();
  });

  it('returns null for a position that iOS marks as invalid', async () => {
    readLocation.mockResolvedValue(buildLocation({ accuracy: -1 }));
    expect(await devicePositionSource[method]()).toBeNull();
  });
});

it('returns null when the phone has no last known position', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  expect(await devicePositionSource.getLastKnownPosition()).toBeNull();
});

it('accepts a last known position for 5 minutes', async () => {
  await devicePositionSource.getLastKnownPosition();
  expect(Location.getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 300_000 });
});

it("suppresses Android's location settings dialog, which would cover the call", async () => {
  await devicePositionSource.getCurrentPosition();
  expect(Location.getCurrentPositionAsync.mock.lastCall[0].mayShowUserSettingsDialog).toBe(false);
});
