import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';

import { addListener } from '@/lib/subscription';

import { getLocationPermission, requestLocationPermission } from '../location-permission';
import { BLOCKED, DENIED_ONCE, GRANTED, UNDETERMINED } from './fixtures';

jest.mock('expo-linking');
jest.mock('expo-location');

const PRECISE = { ...GRANTED, ios: { accuracy: 'full' } };

beforeEach(() => jest.resetAllMocks());

describe('getLocationPermission', () => {
  it.each([
    ['none', 'requestable', UNDETERMINED, UNDETERMINED],
    ['none', 'blocked', BLOCKED, BLOCKED],
    ['whileUsing', 'requestable', PRECISE, DENIED_ONCE],
    ['whileUsing', 'blocked', PRECISE, BLOCKED],
    ['always', 'granted', PRECISE, GRANTED],
  ])('reports access %s in state %s', async (access, state, foreground, background) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(foreground);
    Location.getBackgroundPermissionsAsync.mockResolvedValue(background);
    expect(await getLocationPermission()).toEqual({ access, state });
  });

  it.each([
    [{ ios: { accuracy: 'reduced' } }, 'approximate'],
    [{ android: { accuracy: 'coarse' } }, 'approximate'],
    [{ android: { accuracy: 'fine' } }, 'always'],
  ])('reports a background grant with %j as %s', async (details, expectedAccess) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ ...GRANTED, ...details });
    Location.getBackgroundPermissionsAsync.mockResolvedValue(GRANTED);
    expect((await getLocationPermission()).access).toBe(expectedAccess);
  });
});

describe('requestLocationPermission', () => {
  const lifecycleListeners = new Set();
  const lifecycle = { onChange: (listener) => addListener(lifecycleListeners, listener) };

  it.each([
    ['granted', 1, GRANTED],
    ['denied', 0, DENIED_ONCE],
  ])('after a %s foreground request, makes %i for the background', async (_, count, response) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(UNDETERMINED);
    Location.requestForegroundPermissionsAsync.mockResolvedValue(response);
    await requestLocationPermission(lifecycle);
    expect(Location.requestBackgroundPermissionsAsync).toHaveBeenCalledTimes(count);
  });

  it('opens the settings when iOS ignores the request for "always"', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(PRECISE);
    Location.requestBackgroundPermissionsAsync.mockResolvedValue(BLOCKED);
    await requestLocationPermission(lifecycle);
    expect(openSettings).toHaveBeenCalled();
  });

  it('does not open the settings when the user refuses the prompt', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(PRECISE);
    Location.requestBackgroundPermissionsAsync.mockImplementation(async () => {
      lifecycleListeners.forEach((listener) => listener(false));
      return BLOCKED;
    });
    await requestLocationPermission(lifecycle);
    expect(openSettings).not.toHaveBeenCalled();
  });
});
